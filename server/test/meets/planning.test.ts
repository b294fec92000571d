import { randomUUID } from 'node:crypto';
import { addDays } from '@kennel/domain/calendar';
import { PAGE_SIZE } from '@kennel/domain/paging';
import { expect, test } from 'vitest';
import { convertMeet, createMeet } from '../support/meets.ts';
import { listInbox, registerDevice } from '../support/notifications.ts';
import { LES_VANS, TEST_DAY } from '../support/outings.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { addMember, createTeam, inviteMember, removeMember } from '../support/teams.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();

async function planMeet() {
  const { admin, member, teamId } = await createTeamWithMember(api);
  await Promise.all([registerDevice(admin), registerDevice(member)]);
  const input = { teamId, date: TEST_DAY, time: '08:30', ...LES_VANS, note: 'At the bridge' };
  const { id } = await createMeet(admin, teamId, input);
  return { admin, member, teamId, input, meetId: id, path: `/meets/${id}` };
}

async function getPushedEvents(user: TestUser) {
  await api.runJobs();
  return api.notifier.getPushesTo(user.id).map((push) => push.event);
}

test('a member sees the date, time, place and note of a meet', async () => {
  const { member, input, path } = await planMeet();

  expect(await member.ok.get(path)).toMatchObject({
    ...input,
    status: 'planned',
    startsAt: '2027-01-08T07:30:00.000Z',
  });
});

test('a new meet is pushed to every member but its planner', async () => {
  const { admin, member } = await planMeet();

  expect(await getPushedEvents(member)).toEqual(['meet-invite']);
  expect(await getPushedEvents(admin)).toEqual([]);
});

test('a change is pushed once, even when the request is retried', async () => {
  const { admin, member, input, path } = await planMeet();
  await api.runJobs();

  await admin.ok.put(path, { ...input, time: '09:00' });
  await api.runJobs();
  await admin.ok.put(path, { ...input, time: '09:00' });

  expect(await getPushedEvents(member)).toEqual(['meet-invite', 'meet-changed']);
});

test('a cancellation is pushed once, even when the request is retried', async () => {
  const { admin, member, path } = await planMeet();
  await api.runJobs();

  await admin.ok.post(`${path}/cancellation`);
  await api.runJobs();
  await admin.ok.post(`${path}/cancellation`);

  expect(await getPushedEvents(member)).toEqual(['meet-invite', 'meet-cancelled']);
});

test('an update keeps a field left out and clears a null one', async () => {
  const { admin, teamId, path } = await planMeet();

  const meet = await admin.ok.put(path, {
    teamId,
    date: TEST_DAY,
    placeName: 'Les Vans',
    time: null,
  });

  expect(meet).toMatchObject({ time: null, note: 'At the bridge', lat: LES_VANS.lat });
});

test.each([
  ['a past date', { date: addDays(TEST_DAY, -1) }, { date: { code: 'meet_in_past' } }],
  ['a blank place', { placeName: ' ' }, { placeName: { code: 'required' } }],
  ['one coordinate', { lon: null }, { lon: { code: 'required' } }],
])('a meet with %s is refused and not stored', async (_case, fields, expectedErrors) => {
  const { admin, teamId } = await createTeamWithMember(api);
  const path = `/meets/${randomUUID()}`;

  const response = await admin.put(path, { teamId, date: TEST_DAY, ...LES_VANS, ...fields });

  expect(response).toMatchObject({ status: 400, body: { fields: expectedErrors } });
  expect((await admin.get(path)).status).toBe(404);
});

test('a meet cannot move to another team', async () => {
  const { admin, input, path } = await planMeet();
  const otherTeam = await createTeam(admin);

  expect((await admin.put(path, { ...input, teamId: otherTeam.id })).status).toBe(400);
});

test('a cancelled meet cannot be changed', async () => {
  const { admin, input, path } = await planMeet();
  await admin.ok.post(`${path}/cancellation`);

  expect((await admin.put(path, { ...input, time: '09:00' })).body.code).toBe('meet_cancelled');
});

test("a member cannot change, cancel or delete another member's meet", async () => {
  const { member, input, path } = await planMeet();

  const responses = await Promise.all([
    member.put(path, { ...input, time: '09:00' }),
    member.post(`${path}/cancellation`),
    member.delete(path),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test.each(['member', 'admin'] as const)("the %s cancels a member's meet", async (actor) => {
  const fixture = await createTeamWithMember(api);
  const { id } = await createMeet(fixture.member, fixture.teamId);

  expect((await fixture[actor].ok.post(`/meets/${id}/cancellation`)).status).toBe('cancelled');
});

test('an upcoming meet is deleted only after its cancellation', async () => {
  const { admin, path } = await planMeet();
  expect((await admin.delete(path)).body.code).toBe('meet_not_cancelled');

  await admin.ok.post(`${path}/cancellation`);
  await admin.ok.delete(path);

  expect((await admin.get(path)).status).toBe(404);
});

test('members still learn of a cancellation when the meet is deleted at once', async () => {
  const { admin, member, path } = await planMeet();
  await admin.ok.post(`${path}/cancellation`);

  await admin.ok.delete(path);

  expect(await getPushedEvents(member)).toEqual(['meet-cancelled']);
  expect(await listInbox(member)).toMatchObject([
    { body: expect.stringContaining('8 January'), path: '/team' },
  ]);
});

test('an invited user, a removed member and a member of another team get 404 on every route', async () => {
  const { admin, teamId, input, path } = await planMeet();
  const [invited, removed, outsider] = await Promise.all([
    api.createUser(),
    api.createUser(),
    api.createUser(),
  ]);
  await inviteMember(admin, teamId, invited);
  await addMember(admin, teamId, removed);
  await removeMember(admin, teamId, removed);
  await addMember(admin, (await createTeam(admin)).id, outsider);

  const responses = await Promise.all(
    [invited, removed, outsider].flatMap((user) => [
      user.get(`/teams/${teamId}/meets`),
      user.get(path),
      user.get(`${path}/calendar`),
      user.put(path, input),
      user.put(`/meets/${randomUUID()}`, input),
      user.put(`${path}/reply`, { answer: 'yes' }),
      user.post(`${path}/cancellation`),
      user.post(`${path}/conversion`),
      user.delete(path),
    ]),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([404]));
});

test("today's meet is upcoming until it is converted", async () => {
  const { admin, teamId, meetId } = await planMeet();
  const listMeets = async (period: string) =>
    (await admin.ok.get(`/teams/${teamId}/meets?period=${period}`)).items;
  expect(await listMeets('upcoming')).toMatchObject([{ id: meetId }]);

  await convertMeet(admin, meetId);

  expect(await listMeets('upcoming')).toEqual([]);
  expect(await listMeets('past')).toMatchObject([{ id: meetId }]);
});

test.each([
  ['upcoming', 1],
  ['past', -1],
])('%s meets are paged from the nearest to the farthest', async (period, dayStep) => {
  const { admin, teamId } = await createTeamWithMember(api);
  const meets = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => ({
    id: randomUUID(),
    date: addDays(TEST_DAY, (index + 1) * dayStep),
  }));
  await api.db
    .insertInto('meets')
    .values(meets.map((meet) => ({ ...meet, teamId, placeName: 'Les Vans', timeZone: 'UTC' })))
    .execute();
  const path = `/teams/${teamId}/meets?period=${period}`;

  const firstPage = await admin.ok.get(path);
  const lastPage = await admin.ok.get(`${path}&cursor=${firstPage.next}`);

  expect([...firstPage.items, ...lastPage.items]).toMatchObject(meets);
  expect(lastPage.next).toBeNull();
});
