import {configDefaults, defineConfig} from 'vitest/config';

const {TEST_DATABASE_URL, WITH_SHARED} = process.env;

const common = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  exclude: [
    ...configDefaults.exclude,
    // `npm run test:postgres` runs these.
    ...(TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
    // These read recordings and map extracts that are not in the repository.
    ...(WITH_SHARED === '1' ? [] : ['**/*.shared.test.ts']),
  ],
};

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'core', include: ['core/**/*.test.ts'], ...common}},
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          expect: {poll: {timeout: 30_000, interval: 20}},
          ...common,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          globalSetup: 'e2e/support/setup.ts',
          ...common,
        },
      },
    ],
  },
});
