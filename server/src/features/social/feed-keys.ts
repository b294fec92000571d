import { type RawBuilder, sql } from 'kysely';
import { canSeeOuting } from '../../access/outings.ts';
import { canSeeHunter } from '../../access/users.ts';
import { PAGE_QUERY_LIMIT } from '../../http/paging.ts';

// These queries choose the outings of one page. Each source reads a partial index and stops at the
// page size, so the cost does not grow with the table. Hidden authors are excluded before each
// limit, since their outings would otherwise take the place of visible ones.

/** A subquery whose columns are `id` and `published_at`. */
export type FeedKeyQuery = RawBuilder<{ id: string; publishedAt: Date }>;

type Condition = RawBuilder<unknown>;

function keepNewest(query: FeedKeyQuery, limit = PAGE_QUERY_LIMIT): FeedKeyQuery {
  return sql`(${query} order by published_at desc, id desc limit ${sql.lit(limit)})`;
}

function selectNewest(conditions: Condition[], limit?: number): FeedKeyQuery {
  // Literals, not parameters, so that the planner can match the predicates of the partial indexes.
  const published: FeedKeyQuery = sql`
    select outings.id, outings.published_at from outings
    where outings.visibility <> 'private' and outings.status <> 'draft'
      and outings.taken_down_at is null and ${sql.join(conditions, sql` and `)}`;
  return keepNewest(published, limit);
}

/** A page has at most one author per row, so only the latest authors to publish are expanded. */
export function selectFromFollowees(viewerId: string, isInRange: Condition): FeedKeyQuery {
  const latestAuthors = keepNewest(sql`
    select follows.followee_id as author_id
    from follows, lateral ${selectNewest([sql`outings.author_id = follows.followee_id`, isInRange], 1)} latest
    where follows.follower_id = ${viewerId} and follows.status = 'approved'
      and ${canSeeHunter(viewerId, 'follows.followeeId')}`);
  return keepNewest(sql`
    select followed.* from ${latestAuthors} authors,
      lateral ${selectNewest([sql`outings.author_id = authors.author_id`, isInRange])} followed`);
}

export function selectFromEveryone(viewerId: string, isInRange: Condition): FeedKeyQuery {
  const hasVisibleAuthor = canSeeHunter(viewerId, 'outings.authorId');
  const isSignedByTeam = sql`outings.team_id = team_members.team_id`;
  return keepNewest(sql`
    ${selectFromFollowees(viewerId, isInRange)}
    union ${selectNewest([sql`outings.visibility = 'public'`, hasVisibleAuthor, isInRange])}
    union ${selectNewest([sql`outings.author_id = ${viewerId}`, isInRange])}
    union select signed.*
      from team_members, lateral ${selectNewest([isSignedByTeam, hasVisibleAuthor, isInRange])} signed
      where team_members.user_id = ${viewerId} and team_members.status = 'active'`);
}

export function selectFromAuthor(
  viewerId: string,
  isInRange: Condition,
  authorId: string,
): FeedKeyQuery {
  return selectNewest([sql`outings.author_id = ${authorId}`, canSeeOuting(viewerId), isInRange]);
}
