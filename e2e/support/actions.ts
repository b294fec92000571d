import { expect, type Page } from '@playwright/test';
import { waitForLocalWrites } from './local-writes.ts';

interface Credentials {
  email: string;
  password: string;
}

/** Fills in and submits the sign-in form that is on screen, in either language. */
export async function submitSignInForm(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: /^(Password|Mot de passe)$/ }).fill(password);
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
}

/** Opens `path` as a link would, signs in, and waits until the app has returned to it. */
export async function signIn(page: Page, user: Credentials, path = '/pack') {
  await page.goto(path);
  await Promise.all([page.waitForResponse('**/api/v1/me'), submitSignInForm(page, user)]);
  await expect(page).not.toHaveURL(/\/sign-in/);
}

export async function waitUntilAppIsCached(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Waits until the app is cached, then cuts the network. Needs `serviceWorkers: 'allow'`. */
export async function goOffline(page: Page) {
  await waitUntilAppIsCached(page);
  await page.context().setOffline(true);
  await waitForLocalWrites(page);
}
