import { describe, expect, test } from 'vitest';
import { announceRemindersJob } from '../../src/features/notifications/announce-reminders.ts';
import { createCareEntry, updateCareEntry } from '../support/care.ts';
import { createDog } from '../support/dogs.ts';
import { waitForLockWaiters } from '../support/lock-waiters.ts';
import { listInbox, registerDevice, runReminderJob } from '../support/notifications.ts';
import {
  setUpOwnerWithDevice,
  TODAY,
  TOMORROW,
  TOMORROW_AT_0755,
  TOMORROW_AT_0800,
} from './reminder-fixture.ts';

const { api, owner, getPushes } = setUpOwnerWithDevice();

test('a care entry due today yields one push', async () => {
  const dog = await createDog(owner, { name: 'Ulysse' });
  await createCareEntry(owner, {
    type: 'vaccine',
    product: 'CHPPiL',
    dogIds: [dog.id],
    nextOn: TODAY,
  });

  await runReminderJob(api);
  await runReminderJob(api);

  expect(getPushes()).toMatchObject([
    {
      pushToken: owner.pushToken,
      event: 'care-reminder',
      payload: [{ dogNames: ['Ulysse'], type: 'vaccine', date: TODAY }],
      title: 'Care due',
      body: 'Vaccine (CHPPiL): Ulysse',
      path: '/care',
    },
  ]);
});

test.each([
  ['Europe/Paris', '2027-03-27', '2027-03-27T07:00Z'],
  ['Europe/Paris', '2027-03-28', '2027-03-28T06:00Z'],
  ['Europe/Paris', '2027-10-31', '2027-10-31T07:00Z'],
  ['Asia/Kathmandu', '2027-03-28', '2027-03-28T02:15Z'],
  ['Pacific/Kiritimati', '2027-03-28', '2027-03-27T18:00Z'],
  ['Pacific/Pago_Pago', '2027-03-28', '2027-03-28T19:00Z'],
])('in %s, a reminder due on %s is sent at %s', async (timeZone, nextOn, sendTime) => {
  await owner.ok.patch('/me', { timeZone });
  await createCareEntry(owner, { nextOn });
  api.clock.setTime(sendTime);
  api.clock.advanceMinutes(-5);
  await runReminderJob(api);

  api.clock.advanceMinutes(4);
  await api.runJobs();
  expect(getPushes()).toHaveLength(0);

  api.clock.advanceMinutes(1);
  await api.runJobs();
  expect(getPushes()).toHaveLength(1);
});

test('after downtime from 07:50 to 09:10, one push is sent at 09:10', async () => {
  await createCareEntry(owner, { nextOn: TOMORROW });
  await runReminderJob(api, '2027-01-09T06:50Z');
  expect(getPushes()).toHaveLength(0);

  await runReminderJob(api, '2027-01-09T08:10Z');

  expect(getPushes()).toHaveLength(1);
});

test('a reminder missed during days of downtime is caught up', async () => {
  await createCareEntry(owner, { nextOn: TOMORROW });

  await runReminderJob(api, '2027-01-12T10:00Z');

  expect(getPushes()).toHaveLength(1);
});

test('two workers and a change of time zone at noon yield one push', async () => {
  await createCareEntry(owner, { type: 'food', nextOn: TOMORROW });
  await createCareEntry(owner, { type: 'disinfection', nextOn: TOMORROW });

  // At noon in Paris it is 07:00 in Martinique, so the user sees 07:55 twice that day.
  api.clock.setTime('2027-01-08T23:55Z');
  for (let parisHour = 0; parisHour < 24; parisHour++) {
    if (parisHour === 12) await owner.ok.patch('/me', { timeZone: 'America/Martinique' });
    await Promise.all([1, 2].map(() => announceRemindersJob.run(api.services, {})));
    api.clock.advanceMinutes(60);
  }
  await api.runJobs();

  expect(getPushes()).toHaveLength(1);
});

test('two runs that overlap queue a reminder once', async () => {
  await createCareEntry(owner, { nextOn: TODAY });
  // The row lock holds both runs until each has read the reminder as pending.
  const barrier = await api.db.startTransaction().execute();
  await barrier.selectFrom('reminders').select('id').forUpdate().execute();
  const runs = [1, 2].map(() => announceRemindersJob.run(api.services, {}));
  await waitForLockWaiters(api, 2);

  await barrier.commit().execute();
  await Promise.all(runs);

  const notifications = api.db.selectFrom('notifications').where('userId', '=', owner.id);
  expect(await notifications.select('id').execute()).toHaveLength(1);
});

test('worming 70 hounds yields one push', async () => {
  const dogs = await Promise.all(Array.from({ length: 70 }, () => createDog(owner)));
  await createCareEntry(owner, { dogIds: dogs.map(({ id }) => id), nextOn: TOMORROW });

  await runReminderJob(api, TOMORROW_AT_0800);

  expect(getPushes()).toMatchObject([{ body: 'Dewormer: 70 dogs' }]);
});

