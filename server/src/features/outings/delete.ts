import { requireOuting } from '../../access/outings.ts';
import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';
import { lockOutingId } from './store.ts';

/** Leaves a tombstone, so that a late retry of a save cannot create the outing again. */
export function deleteOuting(caller: Caller, outingId: string): Promise<void> {
  return runInTransaction(caller, async ({ db, viewerId }) => {
    await lockOutingId(db, outingId);
    await requireOuting(db, viewerId, outingId, 'edit');
    await db.deleteFrom('outings').where('id', '=', outingId).execute();
    await db.insertInto('outingTombstones').values({ id: outingId, authorId: viewerId }).execute();
  });
}
