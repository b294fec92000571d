import { randomUUID } from 'node:crypto';
import { addDays, getToday } from '@kennel/domain/calendar';
import { createDog } from '../server/test/support/dogs.ts';
import { answerMeet, createMeet } from '../server/test/support/meets.ts';
import { addMember, createTeam, shareDog } from '../server/test/support/teams.ts';
import type { TestUser } from '../server/test/support/test-api.ts';
import { signIn } from './support/actions.ts';
import { pressButton } from './support/controls.ts';
import { downloadFile } from './support/files.ts';
import { expect, test } from './support/fixtures.ts';
import { startInputCounter } from './support/input-counter.ts';

function getDayFromToday(dayCount: number) {
  return addDays(getToday(new Date(), 'Europe/Paris'), dayCount);
}

async function createTeamOfTwo(admin: TestUser, member: TestUser) {
  const { id } = await createTeam(admin, { name: 'Tanargue' });
  await addMember(admin, id, member);
  return id;
}

test('acceptance 6: a teammate views a shared dog without its chip or results', async ({
  page,
  user,
  createUser,
}) => {
  const owner = await createUser({ displayName: 'Chenil du Chassezac' });
  const dog = await createDog(owner, { name: 'Tambour', chip: '250269604123456' });
  await owner.ok.put(`/dogs/${dog.id}/results/${randomUUID()}`, {
    kind: 'hunt_trial',
    date: '2024-03-02',
    event: 'Brevet',
  });
  await shareDog(owner, await createTeamOfTwo(owner, user), dog.id);

  const packResponse = page.waitForResponse(/\/api\/v1\/dogs(\?|$)/);
  await signIn(page, user);
  await pressButton(page, /Tambour.*Chenil du Chassezac/);

  await expect(page.getByText('Identification')).toBeVisible();
  await expect(page.getByText(/chip|250 ?269/i)).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Results' })).toHaveCount(0);
  expect(await (await packResponse).text()).not.toMatch(/250269604123456|Brevet/);
});

test('acceptance 10: the admin converts a meet, and the editor opens signed with its three dogs', async ({
  page,
  user,
  createUser,
}) => {
  const member = await createUser();
  const meet = await createMeet(user, await createTeamOfTwo(user, member), {
    date: getDayFromToday(0),
  });
  await answerMeet(user, meet.id, 'yes', [
    await createDog(user, { name: 'Tambour' }),
    await createDog(user, { name: 'Sonate' }),
  ]);
  await answerMeet(member, meet.id, 'yes', [await createDog(member, { name: 'Volcan' })]);

  await signIn(page, user, `/meets/${meet.id}`);
  await page.getByRole('button', { name: 'Convert to report' }).click();

  await expect(page.getByRole('switch', { name: 'Sign as team' })).toBeChecked();
  for (const name of ['Tambour', 'Sonate', 'Volcan']) {
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  expect((await member.ok.get(`/meets/${meet.id}`)).status).toBe('converted');

  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Read the report' })).toBeVisible();
});

test('answering a meet with the usual dogs takes 3 taps from the Team tab', async ({
  page,
  user,
  createUser,
}) => {
  const admin = await createUser();
  const teamId = await createTeamOfTwo(admin, user);
  for (const name of ['Sonate', 'Tambour'])
    await shareDog(user, teamId, (await createDog(user, { name })).id);
  await createDog(user, { name: 'Aubade' });
  await createMeet(admin, teamId, { date: getDayFromToday(3) });
  await signIn(page, user, '/team');
  const counter = await startInputCounter(page);

  await pressButton(page, /Les Vans/);
  await page.getByRole('button', { name: 'I’m coming' }).click();
  await page.getByRole('button', { name: 'Confirm with 2 dogs' }).click();

  await expect(page.getByText('Sonate, Tambour')).toBeVisible();
  expect(await counter.getCounts()).toEqual({ tapCount: 3, keyboardInputCount: 0 });
});

test('a hunter creates a team and invites another, who joins and shares the whole pack', async ({
  page,
  user,
  createUser,
  openPageAs,
}) => {
  const invitee = await createUser();
  for (const name of ['Rumba', 'Volcan']) await createDog(invitee, { name });

  await signIn(page, user, '/team');
  await page.getByRole('button', { name: 'Create a team' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Tanargue');
  await page.getByRole('button', { name: 'Create the team' }).click();
  await page.getByRole('button', { name: 'Invite' }).click();
  await page.getByRole('searchbox').fill(invitee.handle);
  await page.getByRole('button', { name: 'Invite Hunter' }).click();
  await expect(page.getByText('Invitation sent')).toBeVisible();

  const inviteePage = await openPageAs(invitee, '/team');
  await inviteePage.getByRole('button', { name: 'Join' }).click();
  await inviteePage.getByRole('button', { name: 'Share my dogs' }).click();
  await inviteePage.getByRole('checkbox', { name: /^All/ }).click();
  await pressButton(inviteePage, 'Save');

  await expect(inviteePage.getByText('2 members · 2 dogs')).toBeVisible();
});

test('a member plans a meet and saves it as a calendar file', async ({
  page,
  user,
  createUser,
}) => {
  await createTeamOfTwo(await createUser(), user);
  await signIn(page, user, '/team');

  await page.getByRole('button', { name: 'Plan a meet' }).click();
  await page.getByRole('radio', { name: /^Sat/ }).click();
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Commune, postcode or place').fill('les vans');
  await pressButton(page, /^Les Vans/);
  await page.getByRole('button', { name: 'Save and tell the team' }).click();
  const calendarFile = await downloadFile(page, 'Add to my calendar');

  expect(String(calendarFile)).toContain('LOCATION:Les Vans (07)');
});
