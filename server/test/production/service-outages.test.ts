import { randomUUID } from 'node:crypto';
import { getToday } from '@kennel/domain/calendar';
import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { systemClock } from '../../adapters/system-clock.ts';
import { fetchWeatherJob } from '../../src/features/outings/jobs.ts';
import { enqueueJob } from '../../src/jobs/job.ts';
import { createPhoto } from '../support/media-files.ts';
import { reserveMedia, sendFile, uploadMedia } from '../support/media.ts';
import { registerDevice } from '../support/notifications.ts';
import { createOuting, LES_VANS } from '../support/outings.ts';
import { createAdapters, startOutsideServices } from '../support/outside-services.ts';
import { retryFailedJobs } from '../support/retry-jobs.ts';
import { requestFollow } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const JOB_TIMEOUT_SECONDS = 300;
const POOL_SIZE = 10;

const outside = await startOutsideServices();
const { proxies, mailsByRecipient, pushServer, storedFiles } = outside;
const api = setUpTestApi({
  poolSize: POOL_SIZE,
  ports: { ...createAdapters(outside), clock: systemClock },
});
const photo = await createPhoto();
let user: TestUser;
let stopWorker: () => Promise<void>;

beforeAll(async () => {
  user = await api.createUser();
  stopWorker = api.startWorker(JOB_TIMEOUT_SECONDS);
});
afterEach(() => {
  for (const proxy of Object.values(proxies)) proxy.setState('up');
});
afterAll(async () => {
  await stopWorker();
  outside.stop();
});

function saveOuting() {
  return createOuting(user, { ...LES_VANS, date: getToday(new Date(), 'UTC') });
}

async function signUp() {
  const email = `${randomUUID()}@example.org`;
  await api.anonymous.ok.post('/auth/sign-up', { email, password: randomUUID() });
  return email;
}

async function triggerPush() {
  const recipient = await api.createUser();
  const pushToken = await registerDevice(recipient);
  await requestFollow(user, recipient);
  return pushToken;
}

async function reservePhoto() {
  return reserveMedia(user, { kind: 'photo', outingId: (await saveOuting()).id }, photo.length);
}

function expectAfterRetries(getActual: () => unknown) {
  return expect.poll(async () => {
    await retryFailedJobs(api.db);
    return getActual();
  });
}

describe.each(['down', 'hanging'] as const)('with a service %s', (state) => {
  test('an outing saves, and gets its weather when the weather service returns', async () => {
    proxies.weather.setState(state);
    const { id, status } = await saveOuting();
    await expect.poll(proxies.weather.hasBlockedTraffic).toBe(true);

    proxies.weather.setState('up');

    expect(status).toBe('weatherPending');
    await expectAfterRetries(() => user.ok.get(`/outings/${id}`)).toMatchObject({
      status: 'saved',
      weather: { tempC: 4 },
    });
  });

  test('a sign-up succeeds, and its code is sent when the mail server returns', async () => {
    proxies.mail.setState(state);
    const email = await signUp();
    await expect.poll(proxies.mail.hasBlockedTraffic).toBe(true);

    proxies.mail.setState('up');

    await expectAfterRetries(() => mailsByRecipient.has(email)).toBe(true);
  });

  test('a push is sent when the push service returns', async () => {
    proxies.push.setState(state);
    const pushToken = await triggerPush();
    await expect.poll(proxies.push.hasBlockedTraffic).toBe(true);

    proxies.push.setState('up');

    await expectAfterRetries(() => pushServer.acceptedMessages.map(({ to }) => to)).toContain(
      pushToken,
    );
  });

  test("a deleted outing's files are removed when the media store returns", async () => {
    const { id: outingId } = await saveOuting();
    await uploadMedia(api, user, { kind: 'photo', outingId }, photo);
    const listKeys = () => [...storedFiles.keys()].filter((key) => key.includes(outingId));
    proxies.mediaStore.setState(state);
    await user.ok.delete(`/outings/${outingId}`);
    await expect.poll(proxies.mediaStore.hasBlockedTraffic).toBe(true);
    expect(listKeys()).toHaveLength(2);

    proxies.mediaStore.setState('up');

    await expectAfterRetries(listKeys).toEqual([]);
  });

  test('an outing saves while every service fails, with more uploads than connections', async () => {
    for (const proxy of Object.values(proxies)) proxy.setState(state);
    const saveFile = vi.spyOn(api.services.mediaStore, 'saveFile').mockClear();
    const reservations = await Promise.all(range(POOL_SIZE + 1).map(reservePhoto));
    const uploads = reservations.map(({ uploadUrl }) => sendFile(api, uploadUrl, photo));
    await Promise.all([signUp(), triggerPush()]);
    await expect.poll(() => saveFile.mock.calls).toHaveLength(uploads.length);
    for (const proxy of Object.values(proxies)) {
      await expect.poll(proxy.hasBlockedTraffic).toBe(true);
    }

    expect(await saveOuting()).toMatchObject(LES_VANS);

    proxies.mediaStore.setState('up');
    await Promise.all(uploads);
  });
});

test('an upload gets 503 while the media store is down, and succeeds when sent again', async () => {
  const { uploadUrl } = await reservePhoto();
  proxies.mediaStore.setState('down');
  const firstResponse = await sendFile(api, uploadUrl, photo);

  proxies.mediaStore.setState('up');

  expect(firstResponse).toMatchObject({ status: 503, error: { code: 'service_unavailable' } });
  expect(await sendFile(api, uploadUrl, photo)).toMatchObject({ status: 204 });
});

test('an upload completes when a hanging media store returns', async () => {
  const { uploadUrl } = await reservePhoto();
  proxies.mediaStore.setState('hanging');
  const upload = sendFile(api, uploadUrl, photo);
  await expect.poll(proxies.mediaStore.hasBlockedTraffic).toBe(true);

  proxies.mediaStore.setState('up');

  expect(await upload).toMatchObject({ status: 204 });
});

test('a sign-up code is sent ahead of 500 hanging weather jobs', async () => {
  proxies.weather.setState('hanging');
  const { id: outingId } = await saveOuting();
  await Promise.all(range(500).map(() => enqueueJob(api.db, fetchWeatherJob, { outingId })));
  await expect.poll(proxies.weather.hasBlockedTraffic).toBe(true);

  const email = await signUp();

  await expect.poll(() => mailsByRecipient.has(email)).toBe(true);
});
