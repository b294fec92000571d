import { requireDog } from '../../access/dogs.ts';
import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';

/** The dog's private data, shares and files cascade. Its rows in outings stay, as a deleted dog. */
export function deleteDog(caller: Caller, dogId: string): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId }) => {
    await requireDog(db, viewerId, dogId, 'own');
    await db.deleteFrom('dogs').where('id', '=', dogId).execute();
  });
}
