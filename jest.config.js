/** Packages that ship ES modules, untranspiled React Native source or fonts. */
const toTransform = [
  '@?react-native',
  '@?expo',
  '@?react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-',
  'trading-signals',
  'pretendard',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)': '<rootDir>/apps/mobile/$1' },
  // Babel is set up here and not in a babel.config.js, which Metro would read too.
  transform: {
    '\\.[jt]sx?$': babelFor(platform),
    '\\.mjs$': babelFor(platform),
  },
  transformIgnorePatterns: [`/node_modules/(?!${toTransform.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/components/support/native-modules.ts'],
});

function babelFor(platform) {
  return [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
}

// React Native loads its parts on first use, so on a cold cache a test also waits for Babel.
export default { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 120_000 };
