import { addDays } from '@kennel/domain/calendar';
import { LIMITS } from '@kennel/domain/limits';
import { expect, test } from 'vitest';
import { createDog, insertDogs } from '../support/dogs.ts';
import { answerMeet, createMeet } from '../support/meets.ts';
import { createOuting, TEST_DAY } from '../support/outings.ts';
import { blockHunter } from '../support/social.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { addMember, removeMember, shareDog, unshareDog } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function announceDog() {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const { id: meetId } = await createMeet(admin, teamId);
  const dog = await createDog(member, { name: 'Tambour' });
  await answerMeet(member, meetId, 'yes', [dog]);
  const getMemberEntry = async () => (await admin.ok.get(`/meets/${meetId}`)).roll[1];
  return { admin, member, teamId, meetId, dog, getMemberEntry };
}

test('the roll says who comes with which dogs and who has not answered', async () => {
  const { admin, member, meetId, dog } = await announceDog();

  expect(await admin.ok.get(`/meets/${meetId}`)).toMatchObject({
    hunterCount: 1,
    dogCount: 1,
    viewerAnswer: null,
    roll: [
      { user: { id: admin.id }, answer: null, dogs: [] },
      { user: { id: member.id }, answer: 'yes', dogs: [{ id: dog.id, name: 'Tambour' }] },
    ],
  });
});

test('a block between teammates hides nothing of the roll', async () => {
  const { admin, member, getMemberEntry } = await announceDog();

  await blockHunter(member, admin);

  expect(await getMemberEntry()).toMatchObject({ answer: 'yes', dogs: [{ name: 'Tambour' }] });
});

test('announcing a dog shares it with the team', async () => {
  const { admin, teamId, dog } = await announceDog();

  expect((await admin.ok.get(`/dogs/${dog.id}`)).teamIds).toEqual([teamId]);
});

test('a "maybe" keeps its dogs on the roll but out of the counts', async () => {
  const { member, meetId, getMemberEntry } = await announceDog();

  const meet = await member.ok.put(`/meets/${meetId}/reply`, { answer: 'maybe' });

  expect(meet).toMatchObject({ viewerAnswer: 'maybe', hunterCount: 0, dogCount: 0 });
  expect((await getMemberEntry()).dogs).toHaveLength(1);
});

test('a "no" announces no dog', async () => {
  const { member, meetId, dog, getMemberEntry } = await announceDog();

  await answerMeet(member, meetId, 'no', [dog]);

  expect(await getMemberEntry()).toMatchObject({ answer: 'no', dogs: [] });
});

test('unsharing a dog takes it off a planned meet', async () => {
  const { member, teamId, dog, getMemberEntry } = await announceDog();

  await unshareDog(member, teamId, dog.id);

  expect(await getMemberEntry()).toMatchObject({ answer: 'yes', dogs: [] });
});

test('a dog that is gone leaves a planned meet', async () => {
  const { member, dog, getMemberEntry } = await announceDog();

  await member.ok.put(`/dogs/${dog.id}`, { name: dog.name, sex: dog.sex, status: 'rehomed' });

  expect((await getMemberEntry()).dogs).toEqual([]);
});

test("removal ends a member's replies", async () => {
  const { admin, member, teamId, getMemberEntry } = await announceDog();

  await removeMember(admin, teamId, member);
  await addMember(admin, teamId, member);

  expect(await getMemberEntry()).toMatchObject({ answer: null, dogs: [] });
});

test("a reply that announces a teammate's dog is refused whole", async () => {
  const { admin, meetId, dog } = await announceDog();

  const response = await admin.put(`/meets/${meetId}/reply`, { answer: 'yes', dogIds: [dog.id] });

  expect(response.status).toBe(404);
  expect((await admin.ok.get(`/meets/${meetId}`)).viewerAnswer).toBeNull();
});

test.each([
  ['cancellation', 'meet_cancelled'],
  ['conversion', 'meet_converted'],
])('a reply is refused after the %s', async (action, code) => {
  const { admin, member, meetId } = await announceDog();
  await admin.ok.post(`/meets/${meetId}/${action}`);

  const response = await member.put(`/meets/${meetId}/reply`, { answer: 'no' });

  expect(response).toMatchObject({ status: 409, body: { code } });
});

test('a meet takes no more dogs than an outing holds', async () => {
  const { admin, meetId } = await announceDog();
  const dogIds = await insertDogs(api, admin.id, LIMITS.dogsPerOuting);

  const response = await admin.put(`/meets/${meetId}/reply`, { answer: 'yes', dogIds });

  expect(response.body).toMatchObject({ code: 'too_many_meet_dogs', limit: LIMITS.dogsPerOuting });
});

test("a member's usual dogs are those of their last reply", async () => {
  const { member, teamId, dog } = await announceDog();
  await shareDog(member, teamId, (await createDog(member, { name: 'Sonate' })).id);

  const nextMeet = await createMeet(member, teamId, { date: addDays(TEST_DAY, 7) });

  expect(nextMeet.usualDogIds).toEqual([dog.id]);
});

test("before any reply, a member's usual dogs are those of their last outing", async () => {
  const { member, teamId } = await createTeamWithMember(api);
  const [dog] = await Promise.all([createDog(member), createDog(member, { name: 'Sonate' })]);
  await createOuting(member, { dogs: [{ dogId: dog.id }] });

  expect((await createMeet(member, teamId)).usualDogIds).toEqual([dog.id]);
});
