import { runInTransaction } from '../../db/database.ts';
import type { Caller } from '../../services.ts';

/** A session has one token, and a token belongs to the last session that registered it. */
export function registerDevice(caller: Caller, pushToken: string): Promise<void> {
  return runInTransaction(caller, async ({ db, sessionId, viewerId: userId }) => {
    // An unchanged token keeps its row, to which queued pushes refer.
    await db
      .deleteFrom('devices')
      .where('sessionId', '=', sessionId)
      .where('pushToken', '<>', pushToken)
      .execute();
    await db
      .insertInto('devices')
      .values({ pushToken, sessionId, userId })
      .onConflict((conflict) => conflict.column('pushToken').doUpdateSet({ sessionId, userId }))
      .execute();
  });
}

export async function unregisterDevice({ db, sessionId }: Caller): Promise<void> {
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}
