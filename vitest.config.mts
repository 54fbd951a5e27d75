import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,app,server,dev,bench}/**/*.test.ts'],
          setupFiles: ['test/support/seedProperties.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          setupFiles: ['test/support/seedProperties.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
    // Each API test file runs two instances with their pools, and PostgreSQL allows 100 connections as installed.
    maxWorkers: 3,
  },
});
