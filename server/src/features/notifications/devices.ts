import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';

export async function unregisterDevice({ db, sessionId }: Caller): Promise<void> {
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}

/** A token moves to the last session that registers it, which covers a sign-out made offline. */
export function registerDevice(caller: Caller, pushToken: string): Promise<void> {
  return runInTransaction(caller, async (tx) => {
    const holder = { sessionId: tx.sessionId, userId: tx.viewerId };
    await unregisterDevice(tx);
    await tx.db
      .insertInto('devices')
      .values({ pushToken, ...holder })
      .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(holder))
      .execute();
  });
}
