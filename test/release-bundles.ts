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
  const bundles = (await readdir(folder)).filter((file) => file.endsWith('.js'));
  const maps = await Promise.all(bundles.map((file) => readFile(join(folder, `${file}.map`), 'utf8')));
  return maps.flatMap((map) => JSON.parse(map).sources).map((path) => path.replace(/^\//, ''));
}

const into = await mkdtemp(join(tmpdir(), 'wontak-bundles-'));
try {
  const { inputs } = await buildApi(join(into, 'api'));
  assertOnlyShippedCode('API', Object.keys(inputs), 'apps/api/src/main.ts');

  const app = new URL('../apps/mobile/', import.meta.url);
  // Minifying and compiling change no bundle's sources. The web's is minified all the same, because the browser
  // tests have then left nearly every file in Metro's cache.
  await exportApp(app, { platforms: ['web'], into: join(into, 'web'), flags: ['--source-maps'] });
  const flags = ['--source-maps', '--no-minify', '--no-bytecode'];
  await exportApp(app, { platforms: ['ios', 'android'], into: join(into, 'phones'), flags });

  for (const platform of platforms) {
    const folder = join(into, platform === 'web' ? 'web' : 'phones', '_expo/static/js', platform);
    const sources = await sourcesOfBundlesIn(folder);
    assertOnlyShippedCode(platform, sources, 'apps/mobile/components/debate/DebateScreen.tsx');
  }
} finally {
  await rm(into, { recursive: true, force: true });
}
