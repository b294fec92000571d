import { afterAll, beforeEach, expect, test } from 'vitest';
import { createExpoNotifier } from '../../adapters/expo-notifier.ts';
import { createLogger } from '../../src/logger.ts';
import type { Push } from '../../src/ports.ts';
import { createCareEntry } from '../support/care.ts';
import { startExpoPushServer } from '../support/expo-push-server.ts';
import {
  confirmEmail,
  listInbox,
  registerDevice,
  runReminderJob,
} from '../support/notifications.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const expo = await startExpoPushServer();
const { origin } = expo;

const PUSH: Push = {
  event: 'care-reminder',
  payload: [],
  notificationId: 'notification',
  userId: 'user',
  pushToken: 'ExponentPushToken[phone]',
  title: 'Care due',
  body: 'Food: kennel',
  path: '/care',
};

const logLines: string[] = [];
const api = setUpTestApi({
  ports: { notifier: createExpoNotifier({ origin, accessToken: 'access-token' }) },
  logger: createLogger('error', { write: (line) => logLines.push(line) }),
});
let owner: TestUser;
let pushToken: string;

beforeEach(async () => {
  expo.resetState();
  await api.db.deleteFrom('users').execute();
  owner = await api.createUser();
  pushToken = await registerDevice(owner);
  await createCareEntry(owner, { type: 'food', nextOn: '2027-01-08' });
});

afterAll(expo.stop);

const getAcceptedTokens = () => expo.acceptedMessages.map(({ to }) => to);
const listDevices = () => api.db.selectFrom('devices').selectAll().execute();

async function addDevices(pushTokens: string[]) {
  const device = await api.db
    .selectFrom('devices')
    .select(['sessionId', 'userId'])
    .executeTakeFirstOrThrow();
  const devices = pushTokens.map((token) => ({ ...device, pushToken: token }));
  await api.db.insertInto('devices').values(devices).execute();
}

async function runJobsAfter(minutes: number) {
  api.clock.advanceMinutes(minutes);
  await api.runJobs();
}

test('a push carries its text and the screen to open', async () => {
  await runReminderJob(api);

  const [notification] = await listInbox(owner);
  expect(expo.acceptedMessages).toMatchObject([
    {
      to: pushToken,
      title: 'Care due',
      body: 'Food: kennel',
      data: { notificationId: notification?.id, event: 'care-reminder', path: '/care' },
    },
  ]);
});

test('a request carries the access token', async () => {
  await runReminderJob(api);

  expect(expo.authorization).toBe('Bearer access-token');
});

test('pushes are sent in batches of 100', async () => {
  await addDevices(Array.from({ length: 229 }, (_, index) => `ExponentPushToken[${index}]`));

  await runReminderJob(api);

  expect(expo.batchSizes.sort((first, second) => second - first)).toEqual([100, 100, 30]);
});

test('a 503 is retried', async () => {
  expo.faults.push('unavailable');
  await runReminderJob(api);
  expect(getAcceptedTokens()).toEqual([]);

  await runJobsAfter(1);

  expect(getAcceptedTokens()).toEqual([pushToken]);
});

test('a request that hangs times out', async () => {
  expo.faults.push('hang');

  await expect(
    createExpoNotifier({ origin, timeoutMs: 100 }).sendPushes([PUSH]),
  ).rejects.toMatchObject({
    cause: { code: expect.stringMatching(/_TIMEOUT$/) },
  });
});

test('a long text is cut to the size that Expo accepts', async () => {
  const outcomes = await createExpoNotifier({ origin }).sendPushes([
    { ...PUSH, body: '🐕'.repeat(2000) },
  ]);

  expect(outcomes).toMatchObject([{ status: 'pending' }]);
});

test('only the push whose ticket says MessageRateExceeded is sent again', async () => {
  await addDevices(['ExponentPushToken[busy]']);
  expo.ticketErrors.set('ExponentPushToken[busy]', 'MessageRateExceeded');
  await runReminderJob(api);
  expect(getAcceptedTokens()).toEqual([pushToken]);

  await runJobsAfter(1);

  expect(getAcceptedTokens()).toEqual([pushToken, 'ExponentPushToken[busy]']);
});

test('a push whose receipt says MessageRateExceeded is sent again', async () => {
  expo.receiptErrors.set(pushToken, 'MessageRateExceeded');
  await runReminderJob(api);

  await runJobsAfter(15);
  await runJobsAfter(2);

  expect(getAcceptedTokens()).toEqual([pushToken, pushToken]);
});

test('a token whose ticket says DeviceNotRegistered is dropped', async () => {
  await addDevices(['ExponentPushToken[dead]']);
  expo.ticketErrors.set('ExponentPushToken[dead]', 'DeviceNotRegistered');

  await runReminderJob(api);

  expect(await listDevices()).toMatchObject([{ pushToken }]);
});

test('a token whose late receipt says DeviceNotRegistered is dropped', async () => {
  expo.receiptErrors.set(pushToken, 'NotReady');
  await runReminderJob(api);
  await runJobsAfter(15);
  expect(await listDevices()).toHaveLength(1);

  expo.receiptErrors.set(pushToken, 'DeviceNotRegistered');
  await runJobsAfter(15);

  expect(await listDevices()).toEqual([]);
});

test('a reminder whose only token is unregistered goes by mail', async () => {
  await confirmEmail(api, owner);
  expo.ticketErrors.set(pushToken, 'DeviceNotRegistered');

  await runReminderJob(api);

  expect(api.mailer.getMailsTo(owner.email)).toMatchObject([{ subject: 'Care due' }]);
});

test('an error for the operator is logged without the token', async () => {
  expo.receiptErrors.set(pushToken, 'InvalidCredentials');
  await runReminderJob(api);

  await runJobsAfter(15);

  expect(logLines.join()).toContain('InvalidCredentials');
  expect(logLines.join()).not.toContain(pushToken);
});

test('a token of another Expo project does not fail or repeat the other pushes', async () => {
  await addDevices(['ExponentPushToken[foreign]']);
  expo.foreignTokens.add('ExponentPushToken[foreign]');

  await runReminderJob(api);
  await runJobsAfter(1);

  expect(getAcceptedTokens()).toEqual([pushToken]);
});
