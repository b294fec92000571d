import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDog } from '../server/test/support/dogs.ts';
import { createOuting } from '../server/test/support/outings.ts';
import { createUser } from '../server/test/support/test-user.ts';
import { goOffline, signIn, submitSignInForm, waitUntilAppIsCached } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { startAppServer, WEB_DIRECTORY } from './support/server.ts';

const SIX_MONTHS_MS = 183 * 24 * 60 * 60 * 1000;

async function replaceInFile(path: string, pattern: RegExp, replacement: string) {
  const text = await readFile(path, 'utf8');
  expect(text).toMatch(pattern);
  await writeFile(path, text.replace(pattern, replacement));
}

/** Turns the build into one with another page title, and without the bundle of the SQLite worker. */
async function publishRelease(webDirectory: string, title: string) {
  const workerPath = join(webDirectory, 'service-worker.js');
  await replaceInFile(join(webDirectory, 'index.html'), /(?<=<title>)[^<]+/, title);
  await replaceInFile(workerPath, /(?<=url:"index.html",revision:")\w+/, 'next');
  await replaceInFile(workerPath, /\{url:"[^"]+\/worker-[^}]+\},/, '');
  await rm(join(webDirectory, '_expo'), { recursive: true });
}

test.use({ serviceWorkers: 'allow' });

test('the app opens and shows the pack with no network, six months later', async ({
  page,
  user,
}) => {
  await createDog(user, { name: 'Tambour' });
  await signIn(page, user);
  await expect(page.getByText('Tambour')).toBeVisible();
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + SIX_MONTHS_MS);

  await page.goto('/');
  await page.getByText('Tambour').click();

  await expect(page.getByRole('heading', { name: 'Tambour' })).toBeVisible();
});

test('a tab that was never opened online shows its list offline', async ({ page, user }) => {
  await createOuting(user, { game: 'hare', placeName: 'Païolive' });
  const outingsResponse = page.waitForResponse(/api\/v1\/outings\??$/);
  await signIn(page, user);
  await (await outingsResponse).finished();
  await goOffline(page);

  await page.goto('/outings');

  await expect(page.getByText('Hare at Païolive')).toBeVisible();
});

test('a second tab takes the logbook over with "Use here"', async ({ page, context, user }) => {
  await signIn(page, user);
  const secondPage = await context.newPage();
  await secondPage.goto('/settings');

  await secondPage.getByRole('button', { name: 'Use here' }).click();

  await expect(secondPage.getByText(user.email)).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();
});

test('a new release leaves an open page working, and starts at the next load', async ({
  page,
}, testInfo) => {
  const webDirectory = testInfo.outputPath('dist');
  await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
  const server = await startAppServer(webDirectory);
  try {
    await page.goto(`${server.origin}/sign-in`);
    await waitUntilAppIsCached(page);

    await publishRelease(webDirectory, 'Next release');
    await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await submitSignInForm(page, await createUser(server));
    await expect(page.getByText('Add your first dog')).toBeVisible();

    await page.goto(`${server.origin}/sign-in`, { waitUntil: 'commit' });
    await expect(page).toHaveTitle('Next release');
  } finally {
    await server.stop();
  }
});

test('a first visit shows the sign-in screen without loading SQLite', async ({ page }) => {
  await page.goto('/sign-in');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(page.workers()).toEqual([]);
});
