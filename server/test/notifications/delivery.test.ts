import { beforeEach, describe, expect, test } from 'vitest';
import { createCareEntry } from '../support/care.ts';
import { confirmEmail, registerDevice, runReminderJob } from '../support/notifications.ts';
import { type TestUser } from '../support/test-api.ts';
import {
  setUpOwnerWithDevice,
  TODAY,
  TOMORROW,
  TOMORROW_AT_0755,
  TOMORROW_AT_0800,
} from './reminder-fixture.ts';

const { api, owner, getPushes } = setUpOwnerWithDevice();

describe('devices', () => {
  async function getReachedTokens(user: TestUser) {
    await createCareEntry(user, { nextOn: TODAY });
    await runReminderJob(api);
    return api.notifier.getPushesTo(user.id).map((push) => push.pushToken);
  }

  test('a token belongs to the last user who registered it', async () => {
    const nextUser = await api.createUser();
    await registerDevice(nextUser, owner.pushToken);

    expect(await getReachedTokens(nextUser)).toEqual([owner.pushToken]);
  });

  test('a new token replaces the earlier one of its session', async () => {
    const newToken = await registerDevice(owner);

    expect(await getReachedTokens(owner)).toEqual([newToken]);
  });

  test('opening the app between 07:55 and 08:00 keeps the queued push', async () => {
    await createCareEntry(owner, { nextOn: TOMORROW });
    await runReminderJob(api, TOMORROW_AT_0755);
    await registerDevice(owner, owner.pushToken);

    await runReminderJob(api, TOMORROW_AT_0800);

    expect(getPushes()).toHaveLength(1);
  });

  test('each phone of a user gets the push', async () => {
    const { email, password } = owner;
    const { accessToken } = await api.anonymous.ok.post('/auth/sign-in', { email, password });
    const secondToken = await registerDevice(api.createClient(accessToken));

    expect((await getReachedTokens(owner)).sort()).toEqual([owner.pushToken, secondToken].sort());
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
