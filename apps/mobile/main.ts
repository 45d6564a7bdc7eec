import { startApp } from './start-app';
import { createHttpBackend } from './lib/backend/http-backend';
import { startCrashReports } from './lib/platform/crash-reports';
import { serverUrl } from './lib/platform/server-url';

startApp({
  reportCrash: startCrashReports(),
  backend: createHttpBackend(`${serverUrl()}/v1`),
  webUrl: serverUrl(),
});
