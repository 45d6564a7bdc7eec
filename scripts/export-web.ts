import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { exportApp } from './export-app';

const REGISTRATION = 'register-service-worker.js';

/** Lets the files in this folder open without a network. Calls to the API pass it by. */
export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '**/*.{map,gz,br}'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/v1\//, /^\/health/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

/** Exports the web version of the Expo project in a folder. Only a page made here registers the service worker. */
export async function exportWeb(projectFolder: URL, into: string) {
  await exportApp(projectFolder, { platforms: ['web'], into });
  await copyFile(new URL(REGISTRATION, import.meta.url), join(into, REGISTRATION));
  const page = join(into, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</body>', `<script src="/${REGISTRATION}" defer></script></body>`));
  await writeServiceWorker(into);
}
