import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { systemClock } from './clock';
import { readSettings } from './settings';
import { startApi } from './start';

const BUILT_WEB_VERSION = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  if (existsSync(BUILT_WEB_VERSION)) settings.WEB_ROOT ??= BUILT_WEB_VERSION;
  const api = await startApi(settings, { clock: systemClock });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void api.stop(settings.SHUTDOWN_GRACE_MS));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
