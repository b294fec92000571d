import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';

const RESTART_DELAY_MS = 1_000;
const UNLOCK_CHECKS_PER_TIMEOUT = 5;

/** graphile-worker would leave the jobs of a killed process locked for four hours. */
async function unlockStalledJobs(db: Database, jobTimeoutSeconds: number): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${jobTimeoutSeconds})
    ))`.execute(db);
}

async function runUntilAborted(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const runner = await run(options);
  // `stop` rejects when the runner is already stopping by itself.
  const abortListener = addAbortListener(signal, () => void runner.stop().catch(() => {}));
  try {
    await runner.promise;
  } finally {
    abortListener[Symbol.dispose]();
  }
}

/** Runs jobs until the returned function is called, which waits for those in progress. */
export function startWorker(
  { db, logger }: Services,
  options: RunnerOptions,
  jobTimeoutSeconds: number,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatUntilAborted(delayMs: number, task: () => Promise<void>): Promise<void> {
    while (!signal.aborted) {
      await task().catch((err: unknown) => logger.warn({ err }, 'job worker interrupted'));
      // Rejects only on abort, which ends the loop.
      await setTimeout(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = [
    // The runner stops by itself when a database connection is cut in the middle of a query.
    repeatUntilAborted(RESTART_DELAY_MS, () => runUntilAborted(options, signal)),
    repeatUntilAborted((jobTimeoutSeconds * 1000) / UNLOCK_CHECKS_PER_TIMEOUT, () =>
      unlockStalledJobs(db, jobTimeoutSeconds),
    ),
  ];
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
