import { randomUUID } from 'node:crypto';
import { createDog } from '../server/test/support/dogs.ts';
import { signIn, submitSignInForm } from './support/actions.ts';
import { fillField, getButton, pressButton, pressDialogButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('a new hunter signs up, chooses a handle and confirms the address', async ({
  page,
  readMailedCode,
}) => {
  const email = `${randomUUID()}@example.org`;
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await expect(page.getByText('Start your logbook')).toBeVisible();
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', randomUUID());
  await pressButton(page, 'Sign up');
  await fillField(page, 'Display name', 'Piqueux des Vans');
  await fillField(page, 'Handle', `piqueux${email.slice(0, 8)}`);
  await pressButton(page, 'Continue');

  await expect(page.getByText(`Is ${email} your address?`)).toBeVisible();
  await pressButton(page, 'Confirm');
  await fillField(page, '6-digit code', await readMailedCode(email));
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('heading', { name: 'Add your first dog' })).toBeVisible();
  await expect(page.getByText(email)).toHaveCount(0);
});

test('a link opens its target after sign-in', async ({ page, user }) => {
  const dog = await createDog(user, { name: 'Tambour' });

  await signIn(page, user, `/dogs/${dog.id}?tab=aptitudes`);

  await expect(page.getByRole('tab', { name: 'Aptitudes', selected: true })).toBeVisible();
  await expect(page).toHaveURL(`/dogs/${dog.id}?tab=aptitudes`);
});

test('a forgotten password is replaced with a mailed code', async ({
  page,
  user,
  readMailedCode,
}) => {
  await page.goto('/reset-password');
  await fillField(page, 'E-mail', user.email);
  await pressButton(page, 'Send the code');
  await fillField(page, '6-digit code', await readMailedCode(user.email));
  await fillField(page, 'New password', randomUUID());
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: 'Add your first dog' })).toBeVisible();
});

test('the address changes once the code sent to the new one is entered', async ({
  page,
  user,
  readMailedCode,
}) => {
  const newEmail = `${randomUUID()}@example.org`;
  await signIn(page, user, '/settings');
  await page.getByRole('button', { name: user.email }).click();
  await fillField(page, 'New e-mail', newEmail);
  await fillField(page, 'Password', user.password);
  await pressButton(page, 'Send the code');
  await fillField(page, '6-digit code', await readMailedCode(newEmail));
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('button', { name: newEmail })).toBeVisible();
});

test('the language chosen in Settings survives a restart', async ({ page, user }) => {
  await signIn(page, user, '/settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(() => user.ok.get('/me')).toMatchObject({ language: 'fr' });

  await page.reload();

  await expect(page.getByText('Fuseau horaire')).toBeVisible();
});

test('the next user of a phone sees nothing of the previous one', async ({
  page,
  user,
  createUser,
}) => {
  await createDog(user, { name: 'Tambour' });
  await signIn(page, user);
  await expect(page.getByText('Tambour')).toBeVisible();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');

  await page.route('**/api/v1/dogs*', (route) => route.abort());
  await submitSignInForm(page, await createUser());

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText('Tambour')).toHaveCount(0);
});

test('a password change on another device leads to sign-in', async ({ page, user }) => {
  await signIn(page, user);
  await user.ok.post('/me/password', { password: user.password, newPassword: randomUUID() });

  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('You were signed out.')).toBeVisible();
});

test('the privacy page and the contact address are open to a signed-out visitor', async ({
  page,
}) => {
  await page.goto('/privacy');

  await expect(page.getByRole('heading', { name: 'Who sees what' })).toBeVisible();
  await expect(page.getByText('contact@example.org')).toBeVisible();
});

test('the account can be deleted from a browser', async ({ page, user }) => {
  await signIn(page, user, '/settings/delete-account');
  await fillField(page, 'Password', user.password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
});
