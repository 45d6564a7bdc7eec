import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApi } from '../scripts/build-api';
import { exportApp } from '../scripts/export-app';

const platforms = ['web', 'ios', 'android'];

/** `sources` are paths from the repository's root, which the presence of `landmark` proves. */
function assertOnlyShippedCode(build, sources, landmark) {
  assert(sources.includes(landmark), `The ${build} build lacks ${landmark}`);
  const strays = sources.filter((path) => /^(dev|test|bench)\/|^(apps|packages)\/.*\.test\.tsx?$/.test(path));
  assert.deepEqual(strays, [], `The ${build} build holds ${strays.join(', ')}`);
  console.log(`${build}: ${sources.length} sources, none from dev/, test/ or bench/`);
}

async function sourcesOfBundlesIn(folder) {
  const bundles = (await readdir(folder)).filter((file) => /\.(js|hbc)$/.test(file));
  const maps = await Promise.all(bundles.map((file) => readFile(join(folder, `${file}.map`), 'utf8')));
  return maps.flatMap((map) => JSON.parse(map).sources).map((path) => path.replace(/^\//, ''));
}

const into = await mkdtemp(join(tmpdir(), 'wontak-bundles-'));
try {
  const { inputs } = await buildApi(join(into, 'api'));
  assertOnlyShippedCode('API', Object.keys(inputs), 'apps/api/src/main.ts');

  // Hermes compiles the phones' bundles, which also proves that it accepts their syntax.
  const exported = join(into, 'app');
  await exportApp(new URL('../apps/mobile/', import.meta.url), {
    platforms,
    into: exported,
    flags: ['--source-maps'],
  });

  for (const platform of platforms) {
    const folder = join(exported, '_expo/static/js', platform);
    const sources = await sourcesOfBundlesIn(folder);
    assertOnlyShippedCode(platform, sources, 'apps/mobile/components/debate/DebateScreen.tsx');
  }
} finally {
  await rm(into, { recursive: true, force: true });
}
