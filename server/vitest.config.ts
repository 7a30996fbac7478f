import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Far from Paris, so that a date computed in the process's own time zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
    // Tests mostly wait on PostgreSQL and SMTP. More would exceed its default 100 connections.
    maxWorkers: 3,
    projects: [
      { extends: true, test: { name: 'rules', include: ['src/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'gateway',
          include: ['test/gateway-contract/*.test.ts'],
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/**/*.test.ts'],
          exclude: ['test/gateway-contract/**'],
          globalSetup: 'test/support/create-template-database.ts',
          // Each file has its own server and database, so files can share loaded modules.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 240_000,
        },
      },
    ],
  },
});
