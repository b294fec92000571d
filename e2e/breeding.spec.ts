import type { Page } from '@playwright/test';
import { createFemale } from '../server/test/support/breeding.ts';
import { createDog } from '../server/test/support/dogs.ts';
import { getSlotNames } from '../server/test/support/pedigree.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

// Dates of another year than the current one are shown with it, so assertions match the start.
async function recordEvent(page: Page, kind: string, typedDate: string) {
  await pressButton(page, 'Record');
  await page.getByRole('radio', { name: kind }).click();
  await page.getByRole('button', { name: 'Other date' }).click();
  await page.getByRole('textbox', { name: 'Type the date' }).pressSequentially(typedDate);
  await pressButton(page, 'Save');
}

test('acceptance 8: a heat on 1 March is favourable on 11–15 March, with an alert on 11 March', async ({
  page,
  user,
}) => {
  const female = await createFemale(user);
  await signIn(page, user, `/dogs/${female.id}`);
  await page.getByRole('tab', { name: 'Breeding' }).click();

  await recordEvent(page, 'Heat', '01032027');

  await expect(page.getByText('11 – 15 March')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Alert on 11 March' })).toContainText('11 Mar');
});

test('acceptance 9: a mating on 1 April gives a whelping window of 29 May – 8 June', async ({
  page,
  user,
}) => {
  const female = await createFemale(user);
  await signIn(page, user, `/dogs/${female.id}?tab=breeding`);

  await recordEvent(page, 'Mating', '01042027');

  await expect(page.getByText('29 May – 8 June')).toBeVisible();
});

test('a whelping creates its litter, with their pedigree, in one form', async ({ page, user }) => {
  const female = await createFemale(user, { name: 'Sonate' });
  await createDog(user, { name: 'Tambour' });
  await signIn(page, user, `/dogs/${female.id}?tab=breeding`);

  await pressButton(page, 'Record');
  await page.getByRole('radio', { name: 'Whelping' }).click();
  await page.getByRole('button', { name: 'Choose the sire' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Tambour' }).click();
  await page.getByRole('button', { name: 'Add a male' }).click();
  await page.getByRole('textbox', { name: 'Puppy 1' }).fill('Clairon');
  await pressButton(page, 'Save');

  await expect(page.getByText('1 puppy: Clairon')).toBeVisible();
  const { events } = await female.getBreeding();
  expect(await getSlotNames(user, events[0].puppies[0].id)).toEqual({ 1: 'Tambour', 2: 'Sonate' });
});
