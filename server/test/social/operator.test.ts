import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeEach, expect, test } from 'vitest';
import { runCommand } from '../../cli/run-command.ts';
import { createOuting, LES_VANS, updateOuting } from '../support/outings.ts';
import { addComment, listIds } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let author: TestUser;
let reporter: TestUser;
let outingId: string;

beforeEach(async () => {
  await api.db.deleteFrom('reports').execute();
  [author, reporter] = await Promise.all([api.createUser(), api.createUser()]);
  outingId = (await createOuting(author, { visibility: 'public', story: 'First story' })).id;
});

async function runOperator(...args: string[]) {
  return (await runCommand(args, () => api)).join('\n');
}

function sendReport(subject: string, subjectId: string, details?: string) {
  return reporter.ok.post('/reports', { subject, subjectId, reason: 'spam', details });
}

test('the command line lists the reports of the database at DATABASE_URL', async () => {
  await sendReport('outing', outingId);

  const { stdout } = await promisify(execFile)('npm', ['run', 'dev:operator', '--', 'reports'], {
    env: { ...process.env, DATABASE_URL: api.databaseUrl },
  });
  expect(stdout).toContain(`Subject: outing ${outingId}`);
});

test('a report shows the text as it was when reported', async () => {
  await sendReport('outing', outingId);
  await updateOuting(author, outingId, { story: 'Second story' });

  expect(await runOperator('reports')).toContain('First story');
});

test('a report does not reveal a hidden place', async () => {
  await updateOuting(author, outingId, { ...LES_VANS, hidePlace: true });
  await sendReport('outing', outingId);

  expect(await runOperator('reports')).toContain('Text:    First story\n');
});

test("users' text is printed on one line, without control characters", async () => {
  await sendReport('outing', outingId, 'a\u001b[2Jb\r\nReport c\u009b31md\u202ee');

  expect(await runOperator('reports')).toContain('Details: a [2Jb Report c 31md e\n');
});

test('a taken-down outing is left to its author alone, even after an edit', async () => {
  await runOperator('take-down', 'outing', outingId);
  await updateOuting(author, outingId, { story: 'Second story' });

  expect((await reporter.get(`/outings/${outingId}`)).status).toBe(404);
  expect((await author.ok.get(`/outings/${outingId}`)).isTakenDown).toBe(true);
});

test('a restored outing is visible again', async () => {
  await runOperator('take-down', 'outing', outingId);
  await runOperator('restore', outingId);

  expect((await reporter.get(`/outings/${outingId}`)).status).toBe(200);
});

test('a taken-down comment is deleted', async () => {
  const comment = await addComment(author, outingId);
  await runOperator('take-down', 'comment', comment.id);

  expect(await listIds(author, `/outings/${outingId}/comments`)).toEqual([]);
});

test('taking content down closes its reports and no other', async () => {
  const comment = await addComment(author, outingId);
  await sendReport('comment', comment.id);
  await sendReport('hunter', author.id);
  await runOperator('take-down', 'comment', comment.id);

  expect(await runOperator('reports')).toMatch(/Subject: profile.*Open reports: 1$/s);
});

test('a dismissed report is closed and its subject stays visible', async () => {
  await sendReport('outing', outingId);
  const reportId = /^Report (\S+)/.exec(await runOperator('reports'))?.[1];
  await runOperator('dismiss', String(reportId));

  expect(await runOperator('reports')).toBe('Open reports: 0');
  expect((await reporter.get(`/outings/${outingId}`)).status).toBe(200);
});

test('a suspended user is signed out and cannot sign in', async () => {
  await runOperator('suspend', `@${author.handle}`);

  const { email, password } = author;
  expect((await author.get('/me')).status).toBe(401);
  expect((await api.anonymous.post('/auth/sign-in', { email, password })).status).toBe(403);
});

test("a suspended user's profile, outings and comments are hidden", async () => {
  const otherOuting = await createOuting(reporter, { visibility: 'public' });
  await addComment(author, otherOuting.id);
  await runOperator('suspend', author.id);

  expect((await reporter.get(`/hunters/${author.id}`)).status).toBe(404);
  expect((await reporter.get(`/outings/${outingId}`)).status).toBe(404);
  expect(await listIds(reporter, `/outings/${otherOuting.id}/comments`)).toEqual([]);
});

test('a reinstated user signs in again, and their outings are back', async () => {
  await runOperator('suspend', author.id);
  await runOperator('reinstate', author.id);

  const { email, password } = author;
  expect((await api.anonymous.post('/auth/sign-in', { email, password })).status).toBe(200);
  expect((await reporter.get(`/outings/${outingId}`)).status).toBe(200);
});

test.each([
  [['purge'], 'Usage:'],
  [['suspend'], 'Usage:'],
  [['suspend', '--dry-run', '@nobody'], 'Usage:'],
  [['suspend', '@nobody'], 'No user matches @nobody.'],
  [['take-down', 'outing', '12'], '"12" is not a UUID.'],
  [['take-down', 'outing', randomUUID()], 'No outing has the id'],
])('invalid arguments are refused with the reason (%#)', async (args, message) => {
  await expect(runOperator(...args)).rejects.toThrow(message);
});
