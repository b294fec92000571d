import { LIMITS } from '@kennel/domain/limits';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { DB } from './db/schema.ts';
import { ApiError } from './http/api-error.ts';

const COUNT_LIMITS = {
  too_many_places: { limit: LIMITS.savedPlacesPerAccount, unit: 'saved places per account' },
  too_many_media: { limit: LIMITS.mediaPerOuting, unit: 'photos and videos per outing' },
  too_many_dogs: { limit: LIMITS.dogsPerAccount, unit: 'dogs per account' },
  too_many_groups: { limit: LIMITS.groupsPerAccount, unit: 'groups per account' },
  too_many_ancestors: { limit: LIMITS.ancestorsPerAccount, unit: 'ancestors per account' },
  too_many_breeding_events: { limit: LIMITS.breedingEventsPerDog, unit: 'breeding events per dog' },
  too_many_teams: { limit: LIMITS.teamsPerAccount, unit: 'teams per account' },
  too_many_members: { limit: LIMITS.membersPerTeam, unit: 'members and invitations per team' },
  // The dogs of "yes" replies must fit in the outing that the meet becomes.
  too_many_meet_dogs: { limit: LIMITS.dogsPerOuting, unit: 'dogs per meet' },
};

/**
 * Throws when `query` selects more rows than the limit allows. Call it after the write, in a
 * transaction that holds a lock on the rows' parent.
 */
export async function requireWithinLimit<Table extends keyof DB>(
  code: keyof typeof COUNT_LIMITS,
  query: SelectQueryBuilder<DB, Table, object>,
  status: 409 | 422 = 409,
): Promise<void> {
  const { limit, unit } = COUNT_LIMITS[code];
  const { rowCount } = await query
    .clearSelect()
    .select(sql<number>`count(*)::integer`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  if (rowCount > limit)
    throw new ApiError(status, code, `The limit is ${limit} ${unit}.`, { limit });
}
