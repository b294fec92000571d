import { extname } from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

interface WorkerTaskOptions {
  /** Without its extension. */
  moduleUrl: URL;
  timeoutMs: number;
  /** How long an unused thread keeps its memory. */
  idleTimeoutMs: number;
  /** The error to throw when a call exceeds the time or memory limit. */
  createLimitError: () => Error;
}

function isResourceLimitError(error: unknown): boolean {
  const code = error instanceof Error && ('code' in error ? error.code : error.name);
  return code === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Returns a function that runs a module's default export in a worker thread, one call at a time. */
export function createWorkerTask<Input, Output>({
  moduleUrl,
  timeoutMs,
  idleTimeoutMs,
  createLimitError,
}: WorkerTaskOptions): (input: Input) => Promise<Output> {
  const pool = new Piscina<Input, Output>({
    // The extension is .ts in the source tree and .js in a build.
    filename: moduleUrl.href + extname(import.meta.url),
    minThreads: 0,
    maxThreads: 1,
    // Requests get the processor first.
    niceIncrement: 5,
    idleTimeout: idleTimeoutMs,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
  // Queued here rather than in the pool, so that waiting does not count towards the timeout.
  const runExclusively = pLimit(1);
  return (input) =>
    runExclusively(async () => {
      try {
        return await pool.run(input, { signal: AbortSignal.timeout(timeoutMs) });
      } catch (error) {
        throw isResourceLimitError(error) ? createLimitError() : error;
      }
    });
}
