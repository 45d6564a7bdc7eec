import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportApp } from '../scripts/export-app';

const platforms = ['ios', 'android'];
const into = await mkdtemp(join(tmpdir(), 'wontak-bundles-'));
// Metro caches files with settings already written in, so this made-up server address gets a cache of its own.
const metroCache = fileURLToPath(new URL('../node_modules/.cache/native-bundles', import.meta.url));
await mkdir(metroCache, { recursive: true });

try {
  await exportApp(new URL('../apps/mobile/', import.meta.url), {
    platforms,
    into,
    environment: { EXPO_PUBLIC_SERVER_URL: 'https://wontak.example', TMPDIR: metroCache },
  });
  const { fileMetadata } = JSON.parse(await readFile(join(into, 'metadata.json'), 'utf8'));
  for (const platform of platforms) {
    const bundle = await readFile(join(into, fileMetadata[platform].bundle));
    assert(bundle.includes('New debate'), `The ${platform} bundle lacks the app's screens`);
    assert(!bundle.includes('Sample data'), `The ${platform} bundle holds code from dev/`);
  }
} finally {
  await rm(into, { recursive: true, force: true });
}
