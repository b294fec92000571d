import type { Page, PageQuery } from '@kennel/domain/paging';
import type { CommentView } from '@kennel/domain/social/views';
import type { SelectQueryBuilder } from 'kysely';
import { requireOuting } from '../../access/outings.ts';
import { canDeleteComment, canSeeComment } from '../../access/reactions.ts';
import { runInTransaction } from '../../db/database.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createNewestFirstOrder, loadPage } from '../../http/paging.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { Caller } from '../../services.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { type CommentRow, toCommentView } from './views.ts';

const COMMENT_LIMIT: RateLimit = { name: 'comment', maxRequests: 30, windowMinutes: 10 };

const NEWEST_FIRST = createNewestFirstOrder<CommentRow>(
  'comments.createdAt',
  'comments.id',
  ({ createdAt, id }) => [createdAt, id],
);

interface CommentKey {
  outingId: string;
  commentId: string;
}

function selectComments(
  { db, viewerId }: Caller,
  outingId: string,
): SelectQueryBuilder<DB, 'comments' | 'outings' | 'users', CommentRow> {
  return db
    .selectFrom('comments')
    .innerJoin('outings', 'outings.id', 'comments.outingId')
    .innerJoin('users', 'users.id', 'comments.userId')
    .select(['comments.id', 'comments.text', 'comments.createdAt', 'comments.editedAt'])
    .select(['comments.userId', 'users.handle', 'users.displayName'])
    .select(canDeleteComment(viewerId).as('canDelete'))
    .where('comments.outingId', '=', outingId)
    .where(canSeeComment(viewerId));
}

export async function listComments(
  caller: Caller,
  outingId: string,
  { cursor }: PageQuery,
): Promise<Page<CommentView>> {
  await requireOuting(caller.db, caller.viewerId, outingId, 'see');
  const query = selectComments(caller, outingId);
  return loadPage(query, NEWEST_FIRST, cursor, (row) => toCommentView(row, caller.viewerId));
}

/** Returns false when `commentId` already exists. */
async function insertComment(
  { db, clock, viewerId }: Caller,
  { outingId, commentId }: CommentKey,
  text: string,
): Promise<boolean> {
  const comment = await db
    .insertInto('comments')
    .values({ id: commentId, outingId, userId: viewerId, text, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return comment !== undefined;
}

async function updateComment(
  { db, clock, viewerId }: Caller,
  { outingId, commentId }: CommentKey,
  text: string,
): Promise<void> {
  await db
    .updateTable('comments')
    .set((eb) => ({
      text,
      // The same text is a retry, not an edit.
      editedAt: eb.case().when('text', '=', text).then(eb.ref('editedAt')).else(clock.now()).end(),
    }))
    .where((eb) => eb.and({ id: commentId, outingId, userId: viewerId }))
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function saveComment(
  caller: Caller,
  key: CommentKey,
  text: string,
): Promise<CommentView> {
  const { authorId } = await requireOuting(caller.db, caller.viewerId, key.outingId, 'react');
  await caller.rateLimiter.countRequest(COMMENT_LIMIT, caller.viewerId);
  return runInTransaction(caller, async (transaction) => {
    const isNew = await insertComment(transaction, key, text);
    if (isNew) await notifyUsers(transaction, [authorId], { event: 'comment', ...key });
    else await updateComment(transaction, key, text);

    const comment = await selectComments(transaction, key.outingId)
      .where('comments.id', '=', key.commentId)
      .executeTakeFirstOrThrow(createNotFoundError);
    return toCommentView(comment, caller.viewerId);
  });
}

export async function deleteComment(
  { db, clock, viewerId }: Caller,
  { outingId, commentId }: CommentKey,
): Promise<void> {
  await db
    .updateTable('comments')
    .from('outings')
    .set({ text: '', deletedAt: clock.now() })
    .whereRef('outings.id', '=', 'comments.outingId')
    .where('outings.id', '=', outingId)
    .where('comments.id', '=', commentId)
    .where(canDeleteComment(viewerId))
    .returning('comments.id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
