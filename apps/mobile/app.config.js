// The plugin uploads source maps during a native build, which then fails without a Sentry account.
const sentry = [
  '@sentry/react-native/expo',
  { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
];

/** Adds to app.json what the dev entry must not share. */
module.exports = ({ config }) => ({
  ...config,
  experiments: { typedRoutes: true },
  plugins: process.env.EXPO_PUBLIC_SENTRY_DSN ? [...config.plugins, sentry] : config.plugins,
});
