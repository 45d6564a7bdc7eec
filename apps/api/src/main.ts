import { systemClock } from './clock';
import { readSettings } from './settings';
import { startApi } from './start';

try {
  const api = await startApi(readSettings(process.env), { clock: systemClock });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void api.stop());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
