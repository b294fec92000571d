import { extname } from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { createDamagedFileError } from './cleaned-file.ts';

const TASK_TIMEOUT_MS = 90_000;
const IDLE_TIMEOUT_MS = 10_000;

// A corrupt index can send a parser past the time or memory limit, on every retry too.
function isResourceLimitError(error: unknown): boolean {
  const code = error instanceof Error && ('code' in error ? error.code : error.name);
  return code === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/**
 * Returns a function that runs the default export of the sibling module `moduleName` in a worker
 * thread, one call at a time. A bundler must emit that module beside the code that calls this.
 */
export function createWorkerTask<Input, Output>(
  moduleName: string,
): (input: Input) => Promise<Output> {
  const pool = new Piscina<Input, Output>({
    // The extension is .ts in the source tree and .js in a build.
    filename: new URL(moduleName + extname(import.meta.url), import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    // Requests get the processor first.
    niceIncrement: 5,
    // WebAssembly memory is released only when its thread ends.
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
  // Queued here rather than in the pool, so that waiting does not count towards the timeout.
  const runExclusively = pLimit(1);
  return (input) =>
    runExclusively(async () => {
      try {
        return await pool.run(input, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
      } catch (error) {
        throw isResourceLimitError(error) ? createDamagedFileError() : error;
      }
    });
}
