import Constants from 'expo-constants';
import type * as Native from './crash-reports';

// Sentry is half the size of the app, so a browser fetches it at the first crash. A build without a DSN lacks it.
export const startCrashReports: typeof Native.startCrashReports = () => {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const options = {
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `web@${Constants.expoConfig?.version}`,
    };
    let send: ReturnType<typeof Native.startCrashReports>;
    const reportCrash = (error: unknown) =>
      void import('../crash-reports/sentry')
        .then(({ startSentry }) => (send ??= startSentry(options))(error))
        // A failure to report must not become a crash to report.
        .catch(() => undefined);
    addEventListener('error', ({ error }) => error && reportCrash(error));
    addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
    return reportCrash;
  }
};
