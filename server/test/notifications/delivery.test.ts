import { beforeEach, describe, expect, test } from 'vitest';
import { createCareEntry } from '../support/care.ts';
import { confirmEmail, registerDevice, runReminderJob } from '../support/notifications.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';
const TOMORROW_AT_0755 = '2027-01-09T06:55:00Z';
const TOMORROW_AT_0800 = '2027-01-09T07:00:00Z';

const api = setUpTestApi();
let owner: TestUser;
let pushToken: string;

beforeEach(async () => {
  owner = await api.createUser();
  pushToken = await registerDevice(owner);
});

const getPushes = () => api.notifier.getPushesTo(owner.id);

describe('devices', () => {
  async function getReachedTokens(user: TestUser) {
    await createCareEntry(user, { nextOn: TODAY });
    await runReminderJob(api);
    return api.notifier.getPushesTo(user.id).map((push) => push.pushToken);
  }

  test('a token belongs to the last user who registered it', async () => {
    const nextUser = await api.createUser();
    await registerDevice(nextUser, pushToken);

    expect(await getReachedTokens(nextUser)).toEqual([pushToken]);
  });

  test('a new token replaces the earlier one of its session', async () => {
    const newToken = await registerDevice(owner);

    expect(await getReachedTokens(owner)).toEqual([newToken]);
  });

  test('opening the app between 07:55 and 08:00 keeps the queued push', async () => {
    await createCareEntry(owner, { nextOn: TOMORROW });
    await runReminderJob(api, TOMORROW_AT_0755);
    await registerDevice(owner, pushToken);

    await runReminderJob(api, TOMORROW_AT_0800);

    expect(getPushes()).toHaveLength(1);
  });

  test('each phone of a user gets the push', async () => {
    const { email, password } = owner;
    const { accessToken } = await api.anonymous.ok.post('/auth/sign-in', { email, password });
    const secondToken = await registerDevice(api.createClient(accessToken));

    expect((await getReachedTokens(owner)).sort()).toEqual([pushToken, secondToken].sort());
  });

  test('a malformed token is refused', async () => {
    expect((await owner.put('/me/device', { pushToken: 'abc' })).status).toBe(400);
  });
});

describe('mail', () => {
  beforeEach(async () => {
    await createCareEntry(owner, { type: 'food', nextOn: TOMORROW });
  });

  async function getMorningMails() {
    await runReminderJob(api, TOMORROW_AT_0800);
    return api.mailer.getMailsTo(owner.email);
  }

  test('goes to the confirmed address of a user with no device', async () => {
    await confirmEmail(api, owner);
    await owner.ok.delete('/me/device');

    expect(await getMorningMails()).toMatchObject([
      { subject: 'Care due', text: expect.stringContaining('Food: kennel') },
    ]);
  });

  test('does not go to an unconfirmed address', async () => {
    await owner.ok.delete('/me/device');

    expect(await getMorningMails()).toEqual([]);
  });

  test('does not go to a user with a device', async () => {
    await confirmEmail(api, owner);

    expect(await getMorningMails()).toEqual([]);
  });

  test('replaces a push whose device was removed while it was queued', async () => {
    await confirmEmail(api, owner);
    await runReminderJob(api, TOMORROW_AT_0755);
    await owner.ok.delete('/me/device');

    expect(await getMorningMails()).toHaveLength(1);
  });
});
