import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { enqueueJob, type Job } from '../../src/jobs/job.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { createLogger } from '../../src/logger.ts';
import { setUpTestApi } from '../support/test-api.ts';

const JOB_TIMEOUT_SECONDS = 300;
const api = setUpTestApi({ logger: createLogger('silent') });

/** A sequence counts the attempts, since a rollback does not undo `nextval`. */
function failFirstJobCompletion() {
  return sql`
    create sequence completions;
    create function fail_first_completion() returns trigger language plpgsql as $$ begin
      if nextval('public.completions') = 1 then raise 'completion failed'; end if;
      return old;
    end $$;
    create trigger fail_first_completion before delete on graphile_worker._private_jobs
      for each row execute function fail_first_completion()`.execute(api.db);
}

async function countCompletions() {
  const { rows } =
    await sql`select last_value::int * is_called::int as count from completions`.execute(api.db);
  return rows[0].count;
}

test("jobs still run after a failure to store one job's result", async () => {
  await failFirstJobCompletion();
  const resolvers: (() => void)[] = [];
  const heldJob: Job = {
    name: 'held',
    run: () => new Promise((resolve) => resolvers.push(resolve)),
  };
  const laterJob: Job = { name: 'later', run: vi.fn() };
  onTestFinished(startWorker(api.services, api.pool, [heldJob, laterJob], JOB_TIMEOUT_SECONDS));
  await Promise.all([1, 2, 3, 4].map(() => enqueueJob(api.db, heldJob, {})));
  await expect.poll(() => resolvers).toHaveLength(4);

  for (const [index, finishJob] of resolvers.entries()) {
    finishJob();
    await expect.poll(countCompletions).toBe(index + 1);
  }
  await enqueueJob(api.db, laterJob, {});

  await expect.poll(() => laterJob.run).toHaveBeenCalled();
});
