import { sql } from 'kysely';
import { type Database, runInTransaction } from './database.ts';

// Each lock is held until the transaction ends.

/** For something that may have no row to lock yet. */
export async function lockKey(db: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}

/** Serializes the changes to one user's records, so that a rule over several rows holds at commit. */
export async function lockAccount(db: Database, userId: string): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

/** Runs `work` in a transaction that holds `lockAccount` for the caller. */
export function runWithAccountLock<Context extends { db: Database; viewerId: string }, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    await lockAccount(transaction.db, transaction.viewerId);
    return work(transaction);
  });
}
