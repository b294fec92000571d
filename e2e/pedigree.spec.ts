import { createDog } from '../server/test/support/dogs.ts';
import { fillSlot, getSlotNames } from '../server/test/support/pedigree.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('an ancestor typed once fills two slots, and gives 12.5 %', async ({ page, user }) => {
  const dog = await createDog(user);
  await signIn(page, user, `/dogs/${dog.id}?tab=pedigree`);

  await pressButton(page, /^Sire’s sire:/);
  await page.getByRole('dialog').getByRole('searchbox').fill('Néron');
  await page.getByRole('button', { name: 'Add “Néron”' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Dam’s sire:/);
  await pressButton(page, /^Néron/);

  await expect(page.getByRole('group', { name: 'Inbreeding' })).toContainText('12.5%');
  await expect(page.getByRole('button', { name: 'Néron, repeated ancestor' })).toHaveCount(2);
});

test('an edit that changes another dog’s pedigree names that dog first', async ({ page, user }) => {
  const dog = await createDog(user, { name: 'Ulysse' });
  const sire = await createDog(user, { name: 'Tambour' });
  await createDog(user, { name: 'Java', sex: 'f', status: 'dead' });
  await fillSlot(user, dog.id, 1, { dogId: sire.id });
  await signIn(page, user, `/dogs/${dog.id}?tab=pedigree`);

  await pressButton(page, /^Sire’s dam:/);
  await pressButton(page, /^Java/);
  await expect(page.getByRole('alertdialog')).toContainText('Tambour');
  await page.getByRole('button', { name: 'Change all' }).click();

  await expect(page.getByRole('button', { name: 'Sire’s dam: Java' })).toBeVisible();
  expect(await getSlotNames(user, sire.id)).toEqual({ 2: 'Java' });
});
