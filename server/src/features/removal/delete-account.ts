import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';
import { requirePassword } from '../accounts/passwords.ts';
import { reassignTeams } from './team-succession.ts';

/** Every other row of the user cascades from `users`. */
export async function deleteAccount(caller: Caller, password: string): Promise<void> {
  await requirePassword(caller, password);
  await runInTransaction(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    // Blocks new references to the user, such as a team being handed over to them.
    await db.selectFrom('users').select('id').where('id', '=', viewerId).forUpdate().execute();
    await reassignTeams(transaction);
    // A meet stays with its team, but its note is the user's own text.
    await db
      .updateTable('meets')
      .set({ note: null })
      .where('noteAuthorId', '=', viewerId)
      .execute();
    await db.deleteFrom('users').where('id', '=', viewerId).execute();
  });
}
