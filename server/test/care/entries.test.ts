import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCareEntry, listReminders, updateCareEntry } from '../support/care.ts';
import { createDog } from '../support/dogs.ts';
import { shareWithNewTeam } from '../support/teams.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let owner: TestUser;
let dogId: string;

beforeEach(async () => {
  owner = await api.createUser();
  dogId = (await createDog(owner)).id;
});

const getIds = (items: { id: string }[]) => items.map(({ id }) => id);

test('dogId logs care for that one dog', async () => {
  const body = { type: 'vet', doneOn: '2027-01-08', dogId };

  expect(await owner.ok.put(`/care/${randomUUID()}`, body)).toMatchObject({ dogIds: [dogId] });
});

test('an entry keeps what was entered', async () => {
  const fields = {
    type: 'vaccine',
    doneOn: '2027-01-08',
    nextOn: '2028-01-08',
    dogIds: [dogId],
    product: 'CHPPiL',
    batch: '0042A',
    cost: 64.35,
    notes: 'Left shoulder',
  };
  const { id } = await createCareEntry(owner, fields);

  expect(await owner.ok.get(`/care/${id}`)).toMatchObject(fields);
});

test('an update keeps the fields left out and clears the null ones', async () => {
  const entry = await createCareEntry(owner, { dogIds: [dogId], product: 'Milbemax', cost: 12 });

  const updated = await updateCareEntry(owner, entry, { cost: null });

  expect(updated).toEqual({ ...entry, cost: null });
});

test('sending an entry twice logs it once', async () => {
  const entry = await createCareEntry(owner, { dogIds: [dogId] });
  await owner.ok.put(`/care/${entry.id}`, entry);

  expect((await owner.ok.get(`/dogs/${dogId}/care`)).items).toEqual([entry]);
});

test('the kennel log holds only the entries with no dog', async () => {
  await createCareEntry(owner, { dogIds: [dogId] });
  await createCareEntry(owner, { type: 'food', quantityKg: 12.5 });

  expect((await owner.ok.get('/kennel/care')).items).toMatchObject([
    { type: 'food', quantityKg: 12.5, dogIds: null },
  ]);
});

test.each(['/kennel/care', '/care-reminders'])(
  '%s pages with no repeat and no gap',
  async (path) => {
    const entries = await Promise.all(
      Array.from({ length: 51 }, () =>
        createCareEntry(owner, { type: 'vet', nextOn: '2027-02-01' }),
      ),
    );

    const firstPage = await owner.ok.get(path);
    const lastPage = await owner.ok.get(`${path}?cursor=${firstPage.next}`);

    expect(getIds([...firstPage.items, ...lastPage.items]).sort()).toEqual(getIds(entries).sort());
  },
);

test.each([
  ['doneOn', '2027-01-09', 'date_in_future'],
  ['nextOn', '2027-01-07', 'reminder_before_care'],
  ['dogIds', [], 'required'],
  ['cost', -1, 'too_small'],
  ['type', 'grooming', 'invalid'],
])('%s = %j is refused as %s', async (field, value, code) => {
  const body = { type: 'deworm', doneOn: '2027-01-08', [field]: value };

  expect(await owner.put(`/care/${randomUUID()}`, body)).toMatchObject({
    status: 400,
    body: { fields: { [field]: { code } } },
  });
});

test('the suggestions give the last use of each product', async () => {
  await createCareEntry(owner, { product: 'Milbemax', doneOn: '2026-04-01' });
  await createCareEntry(owner, { product: 'Drontal', doneOn: '2026-07-01' });
  await createCareEntry(owner, { product: 'Milbemax', doneOn: '2026-10-01', nextOn: '2027-02-01' });

  expect((await owner.ok.get('/care-suggestions')).items).toEqual([
    { type: 'deworm', product: 'Milbemax', doneOn: '2026-10-01', nextOn: '2027-02-01' },
    { type: 'deworm', product: 'Drontal', doneOn: '2026-07-01', nextOn: null },
  ]);
});

