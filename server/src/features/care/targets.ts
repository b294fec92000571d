import type { CareType } from '@kennel/domain/care/care-types';
import { sql } from 'kysely';
import type { Caller } from '../../services.ts';

/** The foreign key on `(dog_id, owner_id)` turns another owner's dog into a 404. */
export async function setTargets(
  { db, viewerId }: Caller,
  entryId: string,
  dogIds: string[] | null,
): Promise<void> {
  const targetIds = dogIds ? [...new Set(dogIds)] : [null];
  await db.deleteFrom('careTargets').where('entryId', '=', entryId).execute();
  await db
    .insertInto('careTargets')
    .values(targetIds.map((dogId) => ({ entryId, dogId, ownerId: viewerId })))
    .execute();
}

/**
 * Recomputes `is_replaced` from the whole log of `types`, so that an edit or a deletion also
 * restores a reminder. `findReplacedReminders` predicts the same result in the form.
 */
export async function refreshReplacements(
  { db, viewerId }: Caller,
  types: CareType[],
): Promise<void> {
  await sql`
    with logged as (
      select target.id, target.entry_id, target.is_replaced, coalesce(target.dog_id, target.owner_id) as subject_id,
        entry.type, entry.series_key, entry.done_on, entry.created_at, entry.repeated_entry_id
      from care_entries entry join care_targets target on target.entry_id = entry.id
      where entry.owner_id = ${viewerId} and entry.type = any(${types})
    ), computed as (
      select id, is_replaced as was_replaced,
        (series_key is not null and row_number() over newest_first > 1)
          or (entry_id, subject_id, type) in (
            select repeated_entry_id, subject_id, type from logged where repeated_entry_id is not null
          ) as is_replaced
      from logged
      window newest_first as (
        partition by subject_id, series_key order by done_on desc, created_at desc, entry_id desc)
    )
    update care_targets set is_replaced = computed.is_replaced
    from computed
    where care_targets.id = computed.id and computed.is_replaced <> computed.was_replaced`.execute(
    db,
  );
}
