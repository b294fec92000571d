import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// Phones store this name with the registration, so it must not change between releases.
const TASK_NAME = 'send-queued-records';
// The shortest interval that the library supports.
const INTERVAL_MINUTES = 15;

let lastRun: Promise<unknown> = Promise.resolve();

export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () => {
    lastRun = runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    );
    return lastRun;
  });
}

/** While the task is enabled, the system runs it at times of its choosing, and only with a network. */
export async function setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled) return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  // Unregistering cancels a run on Android, and on iOS keeps it from reporting its end.
  await lastRun;
  await unregisterTaskAsync(TASK_NAME);
}
