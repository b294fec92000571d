import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { inviteMember, shareWithNewTeam } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function setUpSharedDog(fields: object = {}) {
  const owner = await api.createUser({ displayName: 'Owner' });
  const teammate = await api.createUser();
  const dog = await createDog(owner, fields);
  return { owner, teammate, dog, teamId: await shareWithNewTeam(owner, dog.id, teammate) };
}

test('a shared dog is in the pack of a teammate, with the name of its owner', async () => {
  const { teammate, dog, teamId } = await setUpSharedDog();
  expect((await teammate.ok.get('/dogs')).items).toMatchObject([
    { id: dog.id, isOwn: false, ownerName: 'Owner', teamIds: [teamId] },
  ]);
});

test('a teammate gets availability, but no chip, tattoo or status', async () => {
  const { teammate, dog } = await setUpSharedDog({
    chip: '250269801234567',
    tattoo: '2XYZ345',
    status: 'resting',
    restingUntil: '2027-01-20',
  });
  const views = [
    await teammate.ok.get(`/dogs/${dog.id}`),
    ...(await teammate.ok.get('/dogs')).items,
  ];

  expect(views).toMatchObject([{ isAvailable: false }, { isAvailable: false }]);
  expect(JSON.stringify(views)).not.toMatch(/250269801234567|2XYZ345|resting|2027-01-20/);
});

test('a dog shared through two teams is listed once', async () => {
  const { owner, teammate, dog } = await setUpSharedDog();
  await shareWithNewTeam(owner, dog.id, teammate);
  expect((await teammate.ok.get('/dogs')).items).toHaveLength(1);
});

test('a teammate does not learn the other teams of a dog', async () => {
  const { owner, teammate, dog, teamId } = await setUpSharedDog();
  await shareWithNewTeam(owner, dog.id, await api.createUser());
  expect((await teammate.ok.get(`/dogs/${dog.id}`)).teamIds).toEqual([teamId]);
});

test('a dog that is gone stays in the pack of its owner only', async () => {
  const { owner, teammate } = await setUpSharedDog({ status: 'rehomed' });
  expect((await owner.ok.get('/dogs')).items).toHaveLength(1);
  expect((await teammate.ok.get('/dogs')).items).toEqual([]);
});

test('a teammate reads the aptitudes of a shared dog', async () => {
  const { owner, teammate, dog } = await setUpSharedDog();
  await owner.ok.put(`/dogs/${dog.id}/aptitudes/2026`, { bay: 5 });
  expect((await teammate.ok.get(`/dogs/${dog.id}/aptitudes`)).items).toMatchObject([{ bay: 5 }]);
});

test.each(['', '/aptitudes/2026'])('a teammate cannot write /dogs/:id%s', async (suffix) => {
  const { teammate, dog } = await setUpSharedDog();
  const response = await teammate.put(`/dogs/${dog.id}${suffix}`, {
    name: 'Other',
    sex: 'm',
    bay: 1,
  });
  expect(response.status).toBe(404);
});

test('a member who is only invited sees nothing of a shared dog', async () => {
  const { owner, dog, teamId } = await setUpSharedDog();
  const invitee = await api.createUser();
  await inviteMember(owner, teamId, invitee);

  expect((await invitee.ok.get('/dogs')).items).toEqual([]);
  expect((await invitee.get(`/dogs/${dog.id}`)).status).toBe(404);
  expect((await invitee.get(`/dogs/${dog.id}/aptitudes`)).status).toBe(404);
});
