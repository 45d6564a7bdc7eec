import { startSentry } from '../crash-reports/sentry';
import type { Services } from '../services';

export function startCrashReports(): Services['reportCrash'] {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  return dsn ? startSentry({ dsn }) : undefined;
}
