import { expect, test } from 'vitest';
import { createMeet } from '../support/meets.ts';
import { createTeam } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function planMeet(fields: object) {
  const user = await api.createUser({ timeZone: 'Europe/Paris' });
  const team = await createTeam(user, { name: 'Tanargue' });
  const { id } = await createMeet(user, team.id, fields);

  async function getContentLines() {
    const file = String(await user.ok.get(`/meets/${id}/calendar`));
    return file.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);
  }

  return { user, meetId: id, getContentLines };
}

test("a meet with a time starts at that time in its planner's zone", async () => {
  const { meetId, getContentLines } = await planMeet({ date: '2027-03-28', time: '08:30' });

  expect(await getContentLines()).toEqual(
    expect.arrayContaining([
      `UID:${meetId}`,
      'SUMMARY:Tanargue – Les Vans',
      'DTSTART:20270328T063000Z',
      'DTEND:20270328T103000Z',
      'LOCATION:Les Vans (07)',
      'GEO:44.405;4.132',
    ]),
  );
});

test('a meet with no time is an all-day event', async () => {
  const { getContentLines } = await planMeet({ date: '2027-01-31' });

  expect(await getContentLines()).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270131', 'DTEND;VALUE=DATE:20270201']),
  );
});

test('a meet with no coordinates has no GEO property', async () => {
  const { getContentLines } = await planMeet({ lat: null, lon: null });

  expect(await getContentLines()).not.toContainEqual(expect.stringMatching(/^GEO/));
});

test('a cancelled meet supersedes the earlier event', async () => {
  const { user, meetId, getContentLines } = await planMeet({});

  await user.ok.post(`/meets/${meetId}/cancellation`);

  expect(await getContentLines()).toEqual(
    expect.arrayContaining(['STATUS:CANCELLED', 'SEQUENCE:1']),
  );
});

test('line breaks and separators in a note stay text', async () => {
  const { getContentLines } = await planMeet({ note: 'a;b,c\\d\r\nEND:VEVENT\rURL:x' });

  expect(await getContentLines()).toContain('DESCRIPTION:a\\;b\\,c\\\\d\\nEND:VEVENTURL:x');
});
