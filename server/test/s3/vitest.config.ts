import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because these tests need rclone on PATH.
export default defineConfig({
  test: {
    include: ['server/test/s3/*.s3-test.ts'],
    globalSetup: ['server/test/support/template-database.ts', 'server/test/s3/rclone-server.ts'],
    execArgv: ['--require', 'tsx/cjs'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
