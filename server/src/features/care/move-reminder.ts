import type { Day } from '@kennel/domain/calendar';
import type { CareEntryView } from '@kennel/domain/care/views';
import { runInTransaction } from '../../db/database.ts';
import { createNotFoundError, createValidationError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { scheduleCareReminder } from '../notifications/schedule.ts';
import { getEntry } from './read-entries.ts';

/** A null `dueOn` dismisses the reminder. `nextOn` is kept, since it records the usual interval. */
export function moveReminder(
  caller: Caller,
  entryId: string,
  dueOn: Day | null,
): Promise<CareEntryView> {
  return runInTransaction(caller, async (transaction) => {
    const { db, viewerId, today } = transaction;
    if (dueOn && dueOn < today) {
      throw createValidationError({ dueOn: { code: 'date_in_past' } });
    }
    await db
      .updateTable('careEntries')
      .set({ dueOn })
      .where('id', '=', entryId)
      .where('ownerId', '=', viewerId)
      .where('nextOn', 'is not', null)
      .returning('id')
      .executeTakeFirstOrThrow(createNotFoundError);
    await scheduleCareReminder(transaction, entryId, dueOn);
    return getEntry(transaction, entryId);
  });
}
