import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium, PHONE_CONTEXT_OPTIONS } from './e2e/support/chromium.ts';

// The API's worker threads load their TypeScript outside Playwright's loader.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --require tsx/cjs`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 15_000,
    // Caching the whole app costs every test time, so only the tests that go offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
