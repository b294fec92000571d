import type { Database } from '../../db/database.ts';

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

/** Passes each team of `adminId` to its longest-standing member, or deletes it if there is none. */
export async function reassignTeams(db: Database, adminId: string): Promise<void> {
  const teams = await db
    .selectFrom('teams')
    .select('id')
    .where('adminId', '=', adminId)
    .forNoKeyUpdate()
    .execute();

  for (const { id } of teams) {
    const successorId = await findSuccessorId(db, id, adminId);
    if (successorId) {
      await db.updateTable('teams').set({ adminId: successorId }).where('id', '=', id).execute();
    } else {
      await db.deleteFrom('teams').where('id', '=', id).execute();
    }
  }
}
