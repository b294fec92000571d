import { runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import type { TestServer } from './test-server.ts';

// PostgreSQL's clock, not the test clock, dated the jobs queued without `runAt` and the retries.
const MOVE_JOBS_TO_TEST_TIME = `
  select from graphile_worker.reschedule_jobs(
    array(
      select id from graphile_worker.jobs
      where attempts < max_attempts and case when attempts = 0 then run_at = updated_at else $2 end
    ),
    run_at => $1
  )`;

/** Runs the jobs due on the test clock and those they queue. Earlier failures are retried once. */
export async function runDueJobs({ pool, clock, workerOptions }: TestServer) {
  async function moveJobs(includeFailed: boolean) {
    const { rowCount } = await pool.query(MOVE_JOBS_TO_TEST_TIME, [clock.now(), includeFailed]);
    return rowCount;
  }

  vi.setSystemTime(clock.now());
  try {
    await moveJobs(true);
    do {
      await runOnce({ ...workerOptions, concurrency: 1, useNodeTime: true });
    } while (await moveJobs(false));
  } finally {
    vi.useRealTimers();
  }
}
