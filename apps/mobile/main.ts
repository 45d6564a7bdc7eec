import { startApp } from './start-app';
import { createHttpBackend } from './lib/backend/http-backend';
import { serverUrl } from './lib/platform/server-url';

startApp({ backend: createHttpBackend(`${serverUrl()}/v1`), webUrl: serverUrl() });
