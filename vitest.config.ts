import { defaultExclude, defineConfig } from 'vitest/config';

const deviceTests = 'test/offline/**/*.test.ts';

export default defineConfig({
  test: {
    // Each worker holds database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps,packages,dev,test,bench}/**/*.test.ts'],
          exclude: [...defaultExclude, deviceTests],
          // Each file has its own database, and loading the API anew for each would double the time.
          isolate: false,
        },
      },
      // These mock the phone's modules, so they keep to themselves.
      { extends: true, test: { name: 'device', include: [deviceTests] } },
    ],
  },
});
