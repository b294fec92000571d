import { createStore, type StoreApi } from 'zustand/vanilla';

const DEFAULT_DELAYS = { firstDelayMs: 2_000, maxDelayMs: 60_000 };

export interface RetryLoop {
  /** `error` is that of the last run, or null if it succeeded. */
  state: StoreApi<{ error: unknown }>;
  /** Runs the task as soon as any run in progress has ended. Never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs `task` on demand, one run at a time, and again with exponential backoff while it rejects. */
export function createRetryLoop(
  task: () => Promise<void>,
  { firstDelayMs, maxDelayMs } = DEFAULT_DELAYS,
): RetryLoop {
  const state = createStore<{ error: unknown }>(() => ({ error: null }));
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  let isStopped = false;
  let retryDelayMs = firstDelayMs;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptTask(): Promise<void> {
    isRunWaiting = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    try {
      await task();
      state.setState({ error: null });
      retryDelayMs = firstDelayMs;
    } catch (error) {
      state.setState({ error });
      if (!isStopped) retryTimer = setTimeout(() => void scheduleRun(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, maxDelayMs);
    }
  }

  function scheduleRun(): Promise<void> {
    if (!isRunWaiting) lastRun = lastRun.then(attemptTask);
    isRunWaiting = true;
    return lastRun;
  }

  return {
    state,
    run: scheduleRun,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
