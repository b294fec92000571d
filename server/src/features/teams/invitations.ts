import { uuidSchema } from '@kennel/domain/fields';
import { LIMITS } from '@kennel/domain/limits';
import type { Page, PageQuery } from '@kennel/domain/paging';
import type { InvitationView } from '@kennel/domain/teams/views';
import { isInvited, lockTeam } from '../../access/teams.ts';
import { canSeeHunter, lockUserPair, requireHunter } from '../../access/users.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../http/paging.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { Caller } from '../../services.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { enforceTeamLimit } from './team-limit.ts';
import { toInvitationView } from './views.ts';

const INVITATION_LIMIT: RateLimit = { name: 'team-invite', maxRequests: 100, windowMinutes: 60 };

export async function listInvitations(
  { db, viewerId }: Caller,
  { cursor }: PageQuery,
): Promise<Page<InvitationView>> {
  const lastTeamId = decodeCursor(cursor, uuidSchema);
  let query = db.selectFrom('teams').selectAll().where(isInvited(viewerId));
  if (lastTeamId) query = query.where('id', '>', lastTeamId);
  const teams = await query.orderBy('id').limit(PAGE_QUERY_LIMIT).execute();
  return createPage(teams, toInvitationView, (team) => team.id);
}

/** A block gets the same answer as an unknown handle, so that it is not revealed. */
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

async function enforceMemberLimit(db: Database, teamId: string): Promise<void> {
  const members = await db
    .selectFrom('teamMembers')
    .select('userId')
    .where('teamId', '=', teamId)
    .execute();

  const limit = LIMITS.membersPerTeam;
  if (members.length > limit) {
    const message = `A team has at most ${limit} members, invitations included.`;
    throw new ApiError(409, 'too_many_members', message, { limit });
  }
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
    await enforceMemberLimit(db, teamId);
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
    await enforceTeamLimit(db, viewerId);
  });
}
