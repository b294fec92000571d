import { createWorkerTask } from '../../../worker-task.ts';
import { createDamagedFileError } from './cleaned-file.ts';

/** Returns a function that runs the sibling module `moduleName` in a worker thread. */
export function createCleaningTask<Input, Output>(
  moduleName: string,
): (input: Input) => Promise<Output> {
  return createWorkerTask({
    moduleUrl: new URL(moduleName, import.meta.url),
    timeoutMs: 90_000,
    // WebAssembly memory is released only when its thread ends.
    idleTimeoutMs: 10_000,
    // A corrupt index can send a parser past the time or memory limit, on every retry too.
    createLimitError: createDamagedFileError,
  });
}
