import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import type { TestUser } from '../../server/test/support/test-api.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import { signIn } from './actions.ts';
import { createConfirmedUser } from './confirmed-user.ts';
import { trackLocalWrites } from './local-writes.ts';
import { startAppServer } from './server.ts';

interface TestFixtures {
  pageErrors: string[];
  createUser: (profile?: object) => Promise<TestUser>;
  user: TestUser;
  /** Signs `user` in at `path` in a browser profile of their own. */
  openPageAs: (user: TestUser, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Waits until `address` has received `mailCount` mails, and returns the code in the last. */
  readMailedCode: (address: string, mailCount?: number) => Promise<string>;
}

async function instrumentContext(context: BrowserContext, pageErrors: string[]) {
  context.on('weberror', (event) => pageErrors.push(event.error().stack || String(event.error())));
  await trackLocalWrites(context);
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startAppServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.origin),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  pageErrors: async ({}, provide) => {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await instrumentContext(context, pageErrors);
    await provide(context);
  },

  createUser: ({ server }, provide) => provide((profile) => createConfirmedUser(server, profile)),

  user: async ({ createUser }, provide) => provide(await createUser()),

  openPageAs: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, path, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await instrumentContext(context, pageErrors);
      const page = await context.newPage();
      await signIn(page, user, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  readMailedCode: ({ server }, provide) =>
    provide(async (address, mailCount = 1) => {
      await expect.poll(() => server.mailer.getMailsTo(address)).toHaveLength(mailCount);
      return server.mailer.getLastCode(address) ?? '';
    }),
});

export { expect };
