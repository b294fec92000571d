import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Logger } from 'pino';
import { createQueueLogger } from '../jobs/queue-logger.ts';
import { connectDatabase } from './database.ts';
import { MIGRATIONS } from './migration-list.ts';

async function getMigrations(): Promise<Record<string, Migration>> {
  const entries = Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    },
  ]);
  return Object.fromEntries(entries);
}

/** Brings the tables and the job queue up to date. Safe to call from several processes at once. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const { db, pool } = connectDatabase(databaseUrl, logger, { queryTimeoutMs: 0 });
  try {
    await db.connection().execute(async (lockConnection) => {
      // Released when the pool closes.
      await sql`select pg_advisory_lock(hashtext('migrations'))`.execute(lockConnection);
      await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });
      const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
      if (error) throw error;
    });
  } finally {
    await pool.end();
  }
}
