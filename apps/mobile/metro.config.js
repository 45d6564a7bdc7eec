const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Metro caches files with these settings already written in, and would not notice a change.
config.cacheVersion += [process.env.EXPO_PUBLIC_SERVER_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join('');

module.exports = config;
