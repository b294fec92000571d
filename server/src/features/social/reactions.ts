import type { ReactionCounts, ReactionsView } from '@kennel/domain/social/views';
import { type RawBuilder, sql } from 'kysely';
import { canReactToOuting, canSeeOuting } from '../../access/outings.ts';
import { canSeeComment, canSeeLike } from '../../access/reactions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';

/** Counts the likes and comments that the viewer sees, for a query on `outings`. */
export function selectReactionCounts(viewerId: string): RawBuilder<ReactionCounts> {
  return sql`(
    select json_build_object(
      'likeCount', count(*),
      'liked', coalesce(bool_or(likes.user_id = ${viewerId}), false),
      'commentCount', (
        select count(*) from comments
        where comments.outing_id = outings.id and ${canSeeComment(viewerId)}))
    from likes where likes.outing_id = outings.id and ${canSeeLike(viewerId)})`;
}

export async function getReactions(
  { db, viewerId }: Caller,
  outingId: string,
): Promise<ReactionsView> {
  const { counts, canReact } = await db
    .selectFrom('outings')
    .select([
      selectReactionCounts(viewerId).as('counts'),
      canReactToOuting(viewerId).as('canReact'),
    ])
    .where('id', '=', outingId)
    .where(canSeeOuting(viewerId))
    .executeTakeFirstOrThrow(createNotFoundError);
  const { likeCount, liked, commentCount } = counts;
  return { likeCount, liked, commentCount, canReact };
}
