import { addAbortListener, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { groupBy, noop } from 'es-toolkit';
import { run, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';
import type { Job } from './job.ts';
import { createWorkerOptions } from './worker-options.ts';

const RESTART_DELAY_MS = 1_000;
const UNLOCK_CHECKS_PER_TIMEOUT = 5;

/** Resolves when the jobs in progress have ended. */
export type StopWorker = () => Promise<void>;

/** graphile-worker would leave the jobs of a killed process locked for four hours. */
async function unlockStalledJobs(db: Database, jobTimeoutSeconds: number): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${jobTimeoutSeconds})
    ))`.execute(db);
}

async function runUntilInterrupted(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const runner = await run(options);
  // `stop` rejects when the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(noop);
  // graphile-worker caches its first query per `options` object, even when that query has failed.
  // The stop is deferred until the worker that emits this event has handled the error.
  runner.events.once('worker:getJob:error', () => setImmediate(stopRunner));
  const abortListener = addAbortListener(signal, stopRunner);
  try {
    // After a failure to store a job's result, the runner shuts down, but `runner.promise` may
    // never settle. Its replacement therefore starts when the shutdown begins.
    await Promise.race([runner.promise, once(runner.events, 'pool:gracefulShutdown')]);
    stopRunner();
    if (signal.aborted) await runner.promise;
  } finally {
    abortListener[Symbol.dispose]();
  }
}

/** Each outside service gets a runner of its own, so that one that hangs delays only its jobs. */
export function startWorker(
  services: Services,
  pool: pg.Pool,
  jobs: Job[],
  jobTimeoutSeconds: number,
): StopWorker {
  const { db, logger } = services;
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatUntilAborted(delayMs: number, task: () => Promise<void>): Promise<void> {
    while (!signal.aborted) {
      await task().catch((err: unknown) => logger.warn({ err }, 'job worker interrupted'));
      // Rejects only on abort, which ends the loop.
      await setTimeout(delayMs, undefined, { signal }).catch(noop);
    }
  }

  const jobGroups = Object.values(groupBy(jobs, (job) => job.outsideService ?? 'none'));
  const runnerLoops = jobGroups.map((jobGroup) =>
    repeatUntilAborted(RESTART_DELAY_MS, () =>
      runUntilInterrupted(createWorkerOptions(services, pool, jobGroup), signal),
    ),
  );
  const unlockLoop = repeatUntilAborted(
    (jobTimeoutSeconds * 1000) / UNLOCK_CHECKS_PER_TIMEOUT,
    () => unlockStalledJobs(db, jobTimeoutSeconds),
  );
  return async () => {
    controller.abort();
    await Promise.all([...runnerLoops, unlockLoop]);
  };
}
