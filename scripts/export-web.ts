import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { exportApp } from './export-app';

declare const caches: { match(url: string, options: object): Promise<Response> };

const REGISTRATION = 'register-service-worker.js';

// These two run in the service worker, which gets their source text and nothing around it.

const isScreen = ({ request, url }: { request: { mode: string }; url: URL }) =>
  request.mode === 'navigate' && !/^\/(v1\/|health)/.test(url.pathname);

/** The server's page if it comes soon, so that a new release shows at the next load. Otherwise the stored one. */
async function newestPage() {
  const request = new Request('/index.html', {
    cache: 'no-cache',
    signal: AbortSignal.timeout(2000),
  } as RequestInit);
  const page = await fetch(request).catch(() => undefined);
  return page?.ok ? page : caches.match('/index.html', { ignoreSearch: true, ignoreVary: true });
}

/** Lets the files in this folder open without a network. Calls to the API pass it by. */
async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Sentry is fetched only at a crash.
    globIgnores: ['metadata.json', '**/sentry-*.js', '**/*.{map,gz,br}'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    directoryIndex: null,
    runtimeCaching: [{ urlPattern: isScreen, handler: newestPage }],
    skipWaiting: true,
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
