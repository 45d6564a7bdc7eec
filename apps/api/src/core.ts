import type { Clock } from './clock';
import type { Database } from './db/connect';
import type { Log } from './log';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** What every feature may rely on. A feature that needs more extends it. */
export interface Core {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Log;
  secrets: Secrets;
}
