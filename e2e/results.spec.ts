import { createDog } from '../server/test/support/dogs.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

test('a result is recorded with its points and grade', async ({ page, user }) => {
  const dog = await createDog(user);
  await signIn(page, user, `/dogs/${dog.id}?tab=results`);

  await page.getByRole('button', { name: 'Add a result' }).click();
  await page.getByRole('textbox', { name: 'Event name' }).fill('Brevet de Lozère');
  await page.getByRole('textbox', { name: 'Points' }).fill('152');
  await page.getByRole('button', { name: 'Très bon' }).click();
  await pressButton(page, 'Save');

  const card = page.getByRole('button', { name: 'Brevet de Lozère' });
  await expect(card).toContainText(/152 points.*Très bon/);
});
