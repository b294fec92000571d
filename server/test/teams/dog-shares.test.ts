import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { addMember, inviteMember, removeMember, shareDog, unshareDog } from '../support/teams.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();

async function createSharedDog() {
  const fixture = await createTeamWithMember(api);
  const dog = await createDog(fixture.member, { name: 'Tambour' });
  await shareDog(fixture.member, fixture.teamId, dog.id);
  return { ...fixture, dog };
}

async function getPackNames(user: TestUser) {
  const { items } = await user.ok.get('/dogs');
  return items.map((dog: { name: string }) => dog.name);
}

test("a shared dog is in a teammate's pack with its owner's name", async () => {
  const { admin } = await createSharedDog();

  expect((await admin.ok.get('/dogs')).items).toMatchObject([
    { name: 'Tambour', ownerName: 'Member' },
  ]);
});

test('a teammate no longer sees an unshared dog', async () => {
  const { admin, member, teamId, dog } = await createSharedDog();

  await unshareDog(member, teamId, dog.id);

  expect((await admin.get(`/dogs/${dog.id}`)).status).toBe(404);
});

test("setting the shared dogs replaces the owner's earlier shares", async () => {
  const { admin, member, teamId } = await createSharedDog();
  const sonate = await createDog(member, { name: 'Sonate' });

  await member.ok.put(`/teams/${teamId}/dogs`, { dogIds: [sonate.id, sonate.id] });

  expect(await getPackNames(admin)).toEqual(['Sonate']);
});

test("nobody ends another owner's share", async () => {
  const { admin, teamId, dog } = await createSharedDog();

  await admin.ok.put(`/teams/${teamId}/dogs`, { dogIds: [] });
  await unshareDog(admin, teamId, dog.id);

  expect(await getPackNames(admin)).toEqual(['Tambour']);
});

test("a list that holds another owner's dog shares nothing", async () => {
  const { admin, member, teamId, dog } = await createSharedDog();
  const sonate = await createDog(admin, { name: 'Sonate' });

  const response = await admin.put(`/teams/${teamId}/dogs`, { dogIds: [sonate.id, dog.id] });

  expect(response.status).toBe(404);
  expect(await getPackNames(member)).toEqual(['Tambour']);
});

test('an invited user cannot share a dog', async () => {
  const { admin, teamId } = await createTeamWithMember(api);
  const invitee = await api.createUser();
  const dog = await createDog(invitee);
  await inviteMember(admin, teamId, invitee);

  expect((await invitee.put(`/teams/${teamId}/dogs/${dog.id}`)).status).toBe(404);
});

test.each([
  ['leaving', 'member'],
  ['removal', 'admin'],
] as const)("%s ends a member's shares, and rejoining does not restore them", async (_, actor) => {
  const fixture = await createSharedDog();

  await removeMember(fixture[actor], fixture.teamId, fixture.member);
  await addMember(fixture.admin, fixture.teamId, fixture.member);

  expect(await getPackNames(fixture.admin)).toEqual([]);
});
