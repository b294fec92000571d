import type { Database } from '../../db/database.ts';
import type { Caller } from '../../services.ts';
import { setAdmin } from '../teams/members.ts';

async function findSuccessorId(
  db: Database,
  teamId: string,
  adminId: string,
): Promise<string | undefined> {
  const successor = await db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select('users.id')
    .where('teamId', '=', teamId)
    .where('status', '=', 'active')
    .where('userId', '<>', adminId)
    // A suspended user cannot sign in, so comes last.
    .orderBy((eb) => eb('users.suspendedAt', 'is not', null))
    .orderBy('joinedAt')
    .orderBy('users.handle')
    .limit(1)
    // Skips a member whose own account is being deleted concurrently.
    .forKeyShare('users')
    .executeTakeFirst();
  return successor?.id;
}

/** Passes each team of the caller to its longest-standing member, or deletes it if there is none. */
export async function reassignTeams(caller: Caller): Promise<void> {
  const { db, viewerId: adminId } = caller;
  const teams = await db
    .selectFrom('teams')
    .select('id')
    .where('adminId', '=', adminId)
    .forNoKeyUpdate()
    .execute();

  for (const { id } of teams) {
    const successorId = await findSuccessorId(db, id, adminId);
    if (successorId) await setAdmin(caller, id, successorId);
    else await db.deleteFrom('teams').where('id', '=', id).execute();
  }
}
