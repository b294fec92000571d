import { addMember, createTeam, removeMember, shareDog } from '../server/test/support/teams.ts';
import { goOffline, signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { createDogs } from './support/dogs.ts';
import { expect, test } from './support/fixtures.ts';
import { dropSaveResponses, getSavedOutings, selectAndScoreDog } from './support/outings.ts';

test.describe('in airplane mode', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: a draft is kept, survives a restart, and saves once back online', async ({
    page,
    user,
  }) => {
    await createDogs(user, ['Tambour']);
    await signIn(page, user, '/outings/new');
    await selectAndScoreDog(page, 'Tambour', 4);
    await goOffline(page);

    await page.getByRole('radio', { name: 'Hare' }).click();
    await pressButton(page, 'Save');
    await expect(page.getByText('Not sent yet')).toBeVisible();
    await page.reload();
    await expect(page.getByText('Offline – draft kept')).toBeVisible();
    expect(await getSavedOutings(user)).toEqual([]);
    await page.context().setOffline(false);

    await expect(page.getByText('Outing saved')).toBeVisible();
    expect(await getSavedOutings(user)).toMatchObject([
      { game: 'hare', dogs: [{ name: 'Tambour', score: 4 }] },
    ]);
  });

  test('a dog deleted and a membership ended meanwhile cost the draft nothing else', async ({
    page,
    user,
    createUser,
  }) => {
    const admin = await createUser();
    const team = await createTeam(admin);
    await addMember(admin, team.id, user);
    const [sultanId] = await createDogs(admin, ['Sultan']);
    await shareDog(admin, team.id, sultanId);
    const [sonateId] = await createDogs(user, ['Sonate', 'Tambour']);
    await signIn(page, user, '/outings/new');
    await page.getByRole('switch', { name: 'Sign as team' }).click();
    await selectAndScoreDog(page, 'Sultan', 5);
    await goOffline(page);
    await selectAndScoreDog(page, 'Sonate', 3);
    await selectAndScoreDog(page, 'Tambour', 4);
    await page.getByRole('textbox', { name: 'Story' }).fill('Belle menée');
    await pressButton(page, 'Save');

    await user.ok.delete(`/dogs/${sonateId}`);
    await removeMember(admin, team.id, user);
    await page.context().setOffline(false);
    await expect(page.getByRole('alert')).toContainText(
      'You are no longer in this team. Sultan, Sonate were deleted or are no longer shared with you.',
    );
    await pressButton(page, 'Save the rest');

    await expect(page.getByText('Outing saved')).toBeVisible();
    expect(await getSavedOutings(user)).toMatchObject([
      { teamId: null, story: 'Belle menée', dogs: [{ name: 'Tambour', score: 4 }] },
    ]);
  });
});

test('a save whose response is lost twice makes one outing', async ({ page, user }) => {
  let saveCount = 0;
  await dropSaveResponses(page, () => ++saveCount <= 2);
  await signIn(page, user, '/outings/new');

  await pressButton(page, 'Save');

  await expect(page.getByText('Outing saved')).toBeVisible();
  expect(saveCount).toBe(3);
  expect(await getSavedOutings(user)).toMatchObject([{ revision: 1 }]);
});

test('an edit made after a lost response is saved without a conflict', async ({ page, user }) => {
  let isDropping = true;
  await dropSaveResponses(page, () => isDropping);
  await signIn(page, user, '/outings/new');
  await pressButton(page, 'Save');
  await expect(page.getByText('Offline – draft kept')).toBeVisible();

  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Hare' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Hare' })).toBeVisible();
  isDropping = false;
  await page.reload();

  await expect.poll(() => getSavedOutings(user)).toMatchObject([{ game: 'hare', revision: 2 }]);
});
