import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { mapValues, omitBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { deleteExhaustedJobsJob } from '../../src/features/removal/jobs.ts';
import { getFirstHalf, readFixture } from '../support/media-files.ts';
import { fetchSignedUrl, listStoredKeys, reserveMedia } from '../support/media.ts';
import { createMeet } from '../support/meets.ts';
import { LES_VANS, TEST_DAY } from '../support/outings.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';
import { dumpTables, findTablesContaining } from './database-dump.ts';
import { createFullAccount, deleteAccount } from './account-fixture.ts';

const api = setUpTestApi();

// Migrations, the gazetteer, job names, and counters that are keyed by a hash and expire.
const TABLE_WITHOUT_USER_DATA = /migration|commune|_private_(?!jobs)|rate_limits/;

async function countRowsByTable() {
  const tables = omitBy(await dumpTables(api.db), (_, name) => TABLE_WITHOUT_USER_DATA.test(name));
  return mapValues(tables, (rows) => rows?.length);
}

/** Sends half of a video, and returns a function that sends the rest and awaits the outcome. */
async function startUpload(user: TestUser, outingId: string) {
  const video = readFixture('portrait.mp4');
  const firstHalf = getFirstHalf(video);
  const { uploadUrl } = await reserveMedia(user, { outingId, kind: 'video' }, video.length);
  const body = new PassThrough();
  body.write(firstHalf);
  const outcome = Promise.allSettled([
    fetchSignedUrl(api, uploadUrl, { method: 'PUT', body, duplex: 'half' }),
  ]);
  return () => {
    body.end(video.subarray(firstHalf.length));
    return outcome;
  };
}

test('deleting accounts removes every row that they added to any table', async () => {
  await api.runJobs();
  const initialCounts = await countRowsByTable();
  const { user, teammate, blocked } = await createFullAccount(api);
  const untouchedTables = omitBy(
    await countRowsByTable(),
    (count, name) => count !== initialCounts[name],
  );
  expect(untouchedTables, 'tables that createFullAccount must also fill').toEqual({});

  for (const account of [user, teammate, blocked]) await deleteAccount(account);
  await api.runJobs();

  expect(await countRowsByTable()).toEqual(initialCounts);
});

test("a team admin's personal data is in no table or queued job as soon as the account is deleted", async () => {
  const { user, personalData } = await createFullAccount(api);
  expect(await findTablesContaining(api.db, personalData)).toContain('public.dogs');

  await deleteAccount(user);

  expect(await findTablesContaining(api.db, personalData)).toEqual([]);
});

test('nothing refers to a user who had a photo, a PDF, a video and a half-sent upload', async () => {
  const { user, outingId } = await createFullAccount(api);
  const finishUpload = await startUpload(user, outingId);
  expect(await listStoredKeys(api, user.id)).not.toEqual([]);

  await deleteAccount(user);
  await finishUpload();
  await api.runJobs();

  const storedPaths = await readdir(api.mediaDirectory, { recursive: true });
  expect(storedPaths.filter((path) => path.includes(user.id))).toEqual([]);
  expect(await findTablesContaining(api.db, [user.id, outingId])).toEqual([]);
});

test("a teammate's outing still opens, and shows the deleted user's dog as deleted", async () => {
  const { user, teammate, teammateOutingId } = await createFullAccount(api);

  await deleteAccount(user);

  const outing = await teammate.ok.get(`/outings/${teammateOutingId}`);
  expect(outing.dogs).toMatchObject([{ display: 'deleted', score: 5 }]);
});

test("a team's meets stay, without the notes that the deleted user wrote", async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  const input = { teamId, date: TEST_DAY, ...LES_VANS };
  const editedMeet = await createMeet(member, teamId, { time: '08:00', note: 'At the bridge' });
  const movedMeet = await createMeet(member, teamId, { time: '09:00', note: 'At the mill' });
  await admin.ok.put(`/meets/${editedMeet.id}`, { ...input, note: 'At my house' });
  await admin.ok.put(`/meets/${movedMeet.id}`, { ...input, time: '10:00', note: 'At the mill' });

  await deleteAccount(admin);

  const { items } = await member.ok.get(`/teams/${teamId}/meets`);
  expect(items).toMatchObject([{ note: null }, { note: 'At the mill' }]);
});

test('the tokens and the password of a deleted account are refused', async () => {
  const user = await api.createUser();
  const { email, password, refreshToken } = user;

  await deleteAccount(user);

  expect((await user.get('/me')).status).toBe(401);
  expect((await api.anonymous.post('/auth/refresh', { refreshToken })).status).toBe(401);
  expect((await api.anonymous.post('/auth/sign-in', { email, password })).status).toBe(401);
});

test('a wrong password deletes nothing', async () => {
  const user = await api.createUser();

  const response = await user.post('/me/deletion', { password: 'not the password' });

  expect(response).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  expect((await user.get('/me')).status).toBe(200);
});

test('the daily cleanup removes a job that exhausted its attempts, and no other', async () => {
  const [exhausted, pending] = [randomUUID(), randomUUID()];
  await api.pool.query(
    `select graphile_worker.add_job('send-code', json_build_object('userId', id, 'purpose', 'confirm_email'), job_key => id)
     from unnest($1::text[]) id`,
    [[exhausted, pending]],
  );
  await api.pool.query(
    'select graphile_worker.permanently_fail_jobs(array[id]) from graphile_worker.jobs where key = $1',
    [exhausted],
  );

  await deleteExhaustedJobsJob.run(api.services, {});

  expect(await findTablesContaining(api.db, [exhausted])).toEqual([]);
  expect(await findTablesContaining(api.db, [pending])).toHaveLength(1);
});
