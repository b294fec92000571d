import { expect, test } from 'vitest';
import { convertMeet, createMeet } from '../support/meets.ts';
import { registerDevice } from '../support/notifications.ts';
import { TEST_DAY, updateOuting } from '../support/outings.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();

const PLACE = {
  placeName: 'Bavella',
  commune: 'Zonza',
  department: '2A',
  lat: 41.7958,
  lon: 9.2247,
  note: 'Behind the chapel',
};

async function reportWithHiddenPlace() {
  const { admin, member, teamId } = await createTeamWithMember(api);
  await registerDevice(member);
  const { id: meetId } = await createMeet(admin, teamId, PLACE);
  const outingId = await convertMeet(admin, meetId);
  await updateOuting(admin, outingId, { hidePlace: true });
  await api.runJobs();

  /** The values of `PLACE` that reach `user` through any route of the meet or a notification. */
  async function findDisclosedValues(user: TestUser) {
    const received = JSON.stringify([
      await user.ok.get(`/meets/${meetId}`),
      await user.ok.get(`/teams/${teamId}/meets?period=past`),
      String(await user.ok.get(`/meets/${meetId}/calendar`)),
      await user.ok.get('/notifications'),
      api.notifier.getPushesTo(user.id),
    ]);
    return Object.values(PLACE).filter((value) => received.includes(String(value)));
  }

  return { admin, member, teamId, meetId, outingId, findDisclosedValues };
}

test('a converted meet hides its place and note from members if its outing does', async () => {
  const { member, findDisclosedValues } = await reportWithHiddenPlace();

  expect(await findDisclosedValues(member)).toEqual([]);
});

test("the outing's author still sees the place of the meet", async () => {
  const { admin, findDisclosedValues } = await reportWithHiddenPlace();

  expect(await findDisclosedValues(admin)).toEqual(Object.values(PLACE));
});

test('the place of the meet returns when the outing stops hiding it', async () => {
  const { admin, member, outingId, findDisclosedValues } = await reportWithHiddenPlace();

  await updateOuting(admin, outingId, { hidePlace: false });

  expect(await findDisclosedValues(member)).toEqual(Object.values(PLACE));
});

test('the place of the meet stays hidden after the outing is deleted', async () => {
  const { admin, member, outingId, findDisclosedValues } = await reportWithHiddenPlace();

  await admin.ok.delete(`/outings/${outingId}`);

  expect(await findDisclosedValues(member)).toEqual([]);
});

test('an edit by a new admin gets the same answer whether or not it names the hidden place', async () => {
  const { admin, member, teamId, meetId } = await reportWithHiddenPlace();
  await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });

  const responses = await Promise.all(
    [PLACE.placeName, 'Les Vans'].map((placeName) =>
      member.put(`/meets/${meetId}`, { teamId, date: TEST_DAY, placeName }),
    ),
  );

  expect(responses.map(({ body }) => body.code)).toEqual(['meet_converted', 'meet_converted']);
});
