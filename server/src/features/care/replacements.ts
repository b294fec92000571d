import { getSeriesKey } from '@kennel/domain/care/replacement';
import type { CareInput } from '@kennel/domain/care/schemas';
import { uniq } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../services.ts';
import { getTargetIds } from './targets.ts';

interface EntryChange {
  entryId: string;
  repeatedEntryId: string | null;
  /** The entry before and after the change. A creation or a deletion has one version. */
  versions: CareInput[];
}

/** A subquery of at most one row. `is not distinct from` would be shorter, but uses no index. */
function selectTargetId(entryIdColumn: string, dogIdColumn: string): RawBuilder<{ id: string }> {
  const [entryId, dogId] = [sql.ref(entryIdColumn), sql.ref(dogIdColumn)];
  return sql`(
    select id from care_targets where entry_id = ${entryId} and dog_id = ${dogId}
    union all
    select id from care_targets where entry_id = ${entryId} and dog_id is null and ${dogId} is null
    limit 1)`;
}

/**
 * Updates `is_replaced` after an entry was saved or deleted. A target is replaced when it is not
 * its dog's latest in the series, or when an entry of the same type repeats it for that dog.
 * Only targets that the change can affect are read, so the cost does not grow with the dogs' logs.
 * `findReplacedReminders` predicts the same result in the form.
 */
export async function refreshReplacements(
  { db, viewerId }: Caller,
  { entryId, repeatedEntryId, versions }: EntryChange,
): Promise<void> {
  await sql`
    with changed as (
      select unnest(${uniq(versions.flatMap(getTargetIds))}::uuid[]) as dog_id
    ), series as (
      select array_agg(id order by done_on desc, created_at desc, id desc) as entry_ids
      from care_entries
      where owner_id = ${viewerId} and (
        series_key = any(${versions.map(getSeriesKey)})
        or series_key = (select series_key from care_entries where id = ${repeatedEntryId}))
      group by series_key
    ), latest as (
      select target.id from changed, series, lateral (
        select target.id
        from unnest(entry_ids) with ordinality entry (id, rank),
          lateral ${selectTargetId('entry.id', 'changed.dogId')} target
        order by rank limit 1) target
    ), affected as (
      select id from latest
      union all
      select id from series, care_targets where entry_id = any(entry_ids) and not is_replaced
      union all
      select id from care_targets where entry_id in (${entryId}, ${repeatedEntryId})
    )
    update care_targets target set is_replaced = not is_replaced
    from care_entries entry
    where target.id = any(array(select id from affected)) and entry.id = target.entry_id
      and coalesce(target.dog_id, ${viewerId}) in (select coalesce(dog_id, ${viewerId}) from changed)
      and is_replaced <> (
        (entry.series_key is not null and target.id not in (select id from latest))
        or exists (
          select from care_entries repetition,
            lateral ${selectTargetId('repetition.id', 'target.dogId')} repeated
          where repetition.repeated_entry_id = entry.id and repetition.type = entry.type))`.execute(
    db,
  );
}
