import { findReplacedReminders } from '@kennel/domain/care/replacement';
import type { CareInput } from '@kennel/domain/care/schemas';
import { beforeEach, expect, test } from 'vitest';
import { createCareEntry, listReminders, updateCareEntry } from '../support/care.ts';
import { createDog } from '../support/dogs.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let owner: TestUser;
let dogId: string;

beforeEach(async () => {
  owner = await api.createUser();
  dogId = (await createDog(owner)).id;
});

const logEarlierCare = (fields: object = {}) =>
  createCareEntry(owner, {
    dogIds: [dogId],
    doneOn: '2026-10-08',
    nextOn: '2027-01-10',
    ...fields,
  });
const logLaterCare = (fields: object = {}) =>
  createCareEntry(owner, {
    dogIds: [dogId],
    doneOn: '2027-01-08',
    nextOn: '2027-04-08',
    ...fields,
  });
const getDueDates = async () => (await listReminders(owner)).map(({ reminder }) => reminder.dueOn);

test('reminders are listed in date order, overdue ones included', async () => {
  await logEarlierCare({ type: 'deworm', nextOn: '2027-03-01' });
  await logEarlierCare({ type: 'vaccine', nextOn: '2027-01-05' });
  await logEarlierCare({ type: 'food', nextOn: '2027-02-01', dogIds: null });
  await logEarlierCare({ type: 'vet', nextOn: null });

  expect(await getDueDates()).toEqual(['2027-01-05', '2027-02-01', '2027-03-01']);
});

const createVaccineInput = (product: string | null) => ({ type: 'vaccine' as const, product });

test.each<[string, object, Partial<CareInput>, boolean]>([
  ['a later entry of the same type', {}, {}, true],
  ['an entry logged later on the same day', { doneOn: '2027-01-08' }, {}, true],
  ['a dewormer of another brand', { product: 'Milbemax' }, { product: 'Drontal' }, true],
  ['a later kennel entry', { dogIds: null }, { dogIds: null }, true],
  [
    'the same vaccine in another spelling',
    createVaccineInput('Lépto 4'),
    createVaccineInput('LEPTO4'),
    true,
  ],
  ['another vaccine', createVaccineInput('Rage'), createVaccineInput('CHPPiL'), false],
  ['a vaccine that names no product', createVaccineInput(null), createVaccineInput(null), false],
  ['a vet visit', { type: 'vet' }, { type: 'vet' }, false],
  ['an entry of another type', {}, { type: 'antiparasitic' }, false],
  ['an entry dated earlier', {}, { doneOn: '2026-09-01' }, false],
  ['a kennel entry after one for a dog', {}, { dogIds: null }, false],
])(
  'the form predicts whether %s replaces a reminder',
  async (_name, earlier, later, isReplaced) => {
    await logEarlierCare(earlier);
    const input: CareInput = { type: 'deworm', doneOn: '2027-01-08', dogIds: [dogId], ...later };
    const predicted = findReplacedReminders(await listReminders(owner), input);

    await createCareEntry(owner, input);

    expect(predicted).toHaveLength(isReplaced ? 1 : 0);
    expect(await getDueDates()).toEqual(isReplaced ? [] : ['2027-01-10']);
  },
);

test('treating one dog of a group leaves the reminder open for the others', async () => {
  const otherDog = await createDog(owner);
  await logEarlierCare({ dogIds: [dogId, otherDog.id] });

  await logLaterCare();

  expect((await listReminders(owner)).map(({ reminder }) => reminder)).toEqual([
    { dueOn: '2027-01-10', dogIds: [otherDog.id] },
    { dueOn: '2027-04-08', dogIds: [dogId] },
  ]);
});

test('marking a vet visit done closes its reminder and no other', async () => {
  const visit = await logEarlierCare({ type: 'vet' });
  await logEarlierCare({ type: 'vet', nextOn: '2027-02-01' });

  await logLaterCare({ type: 'vet', nextOn: null, repeatedEntryId: visit.id });

  expect(await getDueDates()).toEqual(['2027-02-01']);
});

test('an entry that was marked done can still be deleted', async () => {
  const earlier = await logEarlierCare();
  await logLaterCare({ repeatedEntryId: earlier.id });

  await owner.ok.delete(`/care/${earlier.id}`);

  expect(await getDueDates()).toEqual(['2027-04-08']);
});

test('deleting a replacing entry brings back the earlier reminder', async () => {
  await logEarlierCare();
  const later = await logLaterCare();

  await owner.ok.delete(`/care/${later.id}`);

  expect(await getDueDates()).toEqual(['2027-01-10']);
});

test.each([{ type: 'antiparasitic' }, { dogIds: null }, { doneOn: '2026-09-01' }])(
  'changing a replacing entry to %j brings back the earlier reminder',
  async (changes) => {
    await logEarlierCare();

    await updateCareEntry(owner, await logLaterCare(), changes);

    expect(await getDueDates()).toContain('2027-01-10');
  },
);

test('entries saved concurrently leave one reminder', async () => {
  await Promise.all(Array.from({ length: 5 }, () => logLaterCare()));

  expect(await getDueDates()).toEqual(['2027-04-08']);
});

test('postponing moves the reminder and keeps nextOn', async () => {
  const { id } = await logEarlierCare();

  await owner.ok.put(`/care/${id}/reminder`, { dueOn: '2027-01-17' });

  expect(await listReminders(owner)).toMatchObject([
    { nextOn: '2027-01-10', reminder: { dueOn: '2027-01-17' } },
  ]);
});

test('a reminder cannot be postponed to a past day', async () => {
  const { id } = await logEarlierCare();

  const { body } = await owner.put(`/care/${id}/reminder`, { dueOn: '2027-01-07' });

  expect(body.fields).toEqual({ dueOn: { code: 'date_in_past' } });
});

test('a dismissed reminder stays dismissed when its entry is edited', async () => {
  const entry = await logEarlierCare();
  await owner.ok.delete(`/care/${entry.id}/reminder`);

  await updateCareEntry(owner, entry, { nextOn: entry.nextOn, notes: 'With food' });

  expect(await getDueDates()).toEqual([]);
});

test('a new next date reopens a dismissed reminder', async () => {
  const entry = await logEarlierCare();
  await owner.ok.delete(`/care/${entry.id}/reminder`);

  await updateCareEntry(owner, entry, { nextOn: '2027-02-01' });

  expect(await getDueDates()).toEqual(['2027-02-01']);
});

test('a dog that is gone has no reminders', async () => {
  await logEarlierCare();

  await owner.ok.put(`/dogs/${dogId}`, { name: 'Tambour', sex: 'm', status: 'rehomed' });

  expect(await getDueDates()).toEqual([]);
});
