import { lockTeam, requireTeam } from '../../access/teams.ts';
import { runInTransaction } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { notifyUsers } from '../notifications/notify.ts';

/**
 * Ends a membership or an invitation: the caller's own, or anyone's if the caller is the admin.
 * The member's dog shares and meet replies cascade.
 */
export function removeMember(caller: Caller, teamId: string, userId: string): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId }) => {
    const role = userId === viewerId ? 'invitedOrMember' : 'admin';
    const team = await lockTeam(db, viewerId, teamId, role);
    if (userId === team.adminId) {
      throw new ApiError(
        409,
        'admin_cannot_leave',
        'userId is the admin. Set another admin first.',
      );
    }
    await db
      .deleteFrom('teamMembers')
      .where((eb) => eb.and({ teamId, userId }))
      .execute();
  });
}

/** Call it in a transaction that holds the team's lock. */
export async function setAdmin(caller: Caller, teamId: string, adminId: string): Promise<void> {
  await caller.db.updateTable('teams').set({ adminId }).where('id', '=', teamId).execute();
  await notifyUsers(caller, [adminId], { event: 'team-admin', teamId });
}

export function handOverTeam(caller: Caller, teamId: string, userId: string): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    await lockTeam(transaction.db, caller.viewerId, teamId, 'admin');
    await requireTeam(transaction.db, userId, teamId, 'member');
    await setAdmin(transaction, teamId, userId);
  });
}
