import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';

/** Runs at least once. A rejection is retried with exponential backoff. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC, for a recurring job. */
  schedule?: string;
  /** Defaults to 25, which spans about four days. */
  maxAttempts?: number;
  run(services: Services, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
}

/** Pass the transaction of the change that causes the job, so that both commit or neither. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}, max_attempts => ${job.maxAttempts ?? null}, job_key => ${jobKey ?? null}
    )`.execute(db);
}
