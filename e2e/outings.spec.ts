import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createOuting, LES_VANS } from '../server/test/support/outings.ts';
import { createTeam } from '../server/test/support/teams.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { createDogs } from './support/dogs.ts';
import { expect, test } from './support/fixtures.ts';
import { startInputCounter } from './support/input-counter.ts';
import { getSavedOutings, pressScore, selectAndScoreDog } from './support/outings.ts';

const LAST_OUTING = { ...LES_VANS, date: '2024-11-09', game: 'wild_boar' };

/** The checklist is virtualised, so a row exists only once it is near the screen. */
async function scrollToDog(page: Page, name: string) {
  const checkbox = page.getByRole('checkbox', { name });
  await expect(async () => {
    if (!(await checkbox.isVisible())) await page.mouse.wheel(0, 300);
    await checkbox.scrollIntoViewIfNeeded({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('acceptance 2: the badge names the dog scored 5', async ({ page, user }) => {
  await createDogs(user, ['Sonate', 'Tambour']);
  await signIn(page, user, '/outings/new');

  await selectAndScoreDog(page, 'Sonate', 3);
  await selectAndScoreDog(page, 'Tambour', 5);
  await pressButton(page, 'Save');

  await expect(page.getByText('Outing saved')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Best dog' })).toContainText('Tambour');
});

test('acceptance 3: an outing at a searched place shows its weather and sun times', async ({
  page,
  user,
}) => {
  await signIn(page, user, '/outings/new');

  await pressButton(page, 'Search for a place');
  await page.getByRole('searchbox').fill('les vans');
  await pressButton(page, /^Les Vans/);
  await pressButton(page, 'Save');

  const weatherCard = page.getByRole('group', { name: 'Weather' });
  await expect(weatherCard).toContainText(/\d °C.*Seasonal average\d\d:\d\d\d\d:\d\d/);
  await expect(weatherCard.getByRole('img', { name: /Sunrise|Sunset/ })).toHaveCount(2);
});

test('acceptance 12: typing 6 as a score is rejected', async ({ page, user }) => {
  await createDogs(user, ['Tambour']);
  await signIn(page, user, '/outings/new');
  const errors = page.getByText('Score must be 0–5');

  await page.getByRole('checkbox', { name: 'Tambour' }).click();
  await page.getByRole('textbox', { name: 'Score of Tambour' }).fill('6');
  await expect(errors).toHaveCount(1);
  await pressButton(page, 'Save');

  await expect(errors).toHaveCount(2);
  await expect(page).toHaveURL('/outings/new');
});

test('the space bar ticks a dog, and the return key unticks it', async ({ page, user }) => {
  await createDogs(user, ['Tambour']);
  await signIn(page, user, '/outings/new');
  const checkbox = page.getByRole('checkbox', { name: 'Tambour' });

  await checkbox.press('Space');
  await expect(checkbox).toBeChecked();

  await checkbox.press('Enter');
  await expect(checkbox).not.toBeChecked();
});

test('a usual outing takes at most 8 taps and no keyboard', async ({ page, user }) => {
  const names = [
    'Ravageot',
    'Sirocco',
    'Sonate',
    'Tambour',
    'Tempête',
    'Uranie',
    'Vacarme',
    'Vénus',
  ];
  const dogIds = await createDogs(user, names);
  await createDogs(user, ['Aubade', 'Tzigane', 'Ulysse', 'Utopie']);
  await createOuting(user, { ...LAST_OUTING, dogs: dogIds.map((dogId) => ({ dogId })) });
  await signIn(page, user, '/outings');
  const counter = await startInputCounter(page);

  await pressButton(page, 'Log an outing');
  await page.getByRole('button', { name: 'Same as last time' }).click();
  await pressButton(page, 'Increase Wild boar');
  await pressScore(page, 'Score them all', 3);
  await pressScore(page, 'Score of Ravageot', 2);
  await scrollToDog(page, 'Tambour');
  await pressScore(page, 'Score of Tambour', 5);
  await pressButton(page, 'Save');

  await expect(page.getByText('Outing saved')).toBeVisible();
  expect(await counter.getCounts()).toEqual({ tapCount: 7, keyboardInputCount: 0 });
  expect((await getSavedOutings(user))[0]).toMatchObject({
    ...LES_VANS,
    bag: [{ species: 'wild_boar', count: 1 }],
    dogs: [2, 3, 3, 5, 3, 3, 3, 3].map((score, index) => ({ name: names[index], score })),
  });
});

test('three dogs can be scored without scrolling after "Same as last time"', async ({
  page,
  user,
}) => {
  const dogIds = await createDogs(user, ['Ravageot', 'Sonate', 'Tambour', 'Vénus']);
  await createTeam(user);
  await createOuting(user, { ...LAST_OUTING, dogs: dogIds.map((dogId) => ({ dogId })) });
  await signIn(page, user, '/outings/new');

  await pressButton(page, /Same as last time.*4 dogs/);

  await expect(page.getByRole('radiogroup', { name: 'Score of Tambour' })).toBeInViewport({
    ratio: 1,
  });
});

test('35 hounds of 70, five scored apart, take at most 15 taps', async ({ page, user }) => {
  const names = Array.from({ length: 70 }, (_item, index) => `Hound ${index + 10}`);
  const isInGroup = (_item: string, index: number) => index % 2 === 0;
  const dogIds = (await createDogs(user, names)).filter(isInGroup);
  await user.ok.put(`/dog-groups/${randomUUID()}`, { name: 'Tuesday pack', dogIds });
  await createOuting(user, LAST_OUTING);
  const ownScores = new Map([
    ['Hound 10', 4],
    ['Hound 16', 1],
    ['Hound 30', 5],
    ['Hound 52', 2],
    ['Hound 78', 0],
  ]);
  await signIn(page, user, '/outings');
  const counter = await startInputCounter(page);

  await pressButton(page, 'Log an outing');
  await page.getByRole('radio', { name: 'Les Vans' }).click();
  await page.getByRole('radio', { name: 'Roe deer' }).click();
  await pressButton(page, 'Increase Roe deer');
  await page.getByRole('checkbox', { name: 'Tuesday pack' }).click();
  await pressScore(page, 'Score them all', 3);
  for (const [name, score] of ownScores) {
    await scrollToDog(page, name);
    await pressScore(page, `Score of ${name}`, score);
  }
  await pressButton(page, 'Save');

  await expect(page.getByText('Outing saved')).toBeVisible();
  expect(await counter.getCounts()).toEqual({ tapCount: 12, keyboardInputCount: 0 });
  expect((await getSavedOutings(user))[0].dogs).toMatchObject(
    names.filter(isInGroup).map((name) => ({ name, score: ownScores.get(name) ?? 3 })),
  );
});

test('the list shows an edit after going back to it', async ({ page, user }) => {
  await createOuting(user, LAST_OUTING);
  await signIn(page, user, '/outings');

  await page.getByRole('button', { name: 'Wild boar at Les Vans' }).click();
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Hare' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Outing saved')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'at Les Vans' })).toHaveText([/Hare at Les Vans/]);
});
