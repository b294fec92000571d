import { getSeriesKey } from '@kennel/domain/care/replacement';
import type { CareEntryView } from '@kennel/domain/care/views';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCareEntry, listReminders, updateCareEntry } from '../support/care.ts';
import { createDog } from '../support/dogs.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();

type LoggedEntry = CareEntryView & { repeatedEntryId?: string };

const changeArbitrary = fc.record({
  action: fc.constantFrom('create', 'repeat', 'repeat', 'update', 'delete'),
  entryIndex: fc.nat(10),
  dogIndexes: fc.constantFrom([0], [1], [0, 1], null),
  fields: fc.record({
    type: fc.constantFrom('vaccine', 'vaccine', 'deworm'),
    product: fc.constantFrom('Rage', 'CHPPiL', null),
    doneOn: fc.constantFrom('2026-10-01', '2026-11-01', '2026-12-01'),
    nextOn: fc.constant('2027-03-01'),
  }),
});

async function applyChange(owner: TestUser, packIds: string[], entries: LoggedEntry[], change) {
  const dogIds = change.dogIndexes?.map((index: number) => packIds[index]) ?? null;
  const fields = { ...change.fields, dogIds };
  const index = change.entryIndex % entries.length;
  const entry = entries[index];
  if (!entry || change.action === 'create') {
    return [...entries, await createCareEntry(owner, fields)];
  }
  if (change.action === 'repeat') {
    const repetition = await createCareEntry(owner, { ...fields, repeatedEntryId: entry.id });
    return [...entries, { ...repetition, repeatedEntryId: entry.id }];
  }
  if (change.action === 'update') {
    return entries.with(index, { ...entry, ...(await updateCareEntry(owner, entry, fields)) });
  }
  await owner.ok.delete(`/care/${entry.id}`);
  return entries.toSpliced(index, 1);
}

/** Applies the rule to the whole log. `entries` are in the order of their creation. */
function listExpectedTargets(entries: LoggedEntry[]) {
  return entries.flatMap((entry, index) => {
    const seriesKey = getSeriesKey(entry);
    const replacingEntries = entries.filter((other, otherIndex) => {
      const isLater =
        other.doneOn === entry.doneOn ? otherIndex > index : other.doneOn > entry.doneOn;
      const isRepetition = other.repeatedEntryId === entry.id && other.type === entry.type;
      return isRepetition || (seriesKey !== null && getSeriesKey(other) === seriesKey && isLater);
    });
    const replacedIds = replacingEntries.flatMap(({ dogIds }) => dogIds ?? ['kennel']);
    const openIds = (entry.dogIds ?? ['kennel']).filter((id) => !replacedIds.includes(id));
    return openIds.map((targetId) => `${entry.id} ${targetId}`);
  });
}

async function listOpenTargets(owner: TestUser) {
  return (await listReminders(owner)).flatMap(({ id, reminder }) =>
    (reminder.dogIds ?? ['kennel']).map((targetId) => `${id} ${targetId}`),
  );
}

test('after any series of changes, the open reminders are those of the whole log', async () => {
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 15, maxLength: 15 });

  await fc.assert(
    fc.asyncProperty(changesArbitrary, async (changes) => {
      const owner = await api.createUser();
      const packIds = [(await createDog(owner)).id, (await createDog(owner)).id];
      let entries: LoggedEntry[] = [];
      for (const change of changes) {
        entries = await applyChange(owner, packIds, entries, change);
        expect((await listOpenTargets(owner)).sort()).toEqual(listExpectedTargets(entries).sort());
      }
    }),
    { numRuns: 15, endOnFailure: true },
  );
});
