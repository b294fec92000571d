import { createDog } from '../server/test/support/dogs.ts';
import { fillSlot, getSlotNames } from '../server/test/support/pedigree.ts';
import { signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('an ancestor typed once fills two slots, and gives 12.5 %', async ({ page, user }) => {
  const dog = await createDog(user);
  await signIn(page, user, `/dogs/${dog.id}?tab=pedigree`);

  await page.getByRole('button', { name: /^Sire’s sire:/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Néron');
  await page.getByRole('button', { name: 'Add “Néron”' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Dam’s sire:/ }).click();
  await page.getByRole('button', { name: /^Néron/ }).click();

  await expect(page.getByRole('group', { name: 'Inbreeding' })).toContainText('12.5%');
  await expect(page.getByRole('button', { name: 'Néron, repeated ancestor' })).toHaveCount(2);
});

test('an edit that changes another dog’s pedigree names that dog first', async ({ page, user }) => {
  const dog = await createDog(user, { name: 'Ulysse' });
  const sire = await createDog(user, { name: 'Tambour' });
  await createDog(user, { name: 'Java', sex: 'f', status: 'dead' });
  await fillSlot(user, dog.id, 1, { dogId: sire.id });
  await signIn(page, user, `/dogs/${dog.id}?tab=pedigree`);

  await page.getByRole('button', { name: /^Sire’s dam:/ }).click();
  await page.getByRole('button', { name: /^Java/ }).click();
  await expect(page.getByRole('alertdialog')).toContainText('Tambour');
  await page.getByRole('button', { name: 'Change all' }).click();

  await expect(page.getByRole('button', { name: 'Sire’s dam: Java' })).toBeVisible();
  expect(await getSlotNames(user, sire.id)).toEqual({ 2: 'Java' });
});

test('a result is recorded with its points and grade', async ({ page, user }) => {
  const dog = await createDog(user);
  await signIn(page, user, `/dogs/${dog.id}?tab=results`);

  await page.getByRole('button', { name: 'Add a result' }).click();
  await page.getByRole('textbox', { name: 'Event name' }).fill('Brevet de Lozère');
  await page.getByRole('textbox', { name: 'Points' }).fill('152');
  await page.getByRole('button', { name: 'Très bon' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const card = page.getByRole('button', { name: 'Brevet de Lozère' });
  await expect(card).toContainText(/152 points.*Très bon/);
});
