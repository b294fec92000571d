import { type Expression, type RawBuilder, sql } from 'kysely';
import { canSeeOuting } from '../../../access/outings.ts';
import { canSeeComment, canSeeLike } from '../../../access/reactions.ts';
import { canSeeHunter } from '../../../access/users.ts';
import type { Caller } from '../../../services.ts';
import { VISIBLE_CONTENT } from '../../notifications/payloads.ts';
import type { RecordQueries } from './own-records.ts';

function selectHandle(userIdColumn: string): RawBuilder<string | null> {
  return sql`(select handle from users where users.id = ${sql.ref(userIdColumn)})`;
}

/** The caller's reaction is theirs to export even once its outing is hidden from them. */
function selectVisibleOutingId(viewerId: string): RawBuilder<string | null> {
  return sql`case when ${canSeeOuting(viewerId)} then outings.id end`;
}

function selectLikes({ db, viewerId }: Caller): Expression<object> {
  const likes = db
    .selectFrom('likes')
    .innerJoin('outings', 'outings.id', 'likes.outingId')
    .select([selectHandle('likes.userId').as('handle'), 'likes.createdAt'])
    .select(selectVisibleOutingId(viewerId).as('outingId'));
  const receivedLikes = likes.where('outings.authorId', '=', viewerId).where(canSeeLike(viewerId));
  return likes.where('likes.userId', '=', viewerId).union(receivedLikes).orderBy('createdAt');
}

function selectComments({ db, viewerId }: Caller): Expression<object> {
  const comments = db
    .selectFrom('comments')
    .innerJoin('outings', 'outings.id', 'comments.outingId')
    .select(['comments.id', selectHandle('comments.userId').as('handle'), 'text'])
    .select(['comments.createdAt', 'editedAt', selectVisibleOutingId(viewerId).as('outingId')])
    .where('comments.deletedAt', 'is', null);
  const receivedComments = comments
    .where('outings.authorId', '=', viewerId)
    .where(canSeeComment(viewerId));
  const ownComments = comments.where('comments.userId', '=', viewerId);
  return ownComments.union(receivedComments).orderBy('createdAt');
}

function selectFollows({ db, viewerId }: Caller): Expression<object> {
  const follows = db
    .selectFrom('follows')
    .select(selectHandle('follows.followerId').as('follower'))
    .select([selectHandle('follows.followeeId').as('followee'), 'status', 'createdAt']);
  const incomingFollows = follows
    .where('followeeId', '=', viewerId)
    .where(canSeeHunter(viewerId, 'follows.followerId'));
  return follows
    .where('followerId', '=', viewerId)
    .where(canSeeHunter(viewerId, 'follows.followeeId'))
    .unionAll(incomingFollows);
}

/** The records that link the caller to other users, limited to what the caller may see. */
export function selectSocialRecords(caller: Caller): RecordQueries {
  const { db, viewerId, clock } = caller;
  return {
    likes: selectLikes(caller),
    comments: selectComments(caller),
    follows: selectFollows(caller),
    blocks: db
      .selectFrom('blocks')
      .select([selectHandle('blocks.blockedId').as('handle'), 'createdAt'])
      .where('blockerId', '=', viewerId),
    // The subject and its copied text belong to the reported user.
    reports: db
      .selectFrom('reports')
      .select(['reason', 'details', 'createdAt'])
      .where('reporterId', '=', viewerId),
    notifications: db
      .selectFrom('notifications')
      .crossJoinLateral(VISIBLE_CONTENT)
      .select(['id', 'sentAt', 'isRead', 'visible.content'])
      .where('userId', '=', viewerId)
      .where('sentAt', '<=', clock.now())
      .orderBy('sentAt'),
  };
}
