import type { Page, PageQuery } from '@kennel/domain/paging';
import type { RelationKind } from '@kennel/domain/social/schemas';
import type { HunterView, RelationCounts } from '@kennel/domain/social/views';
import { type RawBuilder, sql } from 'kysely';
import { canSeeHunter } from '../../access/users.ts';
import { createNewestFirstOrder, loadPage } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { selectHunters } from './hunters.ts';
import { toHunterView } from './views.ts';

/** A query whose columns are `user_id` and `created_at`. */
type UserListQuery = RawBuilder<{ userId: string; createdAt: Date }>;

const NEWEST_FIRST = createNewestFirstOrder<{ createdAt: Date; id: string }>(
  'entries.createdAt',
  'entries.userId',
  ({ createdAt, id }) => [createdAt, id],
);

function selectIncomingFollows(viewerId: string, status: 'pending' | 'approved'): UserListQuery {
  return sql`select follower_id as user_id, created_at from follows
    where followee_id = ${viewerId} and status = ${status}
      and ${canSeeHunter(viewerId, 'follows.followerId')}`;
}

const RELATION_QUERIES: Record<RelationKind, (viewerId: string) => UserListQuery> = {
  requests: (viewerId) => selectIncomingFollows(viewerId, 'pending'),
  followers: (viewerId) => selectIncomingFollows(viewerId, 'approved'),
  // Includes the viewer's pending requests, so that they can be withdrawn.
  following: (viewerId) => sql`select followee_id as user_id, created_at from follows
    where follower_id = ${viewerId} and ${canSeeHunter(viewerId, 'follows.followeeId')}`,
  blocked: (viewerId) =>
    sql`select blocked_id as user_id, created_at from blocks where blocker_id = ${viewerId}`,
};

/** Pages the users of `userList`, newest entry first. `userList` applies the access rule. */
export function listHunters(
  caller: Caller,
  userList: UserListQuery,
  { cursor }: PageQuery,
): Promise<Page<HunterView>> {
  const entries: UserListQuery = sql`(${userList})`;
  const query = selectHunters(caller)
    .innerJoin(entries.as('entries'), 'entries.userId', 'users.id')
    .select('entries.createdAt');
  return loadPage(query, NEWEST_FIRST, cursor, toHunterView);
}

export function listRelations(
  caller: Caller,
  kind: RelationKind,
  query: PageQuery,
): Promise<Page<HunterView>> {
  return listHunters(caller, RELATION_QUERIES[kind](caller.viewerId), query);
}

export function countRelations({ db, viewerId }: Caller): Promise<RelationCounts> {
  const countRows = (kind: RelationKind): RawBuilder<number> =>
    sql`(select count(*)::integer from (${RELATION_QUERIES[kind](viewerId)}) entries)`;
  return db
    .selectNoFrom([
      countRows('requests').as('requests'),
      countRows('followers').as('followers'),
      countRows('following').as('following'),
      countRows('blocked').as('blocked'),
    ])
    .executeTakeFirstOrThrow();
}
