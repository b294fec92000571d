import { requireDog } from '../../access/dogs.ts';
import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';
import { lockPack } from '../dogs/save-dog.ts';

/** The dog's private data, shares and files cascade. Its rows in outings stay, as a deleted dog. */
export function deleteDog(caller: Caller, dogId: string): Promise<void> {
  return runInTransaction(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    // Waits for any edit that is making this dog a parent, which must then stay as an ancestor.
    await lockPack(transaction);
    await requireDog(db, viewerId, dogId, 'own');
    await db.deleteFrom('dogs').where('id', '=', dogId).execute();
  });
}
