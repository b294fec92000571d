import type { DayRange } from '@kennel/domain/calendar';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { canSeeOuting } from '../../access/outings.ts';
import type { DB } from '../../db/schema.ts';
import type { Caller } from '../../services.ts';

/** The rows of `outing_dogs` that count for a row of `dogs`. They come from one index. */
export const FROM_DOG_OUTINGS = sql`
  from outing_dogs where outing_dogs.dog_id = dogs.id and not outing_dogs.is_draft`;

export function isInRange(dayColumn: string, { from, to }: DayRange): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(dayColumn)} between ${from} and ${to}`;
}

/** The outings that the viewer wrote, and those in which one of their dogs ran. */
function isOwnOuting(viewerId: string, range: DayRange): RawBuilder<boolean> {
  // `offset 0` keeps one index scan per dog, whatever the planner estimates.
  return sql<boolean>`outings.id = any(array(
    select id from outings where author_id = ${viewerId} and ${isInRange('date', range)}
    union
    select outing_id from dogs, lateral (
      select outing_id ${FROM_DOG_OUTINGS} and ${isInRange('outingDate', range)} offset 0) dog_outings
    where dogs.owner_id = ${viewerId}))`;
}

/** Selects the outings behind the figures of `teamId`, or else behind the viewer's own. */
export function selectCountedOutings(
  { db, viewerId }: Caller,
  teamId: string | undefined,
  range: DayRange,
): SelectQueryBuilder<DB, 'outings', object> {
  const query = db
    .selectFrom('outings')
    .where('status', '<>', 'draft')
    .where(canSeeOuting(viewerId));
  return teamId
    ? query.where('teamId', '=', teamId).where(isInRange('date', range))
    : query.where(isOwnOuting(viewerId, range));
}
