import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';

/** Runs at least once. A rejection is retried with exponential backoff. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC, for a recurring job. */
  schedule?: string;
  /** The service that the job calls, and that may hang. */
  outsideService?: 'mail' | 'media-store' | 'push' | 'weather';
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

// Lower values run first, and the default is 0.
const BULK_PRIORITY = 1;

/** Queues one job per payload in one query. They yield to single jobs, such as a sign-up code. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: Payload[],
  runAt: Date,
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    run_at: runAt,
    max_attempts: job.maxAttempts,
    priority: BULK_PRIORITY,
  }));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))`.execute(db);
}
