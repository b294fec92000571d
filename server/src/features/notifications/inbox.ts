import { uuidSchema } from '@kennel/domain/fields';
import type { ReadInput } from '@kennel/domain/notifications/schemas';
import {
  MAX_UNREAD_COUNT,
  type NotificationView,
  type UnreadCountView,
} from '@kennel/domain/notifications/views';
import type { Page, PageQuery } from '@kennel/domain/paging';
import { type } from 'arktype';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import {
  createPage,
  cursorInstantSchema,
  decodeCursor,
  PAGE_QUERY_LIMIT,
} from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { composeText } from './compose-text.ts';
import { VISIBLE_CONTENT } from './payloads.ts';

const MAX_INBOX_LINES = 8;

const sortKeySchema = type([cursorInstantSchema, uuidSchema]);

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

export async function listNotifications(
  caller: Caller,
  { cursor }: PageQuery,
): Promise<Page<NotificationView>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await selectSentNotifications(caller)
    .crossJoinLateral(VISIBLE_CONTENT)
    .select(['id', 'event', 'sentAt', 'isRead', 'visible.content'])
    .where(sortKey ? sql<boolean>`(sent_at, id) < (${sql.join(sortKey)})` : sql.lit(true))
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(
    rows,
    ({ id, event, sentAt, isRead, content }) => ({
      id,
      event,
      sentAt: sentAt.toISOString(),
      isRead,
      ...composeText(content, caller.language, MAX_INBOX_LINES),
    }),
    (row) => [row.sentAt, row.id],
  );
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
