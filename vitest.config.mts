import {defineConfig} from 'vitest/config';

const slow = {testTimeout: 60_000, hookTimeout: 120_000};

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'core', include: ['core/**/*.test.ts'], ...slow}},
      {test: {name: 'server', include: ['server/**/*.test.ts'], ...slow}},
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          globalSetup: 'e2e/support/setup.ts',
          ...slow,
        },
      },
    ],
  },
});
