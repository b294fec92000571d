import { expect, test } from 'vitest';
import { createFemale } from '../support/breeding.ts';
import { registerDevice, runReminderJob } from '../support/notifications.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

/** Her favourable period starts on 11 March. */
async function createFemaleInHeat() {
  const owner = await api.createUser();
  await registerDevice(owner);
  const female = await createFemale(owner);
  const heatPath = await female.recordEvent('heat', '2027-03-01');

  /** Runs the job on each of `days`, and returns the payloads of all her owner's pushes. */
  async function collectAlerts(...days: string[]) {
    for (const day of days) await runReminderJob(api, `${day}T07:00:00Z`);
    return api.notifier.getPushesTo(owner.id).flatMap(({ payload }) => payload);
  }

  return { owner, female, heatPath, collectAlerts };
}

test('each of the three alerts is announced once', async () => {
  const { female, collectAlerts } = await createFemaleInHeat();
  await female.recordEvent('mating', '2027-03-13');
  await female.recordEvent('mating', '2027-03-15');
  const days = ['03-10', '03-11', '03-12', '05-03', '05-05', '08-14', '08-15'];

  expect(await collectAlerts(...days.map((day) => `2027-${day}`))).toMatchObject([
    { dogName: 'Sonate', type: 'mating', date: '2027-03-11' },
    { dogName: 'Sonate', type: 'whelping', date: '2027-05-03' },
    { dogName: 'Sonate', type: 'heat', date: '2027-08-14' },
  ]);
});

test('an alert follows a corrected date', async () => {
  const { owner, heatPath, collectAlerts } = await createFemaleInHeat();

  await owner.ok.put(heatPath, { kind: 'heat', date: '2027-03-03' });

  expect(await collectAlerts('2027-03-11', '2027-03-13')).toMatchObject([{ date: '2027-03-13' }]);
});

test('a deleted heat gives no alert', async () => {
  const { owner, heatPath, collectAlerts } = await createFemaleInHeat();

  await owner.ok.delete(heatPath);

  expect(await collectAlerts('2027-03-11')).toEqual([]);
});

test('a mating recorded on the day of an alert does not repeat it', async () => {
  const { female, collectAlerts } = await createFemaleInHeat();
  await collectAlerts('2027-03-11');

  await female.recordEvent('mating', '2027-03-11');

  expect(await collectAlerts('2027-03-11')).toHaveLength(1);
});

test('an announced alert whose date is moved away and back is not repeated', async () => {
  const { owner, heatPath, collectAlerts } = await createFemaleInHeat();
  await collectAlerts('2027-03-11');

  await owner.ok.put(heatPath, { kind: 'heat', date: '2027-03-03' });
  await owner.ok.put(heatPath, { kind: 'heat', date: '2027-03-01' });

  expect(await collectAlerts('2027-03-11', '2027-03-13')).toMatchObject([{ date: '2027-03-11' }]);
});

test('a muted female gives no alert', async () => {
  const { owner, female, collectAlerts } = await createFemaleInHeat();

  await owner.ok.patch(female.path, { isMuted: true });

  expect(await collectAlerts('2027-03-11')).toEqual([]);
});

test('unmuting restores the coming alerts', async () => {
  const { owner, female, collectAlerts } = await createFemaleInHeat();
  await owner.ok.patch(female.path, { isMuted: true });

  await owner.ok.patch(female.path, { isMuted: false });

  expect(await collectAlerts('2027-03-11')).toHaveLength(1);
});

test('muting and unmuting on the day of an alert does not repeat it', async () => {
  const { owner, female, collectAlerts } = await createFemaleInHeat();
  await collectAlerts('2027-03-11');

  await owner.ok.patch(female.path, { isMuted: true });
  await owner.ok.patch(female.path, { isMuted: false });

  expect(await collectAlerts('2027-03-11')).toHaveLength(1);
});

test.each(['rehomed', 'dead'])('a %s female gives no alert', async (status) => {
  const { owner, female, collectAlerts } = await createFemaleInHeat();

  await owner.ok.put(`/dogs/${female.id}`, { name: 'Sonate', sex: 'f', status });

  expect(await collectAlerts('2027-03-11')).toEqual([]);
});
