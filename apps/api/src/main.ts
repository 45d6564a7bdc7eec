import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { systemClock } from './clock';
import { readSettings } from './settings';
import { startApi } from './start';

const BUILT_WEB_VERSION = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
/** After the grace. A long job or an absent database is waited for no longer. */
const CLOSING_MS = 5000;

async function start() {
  const settings = readSettings(process.env);
  if (existsSync(BUILT_WEB_VERSION)) settings.WEB_ROOT ??= BUILT_WEB_VERSION;
  return startApi(settings, { clock: systemClock });
}

const api = await start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
const { log, settings } = api.services;

// The scheduler leaves one behind when the database goes away just as a job ends. That must not end every debate.
process.on('unhandledRejection', (error) => log.error({ error }, 'unhandled rejection'));
// Node's own report would print a failed query's parameters.
process.on('uncaughtException', (error) => {
  log.fatal({ error }, 'uncaught exception');
  process.exit(1);
});

// The listeners stay, since under npm one Ctrl-C arrives twice.
await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
log.info('stopping');
const graceMs = settings.SHUTDOWN_GRACE_MS;
await Promise.race([
  api.stop(graceMs),
  sleep(graceMs + CLOSING_MS).then(() => log.warn('stopped with work unfinished')),
]);
process.exit();
