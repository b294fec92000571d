import { type Database, runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';
import { requirePassword } from '../accounts/passwords.ts';
import { reassignTeams } from './team-succession.ts';

/**
 * A meet stays with its team, without the note that the user wrote. The cascade cannot clear these
 * references: the trigger on `outings` updates the meet first, which checks its foreign keys again.
 */
async function detachMeets(db: Database, userId: string): Promise<void> {
  const meets = db.updateTable('meets');
  await meets.set({ note: null, noteAuthorId: null }).where('noteAuthorId', '=', userId).execute();
  await meets.set({ plannerId: null }).where('plannerId', '=', userId).execute();
}

/** Every other row of the user cascades from `users`. */
export async function deleteAccount(caller: Caller, password: string): Promise<void> {
  await requirePassword(caller, password);
  await runInTransaction(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    // Blocks new references to the user, such as a team being handed over to them.
    await db.selectFrom('users').select('id').where('id', '=', viewerId).forUpdate().execute();
    await reassignTeams(transaction);
    await detachMeets(db, viewerId);
    await db.deleteFrom('users').where('id', '=', viewerId).execute();
  });
}
