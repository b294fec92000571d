import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Bounds the connections that the suite opens, whatever the number of cores.
    maxWorkers: 3,
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    setupFiles: ['domain/test/seed-properties.ts'],
    // A zone with daylight saving time exposes code that treats a day as an instant.
    env: { TZ: 'Europe/Paris' },
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts', 'bench/test/*.test.ts'],
          // Worker threads load their TypeScript outside Vitest.
          execArgv: ['--require', 'tsx/cjs'],
          globalSetup: ['server/test/support/template-database.ts'],
        },
      },
    ],
  },
});
