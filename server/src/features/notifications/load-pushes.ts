import type { NotificationEvent } from '@kennel/domain/notifications/views';
import type { Database } from '../../db/database.ts';
import type { Push } from '../../ports.ts';
import { composeText } from './compose-text.ts';
import { VISIBLE_CONTENT } from './payloads.ts';

const MAX_PUSH_LINES = 4;

const SOCIAL_EVENTS: NotificationEvent[] = [
  'follow-request',
  'new-follower',
  'follow-approved',
  'comment',
];

/** One notification for one device. It holds no token, since a job can outlive an account. */
export interface Delivery {
  notificationId: string;
  deviceId: string;
}

export function isSameDelivery(first: Delivery, second: Delivery): boolean {
  return first.notificationId === second.notificationId && first.deviceId === second.deviceId;
}

/** Omits a delivery whose content is no longer visible or whose token has changed user. */
export async function loadPushes(
  db: Database,
  deliveries: Delivery[],
): Promise<(Push & Delivery)[]> {
  const notificationIds = deliveries.map((delivery) => delivery.notificationId);
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('devices', 'devices.userId', 'users.id')
    .crossJoinLateral(VISIBLE_CONTENT)
    .select(['notifications.id as notificationId', 'devices.id as deviceId'])
    .select(['notifications.userId', 'devices.pushToken', 'users.language', 'visible.content'])
    .where('notifications.id', 'in', notificationIds)
    .where('users.suspendedAt', 'is', null)
    .where((eb) => eb('event', 'not in', SOCIAL_EVENTS).or('users.allowsSocialPush', '=', true))
    .execute();
  return rows
    .filter((row) => deliveries.some((delivery) => isSameDelivery(delivery, row)))
    .map(({ content, language, ...address }) => ({
      ...address,
      ...content,
      ...composeText(content, language, MAX_PUSH_LINES),
    }));
}
