import { defineConfig } from 'vitest/config';

declare module 'vitest' {
  interface ProvidedContext {
    outingCount: number;
  }
}

// Apart from `npm test`, because these tests need the compiled server, pg_dump and rsync.
export default defineConfig(({ mode }) => ({
  test: {
    include: ['server/test/faults/*.fault-test.ts'],
    // Together, the files' servers could exceed PostgreSQL's default of 100 connections.
    fileParallelism: false,
    provide: { outingCount: mode === 'short' ? 400 : 2_000 },
    execArgv: ['--require', 'tsx/cjs'],
    expect: { poll: { timeout: 120_000, interval: 200 } },
    testTimeout: 300_000,
    hookTimeout: 900_000,
  },
}));