test('everything due on one morning shares a push, in the language of the account', async () => {
  await owner.ok.patch('/me', { language: 'fr' });
  for (const type of ['food', 'disinfection', 'antiparasitic', 'vet', 'vet', 'vet']) {
    await createCareEntry(owner, { type, nextOn: TOMORROW });
  }

  await runReminderJob(api, TOMORROW_AT_0800);

  expect(getPushes().map(({ body }) => body.split('\n'))).toEqual([
    [
      'Alimentation\u00a0: chenil',
      'Désinfection\u00a0: chenil',
      'Antiparasitaire\u00a0: chenil',
      'Visite vétérinaire\u00a0: chenil',
      'et 2 de plus',
    ],
  ]);
});

test('an item entered at noon for today gets its own push', async () => {
  await createCareEntry(owner, { type: 'food', nextOn: TOMORROW });
  await runReminderJob(api, TOMORROW_AT_0800);
  api.clock.setTime('2027-01-09T11:00Z');
  await createCareEntry(owner, { type: 'disinfection', nextOn: TOMORROW });

  await runReminderJob(api);

  expect(getPushes()).toMatchObject([{ body: 'Food: kennel' }, { body: 'Disinfection: kennel' }]);
});

test('editing an announced entry sends no second push', async () => {
  const entry = await createCareEntry(owner, { nextOn: TODAY });
  await runReminderJob(api);

  await updateCareEntry(owner, entry, { notes: 'With food' });
  await runReminderJob(api);

  expect(getPushes()).toHaveLength(1);
});

test('a postponed reminder is announced again on its new day', async () => {
  const { id } = await createCareEntry(owner, { nextOn: TODAY });
  await runReminderJob(api);

  await owner.ok.put(`/care/${id}/reminder`, { dueOn: TOMORROW });
  await runReminderJob(api, TOMORROW_AT_0800);

  expect(getPushes()).toMatchObject([
    { payload: [{ date: TODAY }] },
    { payload: [{ date: TOMORROW }] },
  ]);
});

test('an announced reminder that is postponed and moved back returns to the inbox only', async () => {
  const { id } = await createCareEntry(owner, { nextOn: TODAY });
  await runReminderJob(api);
  await owner.ok.put(`/care/${id}/reminder`, { dueOn: TOMORROW });
  expect(await listInbox(owner)).toEqual([]);

  await owner.ok.put(`/care/${id}/reminder`, { dueOn: TODAY });
  await runReminderJob(api);

  expect(getPushes()).toHaveLength(1);
  expect(await listInbox(owner)).toHaveLength(1);
});

test('a reminder that was replaced and brought back is announced', async () => {
  await createCareEntry(owner, { nextOn: TOMORROW });
  const later = await createCareEntry(owner, { doneOn: TODAY });
  await owner.ok.delete(`/care/${later.id}`);

  await runReminderJob(api, TOMORROW_AT_0800);

  expect(getPushes()).toHaveLength(1);
});

test('the inbox shows a reminder from 08:00', async () => {
  await createCareEntry(owner, { nextOn: TOMORROW });
  await runReminderJob(api, TOMORROW_AT_0755);
  expect(await listInbox(owner)).toEqual([]);

  api.clock.setTime(TOMORROW_AT_0800);

  expect(await listInbox(owner)).toMatchObject([{ event: 'care-reminder', path: '/care' }]);
});

describe('no push is sent for', () => {
  async function getMorningPushes() {
    await runReminderJob(api, TOMORROW_AT_0800);
    return getPushes();
  }

  test('an item already overdue when entered', async () => {
    await createCareEntry(owner, { nextOn: '2027-01-07' });

    expect(await getMorningPushes()).toEqual([]);
  });

  test('a dismissed reminder', async () => {
    const { id } = await createCareEntry(owner, { nextOn: TOMORROW });
    await owner.ok.delete(`/care/${id}/reminder`);

    expect(await getMorningPushes()).toEqual([]);
  });

  test('a replaced reminder', async () => {
    await createCareEntry(owner, { nextOn: TOMORROW });
    await createCareEntry(owner, { doneOn: TODAY });

    expect(await getMorningPushes()).toEqual([]);
  });

  test('care done between 07:55 and 08:00', async () => {
    await createCareEntry(owner, { nextOn: TOMORROW });
    await runReminderJob(api, TOMORROW_AT_0755);
    await createCareEntry(owner, { doneOn: TOMORROW });

    expect(await getMorningPushes()).toEqual([]);
  });

  test('a dog that died', async () => {
    const dog = await createDog(owner);
    await createCareEntry(owner, { dogIds: [dog.id], nextOn: TOMORROW });
    await owner.ok.put(`/dogs/${dog.id}`, { ...dog, status: 'dead' });

    expect(await getMorningPushes()).toEqual([]);
  });

  test('a user who signed out of the phone', async () => {
    await createCareEntry(owner, { nextOn: TOMORROW });
    await api.anonymous.ok.post('/auth/sign-out', { refreshToken: owner.refreshToken });

    expect(await getMorningPushes()).toEqual([]);
  });

  test('a queued reminder once another user has signed in on the phone', async () => {
    await createCareEntry(owner, { nextOn: TOMORROW });
    await runReminderJob(api, TOMORROW_AT_0755);
    await registerDevice(await api.createUser(), owner.pushToken);

    expect(await getMorningPushes()).toEqual([]);
  });
});
