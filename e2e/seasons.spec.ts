import type { Page } from '@playwright/test';
import { createDog } from '../server/test/support/dogs.ts';
import { createOuting, LES_VANS } from '../server/test/support/outings.ts';
import { readPdfText } from '../server/test/support/pdf.ts';
import { addMember, createTeam } from '../server/test/support/teams.ts';
import { goOffline, signIn } from './support/actions.ts';
import { pressButton, pressDialogButton } from './support/controls.ts';
import { downloadFile } from './support/files.ts';
import { expect, test } from './support/fixtures.ts';
import { selectAndScoreDog } from './support/outings.ts';

const PAST_DAY = '2024-11-09';

async function downloadPdfText(page: Page) {
  return readPdfText(await downloadFile(page, 'Create the PDF'));
}

test('the book of a past season is printed from the Outings tab', async ({ page, user }) => {
  await createOuting(user, {
    date: PAST_DAY,
    story: 'A cold line.',
    privateNotes: 'By the chapel.',
  });
  await signIn(page, user, '/outings');

  await page.getByRole('button', { name: 'Season review' }).click();
  await page.getByRole('radio', { name: '2024–25' }).click();
  await pressButton(page, 'Season book');
  const text = await downloadPdfText(page);

  expect(text).toContain('A cold line.');
  expect(text).not.toContain('By the chapel.');
});

test("a team's review counts an outing but not its hidden place", async ({
  page,
  user,
  createUser,
}) => {
  const admin = await createUser();
  const { id: teamId } = await createTeam(admin);
  await addMember(admin, teamId, user);
  await createOuting(admin, { date: PAST_DAY, teamId, placeName: 'Banne' });
  await createOuting(admin, { date: PAST_DAY, teamId, ...LES_VANS, hidePlace: true });
  await signIn(page, user, `/teams/${teamId}`);

  await pressButton(page, 'Season review');
  await page.getByRole('radio', { name: '2024–25' }).click();

  await expect(page.getByRole('img', { name: /^Outings, 2024–25: .*Nov 2,/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Outings by place' })).toHaveText(
    /place\s*Banne\s*1$/,
  );
});

test("a dog's sheet holds its chip once that is ticked", async ({ page, user }) => {
  const dog = await createDog(user, { chip: '250269812345678' });
  await signIn(page, user, `/dogs/${dog.id}`);

  await pressButton(page, 'Sheet to print');
  await page.getByRole('checkbox', { name: 'Chip' }).click();

  expect(await downloadPdfText(page)).toContain('250 269 812 345 678');
});

test.describe('the figures of the Pack tab', () => {
  test.use({ serviceWorkers: 'allow' });

  function getDogRow(page: Page) {
    return page.getByRole('button', { name: /^Tambour/ });
  }

  test.beforeEach(async ({ page, user }) => {
    await createDog(user);
    await signIn(page, user, '/pack');
    await page.getByRole('tab', { name: 'Outings' }).click();
    await pressButton(page, 'Log an outing');
    await selectAndScoreDog(page, 'Tambour', 4);
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Pack' }).click();
    await expect(getDogRow(page)).toContainText(/Best dog × 1\s*4\.0\s*1 outing/);
  });

  test('are still shown after a restart offline', async ({ page }) => {
    await goOffline(page);
    await page.reload();

    await expect(getDogRow(page)).toContainText('1 outing');
  });

  test('go when their outing is deleted', async ({ page }) => {
    await getDogRow(page).click();
    await page.getByRole('tab', { name: 'Outings' }).click();
    await pressButton(page, /Best dog/);
    await pressButton(page, 'More actions');
    await pressButton(page, 'Delete the outing');
    await pressDialogButton(page, 'Delete');
    await expect(page.getByText('No outing yet')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getDogRow(page)).not.toContainText('outing');
  });
});
