import type { Day } from '@kennel/domain/calendar';
import type { MeetInput } from '@kennel/domain/meets/schemas';
import { isUpcoming } from '@kennel/domain/meets/state';
import type { MeetEvent } from '@kennel/domain/notifications/views';
import { isEqual } from 'es-toolkit';
import { lockMeet } from '../../access/meets.ts';
import { lockTeam } from '../../access/teams.ts';
import { runInTransaction } from '../../db/database.ts';
import { ApiError, createValidationError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { requirePlanned } from './require-planned.ts';

async function notifyMembers(
  caller: Caller,
  meet: { id: string; teamId: string },
  event: MeetEvent,
): Promise<void> {
  const members = await caller.db
    .selectFrom('teamMembers')
    .select('userId')
    .where('teamId', '=', meet.teamId)
    .where('status', '=', 'active')
    .execute();
  const memberIds = members.map((member) => member.userId);
  await notifyUsers(caller, memberIds, { event, meetId: meet.id });
}

function requireUpcomingDate({ today }: Caller, date: Day): void {
  if (date < today) {
    throw createValidationError({ date: { code: 'meet_in_past' } });
  }
}

async function updateMeet(caller: Caller, meetId: string, input: MeetInput): Promise<void> {
  const meet = await lockMeet(caller.db, caller.viewerId, meetId, 'manage');
  if (input.teamId !== meet.teamId) throw createValidationError({ teamId: { code: 'invalid' } });
  // Before the comparison, which would otherwise confirm a guess at a hidden place.
  requirePlanned(meet);
  const editedMeet = { ...meet, ...input };
  // A retried request must not notify the members again.
  if (isEqual(editedMeet, meet)) return;
  if (input.date !== meet.date) requireUpcomingDate(caller, input.date);

  const noteAuthorId = editedMeet.note === meet.note ? meet.noteAuthorId : caller.viewerId;
  await caller.db
    .updateTable('meets')
    .set({ ...input, noteAuthorId, revision: meet.revision + 1 })
    .where('id', '=', meetId)
    .execute();
  await notifyMembers(caller, meet, 'meet-changed');
}

/** Any member plans a meet. Its time is in that member's zone. */
export function saveMeet(caller: Caller, meetId: string, input: MeetInput): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    const { db, viewerId, timeZone } = transaction;
    await lockTeam(db, viewerId, input.teamId, 'member');
    const createdMeet = await db
      .insertInto('meets')
      .values({ ...input, id: meetId, plannerId: viewerId, noteAuthorId: viewerId, timeZone })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'teamId'])
      .executeTakeFirst();
    if (!createdMeet) return updateMeet(transaction, meetId, input);

    requireUpcomingDate(transaction, input.date);
    await notifyMembers(transaction, createdMeet, 'meet-invite');
  });
}

export function cancelMeet(caller: Caller, meetId: string): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    const meet = await lockMeet(transaction.db, caller.viewerId, meetId, 'manage');
    if (meet.status === 'cancelled') return;
    requirePlanned(meet);
    await transaction.db
      .updateTable('meets')
      .set({ status: 'cancelled', revision: meet.revision + 1 })
      .where('id', '=', meetId)
      .execute();
    await notifyMembers(transaction, meet, 'meet-cancelled');
  });
}

/** The meet's outing, if it has one, stays with its author. */
export function deleteMeet(caller: Caller, meetId: string): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId, today }) => {
    const meet = await lockMeet(db, viewerId, meetId, 'manage');
    if (isUpcoming(meet, today)) {
      const message = 'An upcoming meet must be cancelled first, so that members are notified.';
      throw new ApiError(409, 'meet_not_cancelled', message);
    }
    // Detached, or they would cascade before the members have read them.
    await db
      .updateTable('notifications')
      .set({ meetId: null, teamId: meet.teamId, meetDate: meet.date })
      .where((eb) => eb.and({ meetId, event: 'meet-cancelled' }))
      .execute();
    await db.deleteFrom('meets').where('id', '=', meetId).execute();
  });
}
