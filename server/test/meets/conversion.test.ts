import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { answerMeet, convertMeet, createMeet } from '../support/meets.ts';
import { LES_VANS, TEST_DAY, updateOuting } from '../support/outings.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function planMeet(fields: object = {}) {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const { id } = await createMeet(member, teamId, fields);
  return { admin, member, teamId, meetId: id, path: `/meets/${id}` };
}

test('conversion makes a draft signed by the team, with the dogs of "yes" replies', async () => {
  const { admin, member, teamId, meetId } = await planMeet({ time: '08:30' });
  const dog = await createDog(member);
  await answerMeet(member, meetId, 'yes', [dog]);
  await answerMeet(admin, meetId, 'maybe', [await createDog(admin)]);

  const outingId = await convertMeet(admin, meetId);

  expect(await admin.ok.get(`/outings/${outingId}`)).toMatchObject({
    status: 'draft',
    teamId,
    date: TEST_DAY,
    start: '08:30',
    ...LES_VANS,
    dogs: [{ dogId: dog.id, score: null }],
  });
});

test('members get the report only once its draft is saved', async () => {
  const { admin, member, meetId, path } = await planMeet();
  const outingId = await convertMeet(admin, meetId);
  expect(await member.ok.get(path)).toMatchObject({
    status: 'converted',
    hasDraftReport: true,
    outingId: null,
  });

  await updateOuting(admin, outingId, {});

  expect(await member.ok.get(path)).toMatchObject({ hasDraftReport: false, outingId });
});

test("conversion is refused until the meet's day begins in the admin's zone", async () => {
  const { admin, path } = await planMeet({ date: '2027-01-09' });

  api.clock.setTime('2027-01-08T22:59:00Z');
  expect(await admin.post(`${path}/conversion`)).toMatchObject({
    status: 409,
    body: { code: 'meet_not_held' },
  });

  api.clock.advanceMinutes(1);
  expect((await admin.post(`${path}/conversion`)).status).toBe(200);
});

test('conversion is refused for a non-admin, even the planner', async () => {
  const { member, path } = await planMeet();

  expect((await member.post(`${path}/conversion`)).status).toBe(404);
});

test('conversion is refused for a cancelled meet', async () => {
  const { admin, path } = await planMeet();
  await admin.ok.post(`${path}/cancellation`);

  expect(await admin.post(`${path}/conversion`)).toMatchObject({
    status: 409,
    body: { code: 'meet_cancelled' },
  });
});

test('ten concurrent conversions make one outing', async () => {
  const { admin, path } = await planMeet();

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => admin.post(`${path}/conversion`)),
  );

  expect(responses.filter(({ body }) => body.code === 'meet_converted')).toHaveLength(9);
  expect((await admin.ok.get('/outings')).items).toHaveLength(1);
});

test('discarding the draft makes the meet planned again, with its replies', async () => {
  const { admin, member, meetId, path } = await planMeet();
  await answerMeet(member, meetId, 'yes', [await createDog(member)]);

  await admin.ok.delete(`/outings/${await convertMeet(admin, meetId)}`);

  expect(await admin.ok.get(path)).toMatchObject({
    status: 'planned',
    outingId: null,
    dogCount: 1,
  });
});

test('deleting a saved report leaves the meet converted', async () => {
  const { admin, meetId, path } = await planMeet();
  const outingId = await convertMeet(admin, meetId);
  await updateOuting(admin, outingId, {});

  await admin.ok.delete(`/outings/${outingId}`);

  expect(await admin.ok.get(path)).toMatchObject({
    status: 'converted',
    outingId: null,
    ...LES_VANS,
  });
});

test('a change of admin makes a meet with a draft report planned again', async () => {
  const { admin, member, teamId, meetId, path } = await planMeet();
  await convertMeet(admin, meetId);

  await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });

  expect(await member.ok.get(path)).toMatchObject({ status: 'planned', hasDraftReport: false });
});

test("the former admin's draft cannot become a second report of the meet", async () => {
  const { admin, member, teamId, meetId } = await planMeet();
  const outingId = await convertMeet(admin, meetId);
  await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });

  const response = await admin.put(`/outings/${outingId}`, { story: 'Belle menée' });

  expect(response.body.fields).toEqual({ teamId: { code: 'admin_changed' } });
});

test('the former admin can keep their draft as an outing of their own', async () => {
  const { admin, member, teamId, meetId } = await planMeet();
  const outingId = await convertMeet(admin, meetId);
  await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });

  expect(await updateOuting(admin, outingId, { teamId: null })).toMatchObject(LES_VANS);
});

test("a draft saved without the team's signature cannot keep a teammate's dog", async () => {
  const { admin, member, meetId } = await planMeet();
  await answerMeet(member, meetId, 'yes', [await createDog(member)]);
  const outingId = await convertMeet(admin, meetId);

  const response = await admin.put(`/outings/${outingId}`, { teamId: null });

  expect(response.body.fields).toEqual({ 'dogs.0.dogId': { code: 'dog_unavailable' } });
});

test('a change of admin leaves a meet with a saved report converted', async () => {
  const { admin, member, teamId, meetId, path } = await planMeet();
  const outingId = await convertMeet(admin, meetId);
  await updateOuting(admin, outingId, {});

  await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });

  expect(await member.ok.get(path)).toMatchObject({ status: 'converted', outingId });
});

test('deleting a converted meet keeps its report', async () => {
  const { admin, meetId, path } = await planMeet();
  const outingId = await convertMeet(admin, meetId);
  await updateOuting(admin, outingId, {});

  await admin.ok.delete(path);

  expect((await admin.get(`/outings/${outingId}`)).status).toBe(200);
});
