import { captureException, init } from '@sentry/react-native';
import { scrubReport } from './scrub';

/** Returns the way to report an error that was caught. A phone knows its release by itself. */
export function startSentry(options: { dsn: string; release?: string }) {
  init({
    ...options,
    beforeSend: scrubReport,
    // A native crash passes `beforeSend` by, so addresses, taps and log lines are never gathered at all.
    maxBreadcrumbs: 0,
    // Nothing is sent unless something crashes.
    enableAutoSessionTracking: false,
    enableAppHangTracking: false,
    sendClientReports: false,
  });
  return (error: unknown) => void captureException(error);
}
