import type { FeedScope } from '@kennel/domain/social/schemas';
import { type RawBuilder, sql } from 'kysely';
import { canSeeOuting } from '../../access/outings.ts';
import { canSeeHunter } from '../../access/users.ts';
import { createNewestFirstOrder, isAfterCursor, PAGE_QUERY_LIMIT } from '../../http/paging.ts';

// These queries choose the outings of one page. Each source reads a partial index and stops at the
// page size, so the cost does not grow with the table. Hidden authors are excluded before each
// limit, since their outings would otherwise take the place of visible ones.

interface FeedKey {
  id: string;
  publishedAt: Date;
}

export const FEED_ORDER = createNewestFirstOrder<FeedKey>(
  'outings.publishedAt',
  'outings.id',
  ({ publishedAt, id }) => [publishedAt, id],
);

/** A query whose rows are in `FEED_ORDER`. */
export type FeedKeyQuery = RawBuilder<FeedKey>;

type Condition = RawBuilder<unknown>;

const NEWEST_FIRST = sql`order by published_at desc, id desc`;

function selectNewest(conditions: Condition[], limit = PAGE_QUERY_LIMIT): FeedKeyQuery {
  // Literals, not parameters, so that the planner can match the predicates of the partial indexes.
  return sql`(
    select outings.id, outings.published_at from outings
    where outings.visibility <> 'private' and outings.status <> 'draft'
      and outings.taken_down_at is null and ${sql.join(conditions, sql` and `)}
    ${NEWEST_FIRST} limit ${sql.lit(limit)})`;
}

/** A page has at most one author per row, so only the latest authors to publish are expanded. */
function selectFromFollowees(viewerId: string, isInRange: Condition): FeedKeyQuery {
  const latestAuthors = sql`
    select follows.followee_id as author_id
    from follows, lateral ${selectNewest([sql`outings.author_id = follows.followee_id`, isInRange], 1)} latest
    where follows.follower_id = ${viewerId} and follows.status = 'approved'
      and ${canSeeHunter(viewerId, 'follows.followeeId')}
    ${NEWEST_FIRST} limit ${sql.lit(PAGE_QUERY_LIMIT)}`;
  return sql`
    select followed.* from (${latestAuthors}) authors,
      lateral ${selectNewest([sql`outings.author_id = authors.author_id`, isInRange])} followed`;
}

function selectFromEveryone(viewerId: string, isInRange: Condition): FeedKeyQuery {
  const hasVisibleAuthor = canSeeHunter(viewerId, 'outings.authorId');
  const isSignedByTeam = sql`outings.team_id = team_members.team_id`;
  return sql`
    ${selectFromFollowees(viewerId, isInRange)}
    union ${selectNewest([sql`outings.visibility = 'public'`, hasVisibleAuthor, isInRange])}
    union ${selectNewest([sql`outings.author_id = ${viewerId}`, isInRange])}
    union select signed.*
      from team_members, lateral ${selectNewest([isSignedByTeam, hasVisibleAuthor, isInRange])} signed
      where team_members.user_id = ${viewerId} and team_members.status = 'active'`;
}

export function selectFeedKeys(viewerId: string, scope: FeedScope, cursor?: string): FeedKeyQuery {
  const selectSources = scope === 'following' ? selectFromFollowees : selectFromEveryone;
  return sql`
    ${selectSources(viewerId, isAfterCursor(FEED_ORDER, cursor))}
    ${NEWEST_FIRST} limit ${sql.lit(PAGE_QUERY_LIMIT)}`;
}

export function selectAuthorKeys(
  viewerId: string,
  authorId: string,
  cursor?: string,
): FeedKeyQuery {
  const isByAuthor = sql`outings.author_id = ${authorId}`;
  return selectNewest([isByAuthor, canSeeOuting(viewerId), isAfterCursor(FEED_ORDER, cursor)]);
}
