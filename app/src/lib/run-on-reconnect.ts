import { focusManager, onlineManager } from '@tanstack/react-query';
import type { RetryLoop } from './retry-loop.ts';

/** Runs `retryLoop` now, on reconnection and on return to the app. Returns the unsubscriber. */
export function runOnReconnect(retryLoop: RetryLoop): () => void {
  function handleChange(isActive: boolean): void {
    if (isActive) void retryLoop.run();
  }

  void retryLoop.run();
  const unsubscribers = [
    onlineManager.subscribe(handleChange),
    focusManager.subscribe(handleChange),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
