import { addDays, toDay } from '@kennel/domain/calendar';
import type { Page } from '@playwright/test';
import { createDog } from '../server/test/support/dogs.ts';
import { signIn } from './support/actions.ts';
import { pressButton, pressDialogButton } from './support/controls.ts';
import { createDogs } from './support/dogs.ts';
import { expect, test } from './support/fixtures.ts';

async function pressBrowserBack(page: Page) {
  // `page.goBack()` would wait for the navigation that the form cancels.
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('acceptance 1: a new dog appears in Pack, and its chip on its profile', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await expect(page.getByText('Add your first dog')).toBeVisible();

  await page.getByRole('button', { name: 'Add a dog' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tambour');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByRole('textbox', { name: 'Chip' }).fill('250269801234567');
  await pressButton(page, 'Save');
  await expect(page.getByText('250 269 801 234 567')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Tambour/ })).toBeVisible();
});

test('a refused form scrolls to its first error', async ({ page, user }) => {
  await signIn(page, user, '/dogs/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tambour');
  await page.getByRole('textbox', { name: 'Tattoo' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Sex' })).not.toBeInViewport();

  await pressButton(page, 'Save');

  await expect(page.getByRole('radiogroup', { name: 'Sex' })).toBeInViewport();
});

test('a birth date typed in Martinique is saved and shown as that day', async ({
  createUser,
  openPageAs,
}) => {
  const user = await createUser({ timeZone: 'America/Martinique' });
  const dog = await createDog(user);
  const page = await openPageAs(user, `/dogs/${dog.id}`, { timezoneId: 'America/Martinique' });

  await pressButton(page, 'Edit');
  await page.getByRole('button', { name: 'Birth date' }).click();
  await page.getByRole('textbox', { name: 'Type the date' }).pressSequentially('03042021');
  await pressButton(page, 'Save');

  await expect(page.getByRole('tab', { name: 'Details' })).toBeVisible();
  await expect(page.getByText('3 April 2021')).toBeVisible();
  expect((await user.ok.get(`/dogs/${dog.id}`)).birthDate).toBe('2021-04-03');
});

test('a sheet takes the keyboard focus, and Escape gives it back', async ({ page, user }) => {
  await signIn(page, user, `/dogs/${(await createDog(user)).id}`);
  const menuButton = page.getByRole('button', { name: 'More actions' });

  await menuButton.press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(menuButton).toBeFocused();
});

test('the Back button of the browser asks before typed text is discarded', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await page.getByRole('button', { name: 'Add a dog' }).click();
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Tambour');

  await pressBrowserBack(page);

  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/pack');
});

test('a long pack mounts no further rows while a profile covers it', async ({ page, user }) => {
  await createDogs(
    user,
    Array.from({ length: 30 }, (_item, index) => `Hound ${index + 10}`),
  );
  await signIn(page, user);

  await pressButton(page, /^Hound 10/);
  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(page.getByRole('button', { name: 'Add a result' })).toBeVisible();

  await expect(page.getByText('Hound 11')).toBeAttached();
  await expect(page.getByText('Hound 39')).not.toBeAttached();
});

test('the Back button of the browser asks before the input of a sheet is discarded', async ({
  page,
  user,
}) => {
  await createDog(user, { name: 'Tambour' });
  await signIn(page, user);
  await page.getByRole('button', { name: 'Tambour' }).click();
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Retired' }).click();

  await pressBrowserBack(page);

  await expect(page.getByRole('alertdialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('a puppy is not counted as ready to hunt', async ({ page, user }) => {
  await createDog(user, { birthDate: '2021-04-03' });
  await createDog(user, { birthDate: addDays(toDay(new Date()), -30) });

  await signIn(page, user);

  await expect(page.getByText('2 dogs · 1 ready to hunt')).toBeVisible();
});

test('a list that lost its last row while covered shows the other rows', async ({ page, user }) => {
  await createDog(user, { name: 'Aubade' });
  await createDog(user, { name: 'Vénus' });
  await signIn(page, user, '/pack');

  await pressButton(page, /^Vénus/);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Delete/);
  await pressDialogButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^(Aubade|Vénus)/ })).toHaveText([/Aubade/]);
});
