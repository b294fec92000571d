import { parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Services } from '../services.ts';
import type { Job } from './job.ts';
import { createQueueLogger } from './queue-logger.ts';

/** Builds the options of graphile-worker's `run` and `runOnce`. */
export function createWorkerOptions(services: Services, pool: pg.Pool, jobs: Job[]): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(services, payload),
  ]);
  const cronItems = jobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts, jobKey: name } }] : [],
  );
  return {
    pgPool: pool,
    logger: createQueueLogger(services.logger),
    noHandleSignals: true,
    concurrency: 8,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
  };
}
