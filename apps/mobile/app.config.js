const { EXPO_PUBLIC_SENTRY_DSN, SENTRY_ORG, SENTRY_PROJECT } = process.env;

// The plugin uploads source maps during a native build, which then fails without a Sentry account.
const sentry = ['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }];

/** Adds to app.json what the dev entry must not share. */
module.exports = ({ config }) => ({
  ...config,
  plugins: EXPO_PUBLIC_SENTRY_DSN ? [...config.plugins, sentry] : config.plugins,
});
