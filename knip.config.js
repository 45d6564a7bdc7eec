// These packages expose every file, so knip would otherwise take each export as used.
const everyExport = { includeEntryExports: true };

export default {
  workspaces: {
    '.': {
      // These are loaded by their file names, and nothing imports them.
      entry: ['bench/*.bench.ts', 'scripts/register-service-worker.js', 'test/support/shift-clock.ts'],
      paths: { '@/*': ['apps/mobile/*'] },
    },
    'packages/*': everyExport,
    // Language data, which is read as files.
    'apps/api': { ...everyExport, ignoreDependencies: [/^@tesseract\.js-data\//] },
    // Metro takes these in place of their native twins.
    'apps/mobile': { entry: ['**/*.web.{ts,tsx}'] },
    // It takes the app's config, plugins and source by path. Expo looks among its dependencies for what to link.
    'dev/mobile': {
      expo: { config: [], entry: ['app.config.js'] },
      ignoreDependencies: ['@wontak/mobile', 'expo-router'],
    },
  },
};
