import { fileURLToPath } from 'node:url';
import { buildApi } from './build-api';
import { exportWeb } from './export-web';
import { precompress } from './precompress';

const app = new URL('../apps/mobile/', import.meta.url);
const webVersion = fileURLToPath(new URL('dist', app));

await buildApi('apps/api/dist');
await exportWeb(app, webVersion);
await precompress(webVersion);
console.log('Built apps/api/dist and apps/mobile/dist. `npm start` serves both.');
