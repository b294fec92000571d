import type { BrowserContext, Page } from '@playwright/test';

declare global {
  var pendingWorkerMessageCount: number;
}

/** SQLite runs in a worker that answers each message, so an unanswered one is a pending statement. */
export async function trackLocalWrites(context: BrowserContext) {
  await context.addInitScript(() => {
    globalThis.pendingWorkerMessageCount = 0;
    globalThis.Worker = class extends Worker {
      constructor(url: string | URL, options?: WorkerOptions) {
        super(url, options);
        this.addEventListener('message', () => globalThis.pendingWorkerMessageCount--);
      }

      override postMessage(message: unknown) {
        globalThis.pendingWorkerMessageCount++;
        super.postMessage(message);
      }
    };
  });
}

/** The offline cache is written in the background: call this before a reload that must find it. */
export async function waitForLocalWrites(page: Page) {
  await page.waitForFunction(() => globalThis.pendingWorkerMessageCount === 0);
}
