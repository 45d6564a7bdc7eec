import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const missingFromHermes = [
  ...Object.entries({
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
    Array: ['fromAsync'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    RegExp: ['escape'],
    crypto: ['getRandomValues', 'randomUUID', 'subtle'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
  ...['formatToParts', 'throwIfAborted', 'toSorted'].map((property) => ({ property })),
].map((api) => ({ ...api, message: 'A phone may lack it, and neither Jest nor Chromium would notice.' }));

// The type checker and dependency-cruiser already resolve every import, and far faster.
const importResolution = [
  'namespace',
  'no-unresolved',
  'named',
  'default',
  'export',
  'no-named-as-default',
  'no-named-as-default-member',
  'no-duplicates',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results', 'playwright-report']),
  {
    files: ['apps/mobile/**', 'dev/mobile/**', '**/*.tsx'],
    extends: [expo],
    rules: Object.fromEntries(importResolution.map((rule) => [`import/${rule}`, 'off'])),
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/**'],
    ignores: ['**/*.test.ts', '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  {
    files: ['apps/mobile/**'],
    ignores: ['**/ui/Overlay.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Use Sheet or Overlay, which take turns on iOS.',
        },
      ],
    },
  },
  {
    // Metro loads assets, and Jest its mocks, through require.
    files: ['apps/mobile/**', 'dev/mobile/**', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
