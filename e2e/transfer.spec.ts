import { createDog } from '../server/test/support/dogs.ts';
import { unzipArchive } from '../server/test/support/transfer.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { downloadFile, pickFiles } from './support/files.ts';
import { expect, test } from './support/fixtures.ts';

const PACK_FILE = [
  'Meute 2026',
  'Nom;Sexe;Né le;Père;Type de chien',
  'Cœur d’Or;lice;03/04/2021;Néron;Porcelaine',
  'Néron;Mâle;25/11/2017;?;Ariégeois',
  'Chiot à venir;?',
].join('\r\n');

test('a new user imports a spreadsheet, assigning a column and leaving out a line', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await pressButton(page, 'Import a spreadsheet');
  await pickFiles(page, 'Choose a file', 'csv', [Buffer.from(PACK_FILE)]);

  await expect(page.getByText(/^Line 5\. Sex is missing/)).toBeVisible();
  await pressButton(page, 'Leave out line 5');
  await page.getByText('Not imported: Type de chien').click();
  await page.getByText('For example: Porcelaine').click();
  await page.getByRole('radio', { name: 'Breed' }).click();
  await pressButton(page, 'Done');
  await expect(page.getByText('3 April 2021 · Porcelaine')).toBeVisible();
  await pressButton(page, 'Import 2 dogs');

  await expect(page).toHaveURL('/pack');
  await expect(page.getByRole('button', { name: /Cœur d’Or.*Porcelaine/ })).toBeVisible();
});

test('Settings downloads an archive with the pack in it', async ({ page, user }) => {
  await createDog(user, { name: 'Néron' });
  await signIn(page, user, '/settings');
  await pressButton(page, 'Export my data');

  const files = await unzipArchive(await downloadFile(page, 'Export'));

  expect(String(files['dogs.csv'])).toContain('Néron;Male');
});
