import { parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Services } from '../services.ts';
import type { Job } from './job.ts';
import { createQueueLogger } from './queue-logger.ts';

// Open-Meteo's free host allows about five requests at once.
const CONCURRENT_JOBS = 4;

function createTask(services: Services, job: Job): Task {
  return async (payload, { job: { attempts, max_attempts: maxAttempts } }) => {
    try {
      await job.run(services, payload);
    } catch (err) {
      const level = attempts < maxAttempts ? 'warn' : 'error';
      services.logger[level]({ err, job: job.name, attempts, maxAttempts }, 'job failed');
      // The queue stores the message, and that of `err` can hold user data.
      throw new Error('See "job failed" in the log.', { cause: err });
    }
  };
}

/** Builds the options of graphile-worker's `run` and `runOnce`. */
export function createWorkerOptions(services: Services, pool: pg.Pool, jobs: Job[]): RunnerOptions {
  const cronItems = jobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts, jobKey: name } }] : [],
  );
  return {
    pgPool: pool,
    logger: createQueueLogger(services.logger),
    noHandleSignals: true,
    concurrency: CONCURRENT_JOBS,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(services, job)])),
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a connection lost while a job's result is stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