describe('deleting a dog', () => {
  test('erases the entries that were for it alone', async () => {
    const { id } = await createCareEntry(owner, { dogIds: [dogId] });

    await owner.ok.delete(`/dogs/${dogId}`);

    expect((await owner.get(`/care/${id}`)).status).toBe(404);
  });

  test('keeps a joint entry for the other dogs', async () => {
    const otherDog = await createDog(owner);
    const { id } = await createCareEntry(owner, { dogIds: [dogId, otherDog.id] });

    await owner.ok.delete(`/dogs/${dogId}`);

    expect((await owner.ok.get(`/care/${id}`)).dogIds).toEqual([otherDog.id]);
  });
});

describe('a vet visit', () => {
  const logVisit = (restingUntil = '2027-01-20') =>
    createCareEntry(owner, { type: 'vet', dogIds: [dogId], restingUntil });
  const getDog = () => owner.ok.get(`/dogs/${dogId}`);
  const setStatus = (fields: object) =>
    owner.ok.put(`/dogs/${dogId}`, { name: 'Tambour', sex: 'm', ...fields });

  test('rests the dog until the given day', async () => {
    await logVisit();

    expect(await getDog()).toMatchObject({ status: 'resting', restingUntil: '2027-01-20' });
  });

  test('shortens its own rest when edited', async () => {
    await updateCareEntry(owner, await logVisit(), { restingUntil: '2027-01-12' });

    expect((await getDog()).restingUntil).toBe('2027-01-12');
  });

  test('ends its rest when deleted', async () => {
    await owner.ok.delete(`/care/${(await logVisit()).id}`);

    expect((await getDog()).status).toBe('hunting');
  });

  test("leaves another visit's rest in force when deleted", async () => {
    await logVisit('2027-01-20');

    await owner.ok.delete(`/care/${(await logVisit('2027-01-30')).id}`);

    expect(await getDog()).toMatchObject({ status: 'resting', restingUntil: '2027-01-20' });
  });

  test('extends its own rest when edited', async () => {
    await updateCareEntry(owner, await logVisit(), { restingUntil: '2027-01-25' });

    expect(await getDog()).toMatchObject({ status: 'resting', restingUntil: '2027-01-25' });
  });

  test('does not restore a longer rest that the owner ended, when shortened', async () => {
    await logVisit('2027-01-30');
    await setStatus({ status: 'hunting' });

    await updateCareEntry(owner, await logVisit('2027-01-15'), { restingUntil: '2027-01-12' });

    expect((await getDog()).restingUntil).toBe('2027-01-12');
  });

  test('does not rest the dog again when its notes are edited', async () => {
    const visit = await logVisit();
    await setStatus({ status: 'hunting' });

    await updateCareEntry(owner, visit, { notes: 'Healed early' });

    expect((await getDog()).status).toBe('hunting');
  });

  test.each([
    { status: 'resting', restingUntil: '2027-03-01' },
    { status: 'retired', restingUntil: null },
  ])('leaves a dog that is $status until $restingUntil as it is', async (fields) => {
    await setStatus(fields);

    await logVisit();

    expect(await getDog()).toMatchObject(fields);
  });
});

describe('a teammate with whom the dog is shared', () => {
  const body = { type: 'deworm', doneOn: '2027-01-08' };
  let teammate: TestUser;
  let entryId: string;

  beforeEach(async () => {
    teammate = await api.createUser();
    await shareWithNewTeam(owner, dogId, teammate);
    entryId = (await createCareEntry(owner, { dogIds: [dogId], nextOn: '2027-02-01' })).id;
  });

  test('gets 404 on every route and changes nothing', async () => {
    const remindersBefore = await listReminders(owner);

    const responses = [
      await teammate.get(`/care/${entryId}`),
      await teammate.put(`/care/${entryId}`, body),
      await teammate.delete(`/care/${entryId}`),
      await teammate.put(`/care/${entryId}/reminder`, { dueOn: '2027-03-01' }),
      await teammate.delete(`/care/${entryId}/reminder`),
      await teammate.get(`/dogs/${dogId}/care`),
      await teammate.put(`/care/${randomUUID()}`, { ...body, dogIds: [dogId] }),
      await teammate.put(`/care/${randomUUID()}`, { ...body, repeatedEntryId: entryId }),
    ];

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(404));
    expect(await listReminders(owner)).toEqual(remindersBefore);
  });

  test.each(['/care-reminders', '/care-suggestions', '/kennel/care'])(
    'finds nothing of the owner in %s',
    async (path) => {
      await createCareEntry(owner);

      expect((await teammate.ok.get(path)).items).toEqual([]);
    },
  );
});
