import type { NotificationEvent } from '@kennel/domain/notifications/views';
import { type RawBuilder, sql } from 'kysely';
import { canSeeOuting } from '../../access/outings.ts';
import { isActiveMember, isInvited } from '../../access/teams.ts';
import { canSeeHunter } from '../../access/users.ts';
import type { FollowStatus } from '../../db/schema.ts';
import type { NotificationContent } from '../../notification-content.ts';
import { FROM_OPEN_TARGETS, IS_DOG_IN_PACK } from './open-targets.ts';

const EXCERPT_LENGTH = 140;

const recipientId = sql.ref<string>('notifications.userId');
const actorId = sql.ref<string>('notifications.actorId');
const actorName = sql`(select coalesce(display_name, '') from users actor where actor.id = ${actorId})`;
const isAnnouncedReminder = sql`reminders.notification_id = notifications.id and not is_withdrawn`;

const careReminderPayload = sql`
  select json_agg(
    json_build_object(
      'type', care_entries.type, 'product', care_entries.product, 'date', reminders.due_on,
      'dogNames', array(select dogs.name ${FROM_OPEN_TARGETS} and dogs.id is not null order by dogs.name))
    order by reminders.due_on, reminders.id)
  from reminders join care_entries on care_entries.id = reminders.care_entry_id
  where ${isAnnouncedReminder} and exists (select ${FROM_OPEN_TARGETS})`;

const breedingAlertPayload = sql`
  select json_agg(
    json_build_object(
      'type', reminders.alert_kind, 'dogId', dogs.id, 'dogName', dogs.name, 'date', reminders.due_on)
    order by reminders.due_on, reminders.id)
  from reminders join dogs on dogs.id = reminders.dog_id
  where ${isAnnouncedReminder} and ${IS_DOG_IN_PACK}`;

const meetPayload = sql`
  select json_build_object(
    'meetId', meets.id, 'teamName', teams.name, 'date', meets.date, 'time', meets.time)
  from meets join teams on teams.id = meets.team_id
  where meets.id = notifications.meet_id and ${isActiveMember(recipientId, 'teams.id')}`;

const deletedMeetPayload = sql`
  select json_build_object(
    'meetId', null, 'teamName', teams.name, 'date', notifications.meet_date, 'time', null)
  from teams where teams.id = notifications.team_id and ${isActiveMember(recipientId, 'teams.id')}`;

function selectTeamPayload(isCurrent: RawBuilder<boolean>): RawBuilder<unknown> {
  return sql`
    select json_build_object('teamId', teams.id, 'teamName', teams.name)
    from teams where teams.id = notifications.team_id and ${isCurrent}`;
}

function selectFollowPayload(
  followerId: RawBuilder<string>,
  followeeId: RawBuilder<string>,
  status: FollowStatus,
): RawBuilder<unknown> {
  return sql`
    select json_build_object('actorId', ${actorId}, 'actorName', ${actorName})
    from follows
    where follower_id = ${followerId} and followee_id = ${followeeId} and follows.status = ${status}`;
}

const likePayload = sql`
  select json_build_object('actorName', ${actorName}, 'outingId', outings.id, 'date', outings.date)
  from likes join outings on outings.id = likes.outing_id
  where likes.outing_id = notifications.outing_id and likes.user_id = ${actorId}
    and ${canSeeOuting(recipientId)}`;

const commentPayload = sql`
  select json_build_object(
    'actorName', ${actorName}, 'outingId', outings.id,
    'excerpt', case when length(comments.text) > ${EXCERPT_LENGTH}
      then left(comments.text, ${EXCERPT_LENGTH}) || '…' else comments.text end)
  from comments join outings on outings.id = comments.outing_id
  where comments.id = notifications.comment_id and comments.deleted_at is null
    and ${canSeeOuting(recipientId)}`;

/** Each query yields null once its subject is handled, withdrawn or hidden from the recipient. */
const PAYLOAD_QUERIES: Record<NotificationEvent, RawBuilder<unknown>> = {
  'care-reminder': careReminderPayload,
  'breeding-alert': breedingAlertPayload,
  'meet-invite': meetPayload,
  'meet-changed': meetPayload,
  'meet-cancelled': sql`${meetPayload} union all ${deletedMeetPayload}`,
  'team-invite': selectTeamPayload(isInvited(recipientId)),
  'team-admin': selectTeamPayload(sql`teams.admin_id = ${recipientId}`),
  'follow-request': selectFollowPayload(actorId, recipientId, 'pending'),
  'new-follower': selectFollowPayload(actorId, recipientId, 'approved'),
  'follow-approved': selectFollowPayload(recipientId, actorId, 'approved'),
  like: likePayload,
  comment: commentPayload,
};

const payloadCases = Object.entries(PAYLOAD_QUERIES).map(
  ([event, query]) => sql`when ${sql.lit(event)} then (${query})`,
);

/**
 * Joined laterally to `notifications`, gives each row its present content and drops the rows that
 * have none. The inbox and every delivery read through it.
 * `offset 0` stops the planner from evaluating the payload twice.
 */
export const VISIBLE_CONTENT = sql<{ content: NotificationContent }>`(
  select json_build_object('event', notifications.event, 'payload', payload) as content
  from (select case notifications.event ${sql.join(payloadCases, sql` `)} end as payload offset 0) loaded
  where payload is not null
    and (${actorId} is null or ${canSeeHunter(recipientId, 'notifications.actorId')})
)`.as('visible');
