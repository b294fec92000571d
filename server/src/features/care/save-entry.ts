import { getSeriesKey } from '@kennel/domain/care/replacement';
import type { CareInput } from '@kennel/domain/care/schemas';
import type { CareEntryView } from '@kennel/domain/care/views';
import type { Selectable } from 'kysely';
import { upsertOwnRow } from '../../access/own-rows.ts';
import { runWithAccountLock } from '../../db/locks.ts';
import type { CareEntries } from '../../db/schema.ts';
import { createValidationError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { scheduleCareReminder } from '../notifications/schedule.ts';
import { findEntry, getEntry } from './read-entries.ts';
import { refreshReplacements } from './replacements.ts';
import { updateRest } from './rest.ts';
import { setTargets } from './targets.ts';
import { CENTS_PER_EURO } from './views.ts';

function requireValidDates({ today }: Caller, { doneOn, nextOn }: CareInput): void {
  if (doneOn > today) {
    throw createValidationError({ doneOn: { code: 'date_in_future' } });
  }
  if (nextOn && nextOn < doneOn) {
    throw createValidationError({ nextOn: { code: 'reminder_before_care' } });
  }
}

function clearFieldsOfOtherTypes(entry: CareInput): CareInput {
  return {
    ...entry,
    quantityKg: entry.type === 'food' ? entry.quantityKg : null,
    restingUntil: entry.type === 'vet' && entry.dogIds ? entry.restingUntil : null,
  };
}

function upsertEntry(
  { db, viewerId }: Caller,
  entryId: string,
  entry: CareInput,
  previous: CareEntryView | undefined,
): Promise<Selectable<CareEntries>> {
  const values = {
    type: entry.type,
    seriesKey: getSeriesKey(entry),
    doneOn: entry.doneOn,
    nextOn: entry.nextOn,
    // A postponed or dismissed reminder stays so until `nextOn` changes.
    dueOn: entry.nextOn === previous?.nextOn ? undefined : entry.nextOn,
    product: entry.product,
    batch: entry.batch,
    costCents: entry.cost && Math.round(entry.cost * CENTS_PER_EURO),
    quantityKg: entry.quantityKg,
    restingUntil: entry.restingUntil,
    notes: entry.notes,
    repeatedEntryId: previous ? undefined : entry.repeatedEntryId,
  };
  return upsertOwnRow(db, 'careEntries', { id: entryId, ownerId: viewerId }, values);
}

/** `repeatedEntryId` is read only when the entry is created. */
export function saveEntry(
  caller: Caller,
  entryId: string,
  input: CareInput,
): Promise<CareEntryView> {
  return runWithAccountLock(caller, async (transaction) => {
    const previous = await findEntry(transaction, entryId);
    if (!previous && input.repeatedEntryId) await getEntry(transaction, input.repeatedEntryId);
    const entry = clearFieldsOfOtherTypes({ ...previous, ...input });
    requireValidDates(transaction, entry);

    const { dueOn, repeatedEntryId } = await upsertEntry(transaction, entryId, entry, previous);
    await scheduleCareReminder(transaction, entryId, dueOn);
    await setTargets(transaction, entryId, entry);
    const versions = previous ? [previous, entry] : [entry];
    await refreshReplacements(transaction, { entryId, repeatedEntryId, versions });
    await updateRest(transaction, previous ?? {}, entry);
    return getEntry(transaction, entryId);
  });
}

export function deleteEntry(caller: Caller, entryId: string): Promise<void> {
  return runWithAccountLock(caller, async (transaction) => {
    const entry = await getEntry(transaction, entryId);
    const { repeatedEntryId } = await transaction.db
      .deleteFrom('careEntries')
      .where('id', '=', entryId)
      .returning('repeatedEntryId')
      .executeTakeFirstOrThrow();
    await refreshReplacements(transaction, { entryId, repeatedEntryId, versions: [entry] });
    await updateRest(transaction, entry, {});
  });
}
