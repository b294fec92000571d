import { sql } from 'kysely';
import type { Job } from '../../jobs/job.ts';

/** graphile-worker keeps such a job for ever, so its payload would outlive a deleted account. */
export const deleteExhaustedJobsJob: Job = {
  name: 'delete-exhausted-jobs',
  schedule: '23 3 * * *',
  async run({ db }) {
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
      ))`.execute(db);
  },
};

export const removalJobs: Job[] = [deleteExhaustedJobsJob];
