import type { ReadInput } from '@kennel/domain/notifications/schemas';
import {
  MAX_UNREAD_COUNT,
  type NotificationView,
  type UnreadCountView,
} from '@kennel/domain/notifications/views';
import type { Page, PageQuery } from '@kennel/domain/paging';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createNewestFirstOrder, loadPage } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { composeText } from './compose-text.ts';
import { VISIBLE_CONTENT } from './payloads.ts';

const MAX_INBOX_LINES = 8;

const NEWEST_FIRST = createNewestFirstOrder<{ sentAt: Date; id: string }>(
  'sentAt',
  'id',
  ({ sentAt, id }) => [sentAt, id],
);

/** Excludes a reminder gathered at 07:55 until it is sent at 08:00. */
function selectSentNotifications({
  db,
  clock,
  viewerId,
}: Caller): SelectQueryBuilder<DB, 'notifications', object> {
  return db
    .selectFrom('notifications')
    .where('userId', '=', viewerId)
    .where('sentAt', '<=', clock.now());
}

export function listNotifications(
  caller: Caller,
  { cursor }: PageQuery,
): Promise<Page<NotificationView>> {
  const query = selectSentNotifications(caller)
    .crossJoinLateral(VISIBLE_CONTENT)
    .select(['id', 'event', 'sentAt', 'isRead', 'visible.content']);
  return loadPage(query, NEWEST_FIRST, cursor, ({ id, event, sentAt, isRead, content }) => ({
    id,
    event,
    sentAt: sentAt.toISOString(),
    isRead,
    ...composeText(content, caller.language, MAX_INBOX_LINES),
  }));
}

export function countUnread(caller: Caller): Promise<UnreadCountView> {
  const unread = selectSentNotifications(caller)
    .crossJoinLateral(VISIBLE_CONTENT)
    .select('id')
    .where('isRead', '=', false)
    .limit(MAX_UNREAD_COUNT);
  return caller.db
    .selectFrom(unread.as('unread'))
    .select(sql<number>`count(*)::integer`.as('count'))
    .executeTakeFirstOrThrow();
}

export async function markRead(
  caller: Caller,
  notificationId: string,
  { includesOlder }: ReadInput,
): Promise<void> {
  const { sentAt } = await selectSentNotifications(caller)
    .select('sentAt')
    .where('id', '=', notificationId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await caller.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', caller.viewerId)
    .where('isRead', '=', false)
    .where((eb) => (includesOlder ? eb('sentAt', '<=', sentAt) : eb('id', '=', notificationId)))
    .execute();
}
