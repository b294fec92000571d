import { sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';

/** Skips the backoff of every failed job, for tests in which a real worker is running. */
export async function retryFailedJobs(db: Database) {
  await sql`
    select pg_notify('jobs:insert', '') from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where last_error is not null and run_at > now()),
      run_at => now()
    )`.execute(db);
}
