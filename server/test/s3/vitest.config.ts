import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because these tests need rclone on PATH.
export default defineConfig({
  root: import.meta.dirname,
  test: {
    include: ['*.s3-test.ts'],
    globalSetup: ['../support/template-database.ts', './rclone-server.ts'],
    execArgv: ['--require', 'tsx/cjs'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
