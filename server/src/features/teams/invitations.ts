import type { Page, PageQuery } from '@kennel/domain/paging';
import type { InvitationView } from '@kennel/domain/teams/views';
import { isInvited, lockTeam } from '../../access/teams.ts';
import { canSeeHunter, lockUserPair, requireHunter } from '../../access/users.ts';
import { requireWithinLimit } from '../../count-limits.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { createFieldError } from '../../http/api-error.ts';
import { ID_ORDER, loadPage } from '../../http/paging.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { Caller } from '../../services.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { requireWithinTeamLimit } from './team-limit.ts';
import { toInvitationView } from './views.ts';

const INVITATION_LIMIT: RateLimit = { name: 'team-invite', maxRequests: 100, windowMinutes: 60 };

export function listInvitations(
  { db, viewerId }: Caller,
  { cursor }: PageQuery,
): Promise<Page<InvitationView>> {
  const query = db.selectFrom('teams').selectAll().where(isInvited(viewerId));
  return loadPage(query, ID_ORDER, cursor, toInvitationView);
}

/** A block gets the same response as an unknown handle, so that it is not revealed. */
async function findInviteeId(db: Database, viewerId: string, handle: string): Promise<string> {
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .where(canSeeHunter(viewerId, 'users.id'))
    .executeTakeFirstOrThrow(() =>
      createFieldError(404, 'handle', 'unknown_handle', 'handle matches no user.'),
    );
  return id;
}

/** Repeating a pending invitation succeeds and changes nothing. */
export async function inviteMember(caller: Caller, teamId: string, handle: string): Promise<void> {
  await caller.rateLimiter.countRequest(INVITATION_LIMIT, caller.viewerId);
  await runInTransaction(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    await lockTeam(db, viewerId, teamId, 'admin');
    const userId = await findInviteeId(db, viewerId, handle);
    // Checked again under the lock, since a block may have committed in between.
    await lockUserPair(db, viewerId, userId);
    await requireHunter(db, viewerId, userId);

    const membership = await db
      .selectFrom('teamMembers')
      .select('status')
      .where((eb) => eb.and({ teamId, userId }))
      .executeTakeFirst();
    if (membership?.status === 'active') {
      throw createFieldError(409, 'handle', 'already_member', 'handle is already a team member.');
    }
    if (membership) return;

    await db.insertInto('teamMembers').values({ teamId, userId, status: 'invited' }).execute();
    const members = db.selectFrom('teamMembers').where('teamId', '=', teamId);
    await requireWithinLimit('too_many_members', members);
    await notifyUsers(transaction, [userId], { event: 'team-invite', teamId });
  });
}

export function acceptInvitation(caller: Caller, teamId: string): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId, clock }) => {
    await lockTeam(db, viewerId, teamId, 'invitedOrMember');
    await db
      .updateTable('teamMembers')
      .set({ status: 'active', joinedAt: clock.now() })
      .where((eb) => eb.and({ teamId, userId: viewerId, status: 'invited' }))
      .execute();
    await requireWithinTeamLimit(db, viewerId);
  });
}
