import { GONE_STATUSES } from '@kennel/domain/dogs/status';
import { sql } from 'kysely';

/** True for a row of `dogs` that still gets reminders. */
export const IS_DOG_IN_PACK = sql<boolean>`dogs.status <> all(${GONE_STATUSES})`;

/**
 * The `from` and `where` clauses for the targets that the reminder of a row of `care_entries`
 * still covers. The columns of `dogs` are null for the kennel.
 */
export const FROM_OPEN_TARGETS = sql`
  from care_targets target left join dogs on dogs.id = target.dog_id
  where target.entry_id = care_entries.id and not target.is_replaced
    and (target.dog_id is null or ${IS_DOG_IN_PACK})`;
