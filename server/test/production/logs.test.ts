import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createAuthor } from '../media/create-author.ts';
import { createScenario } from '../privacy/scenario/create-scenario.ts';
import { findTablesContaining } from '../removal/database-dump.ts';
import { createPhoto, getFirstHalf, PDF } from '../support/media-files.ts';
import { attemptUpload, fetchSignedUrl } from '../support/media.ts';
import { registerDevice } from '../support/notifications.ts';
import { createOuting, LES_VANS } from '../support/outings.ts';
import { createAdapters, startOutsideServices } from '../support/outside-services.ts';
import { requestFollow } from '../support/social.ts';
import { setUpTestApi } from '../support/test-api.ts';

const SENSITIVE_PATTERNS = {
  'access token': /eyJ[\w-]+\./,
  'refresh token': /[\da-f-]{36}\.\d+\./,
  'push token': /PushToken\[/,
  code: /\b\d{6}\b/,
  chip: /\d{15}/,
  'signed URL': /signature=/,
  'e-mail address': /\w@\w+\.[a-z]/,
  coordinate: /(?<![\d.])\d{1,3}\.\d{2,}(?![\d.])/,
};

let entries: Record<string, unknown>[];
const logger = createLogger('trace', {
  write(line) {
    // The process's own identifiers and directory could match a pattern.
    const { pid, hostname, time, ...entry } = JSON.parse(line.replaceAll(process.cwd(), ''));
    entries.push(entry);
  },
});
const outside = await startOutsideServices();
const api = setUpTestApi({ logger, ports: createAdapters(outside) });

beforeEach(() => {
  entries = [];
  for (const proxy of Object.values(outside.proxies)) proxy.setState('up');
});
afterAll(outside.stop);

function expectSafeLogWith(expectedEntry: object) {
  const log = JSON.stringify(entries);
  const leaks = Object.entries(SENSITIVE_PATTERNS).flatMap(([label, pattern]) =>
    pattern.test(log) ? `${label}: ${pattern.exec(log)}` : [],
  );
  expect(leaks).toEqual([]);
  expect(entries).toContainEqual(expect.objectContaining(expectedEntry));
}

test('a database error that quotes a row is logged by its code', async () => {
  const user = await api.createUser();
  await sql`alter table dogs add constraint broken check (chip::integer > 0)`.execute(api.db);
  onTestFinished(async () => {
    await sql`alter table dogs drop constraint broken`.execute(api.db);
  });

  await user.put(`/dogs/${randomUUID()}`, { name: 'Tambour', sex: 'm', chip: '250269812345678' });

  expectSafeLogWith({ msg: 'request failed', err: expect.objectContaining({ code: '22003' }) });
});

test('an SMTP refusal is logged by its status', async () => {
  const user = await api.createUser();
  outside.refusedRecipients.add(user.email);

  await user.ok.post('/me/email/code');
  await api.runJobs();

  expectSafeLogWith({ job: 'send-code', err: expect.objectContaining({ responseCode: 450 }) });
});

test('the queue does not store the text of an SMTP refusal', async () => {
  const user = await api.createUser();
  outside.refusedRecipients.add(user.email);

  await user.ok.post('/me/email/code');
  await api.runJobs();

  expect(await findTablesContaining(api.db, [user.email])).toEqual([
    'public.users',
    'public.verification_codes',
  ]);
});

test('a rejected push is logged by its reason', async () => {
  const user = await api.createUser();
  outside.pushServer.ticketErrors.set(await registerDevice(user), 'InvalidCredentials');

  await requestFollow(await api.createUser(), user);
  await api.runJobs();

  expectSafeLogWith({ msg: 'push rejected', reason: 'InvalidCredentials' });
});

test('a failed weather job is logged without its coordinates', async () => {
  outside.proxies.weather.setState('down');

  await createOuting(await api.createUser(), LES_VANS);
  await api.runJobs();

  expectSafeLogWith({ msg: 'job failed', job: 'fetch-weather' });
});

test('a failed upload is logged without its signed URL', async () => {
  const user = await api.createUser();
  const { id: outingId } = await createOuting(user);
  outside.proxies.mediaStore.setState('down');

  await attemptUpload(api, user, { kind: 'photo', outingId }, await createPhoto());

  expectSafeLogWith({ route: '/api/v1/media/:id/file', status: 503 });
});

test('a file that fails during its download is logged without the message', async () => {
  const author = await createAuthor(api);
  const { url } = await author.uploadFile('certificate', PDF);
  async function* readThenFail() {
    yield getFirstHalf(PDF);
    throw new Error(`Cannot read the file of ${author.email}.`);
  }
  vi.spyOn(api.services.mediaStore, 'readFile').mockResolvedValueOnce(
    Readable.from(readThenFail()),
  );

  await expect(fetchSignedUrl(api, url)).rejects.toThrow(/terminated|fetch failed/);

  expectSafeLogWith({ msg: 'download failed', route: '/api/v1/media/:id/file' });
});

test('a PDF that fails during its download is logged by its code', async () => {
  const user = await api.createUser();
  await createOuting(user);
  await sql`alter table outings rename story to missing_story`.execute(api.db);
  onTestFinished(async () => {
    await sql`alter table outings rename missing_story to story`.execute(api.db);
  });

  await expect(user.get('/seasons/2026/book')).rejects.toThrow(/terminated|fetch failed/);

  expectSafeLogWith({ msg: 'download failed', err: expect.objectContaining({ code: '42703' }) });
});

test("a place search is logged without the user's position", async () => {
  const user = await api.createUser();

  await user.ok.get(`/places?q=vans&lat=${LES_VANS.lat}&lon=${LES_VANS.lon}`);

  expectSafeLogWith({ route: '/api/v1/places', status: 200 });
});

test('an unknown path is not logged', async () => {
  const user = await api.createUser();

  await user.get(`/${user.email}/${user.refreshToken}`);

  expectSafeLogWith({ status: 404 });
});

test('filling an account logs no secret or private field', async () => {
  const scenario = await createScenario(api);

  const log = JSON.stringify(entries);
  const markers = scenario.markers.listForbidden('signed out');
  expect(markers.filter(({ text }) => log.includes(text))).toEqual([]);
  expectSafeLogWith({ route: '/api/v1/media/:id/file', status: 200 });
});

test('signing in and refreshing log no credential', async () => {
  const { email, password } = await api.createUser();

  const { refreshToken } = await api.anonymous.ok.post('/auth/sign-in', { email, password });
  await api.anonymous.ok.post('/auth/refresh', { refreshToken });

  expect(JSON.stringify(entries)).not.toContain(password);
  expectSafeLogWith({ route: '/api/v1/auth/refresh', status: 200 });
});
