import { systemClock } from './clock';
import { readSettings } from './settings';
import { startApi } from './start';

try {
  const settings = readSettings(process.env);
  const api = await startApi(settings, { clock: systemClock });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void api.stop(settings.SHUTDOWN_GRACE_MS));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
