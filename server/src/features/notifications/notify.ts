import type { FollowEvent, MeetEvent, TeamEvent } from '@kennel/domain/notifications/views';
import { uniq, without } from 'es-toolkit';
import type { Caller } from '../../services.ts';
import { queuePushes } from './push-delivery.ts';

type NotificationSubject =
  | { event: MeetEvent; meetId: string }
  | { event: TeamEvent; teamId: string }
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
  // These have no actor: inside a team, a block stops only likes and comments.
  const isInsideTeam = 'meetId' in subject || subject.event === 'team-admin';
  const columns = isInsideTeam ? subject : { ...subject, actorId: viewerId };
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
