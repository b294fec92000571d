import { type RawBuilder, sql } from 'kysely';
import { canSeeHunter, isBlocked } from './users.ts';

// These predicates are for a query that joins `outings`. They do not include `canSeeOuting`.

/**
 * A block between the reacting user and the outing's author hides the reaction from everyone.
 * Otherwise a comment could stay on an outing whose author can neither see nor delete it.
 */
function canSeeReaction(viewerId: string, userIdColumn: string): RawBuilder<boolean> {
  const isBlockedWithAuthor = isBlocked(sql.ref('outings.authorId'), userIdColumn);
  return sql<boolean>`(${canSeeHunter(viewerId, userIdColumn)} and not ${isBlockedWithAuthor})`;
}

export function canSeeLike(viewerId: string): RawBuilder<boolean> {
  return canSeeReaction(viewerId, 'likes.userId');
}

export function canSeeComment(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(comments.deleted_at is null and ${canSeeReaction(viewerId, 'comments.userId')})`;
}

/** Writers can delete their comments even after losing access to the outing. */
export function canDeleteComment(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(comments.user_id = ${viewerId} or outings.author_id = ${viewerId})`;
}
