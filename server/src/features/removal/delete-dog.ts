import { requireDog } from '../../access/dogs.ts';
import { runWithAccountLock } from '../../db/locks.ts';
import type { Caller } from '../../services.ts';

/** The dog's private data, shares and files cascade. Its rows in outings stay, as a deleted dog. */
export function deleteDog(caller: Caller, dogId: string): Promise<void> {
  // The lock waits for any edit that is making this dog a parent, which must then stay an ancestor.
  return runWithAccountLock(caller, async ({ db, viewerId }) => {
    await requireDog(db, viewerId, dogId, 'own');
    await db.deleteFrom('dogs').where('id', '=', dogId).execute();
  });
}
