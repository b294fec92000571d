import type { FollowEvent, MeetEvent } from '@kennel/domain/notifications/views';
import { uniq, without } from 'es-toolkit';
import type { Caller } from '../../services.ts';
import { queuePushes } from './push-delivery.ts';

type NotificationSubject =
  | { event: MeetEvent; meetId: string }
  | { event: 'team-invite'; teamId: string }
  | { event: FollowEvent }
  | { event: 'like'; outingId: string }
  | { event: 'comment'; outingId: string; commentId: string };

/**
 * Tells `userIds`, except the caller, of the caller's action. Pass the transaction of that action.
 * The notification replaces an earlier one about the same subject.
 */
export async function notifyUsers(
  { db, clock, viewerId }: Caller,
  userIds: string[],
  subject: NotificationSubject,
): Promise<void> {
  const recipientIds = without(uniq(userIds), viewerId);
  if (recipientIds.length === 0) return;
  const sentAt = clock.now();
  // A meet has no actor: inside a team, a block stops only likes and comments.
  const columns = 'meetId' in subject ? subject : { ...subject, actorId: viewerId };
  const subjectKey = 'meetId' in subject ? { meetId: subject.meetId } : columns;

  await db
    .deleteFrom('notifications')
    .where('userId', 'in', recipientIds)
    .where((eb) => eb.and(subjectKey))
    .execute();
  const notifications = await db
    .insertInto('notifications')
    .values(recipientIds.map((userId) => ({ ...columns, userId, sentAt })))
    .returning('id')
    .execute();

  if (subject.event === 'like') return;
  await queuePushes(
    db,
    notifications.map(({ id }) => id),
    sentAt,
  );
}
