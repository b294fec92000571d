import type { Device } from '@/device/device.ts';
import { isUploadDue } from '@/features/media/uploads/pending-upload.ts';
import type { UploadQueue } from '@/features/media/uploads/upload-queue.ts';
import type { Outbox } from '@/features/outings/drafts/outbox.ts';
import { createRetryLoop } from '@/lib/retry-loop.ts';

/** Enables the task only while something is queued, to spare the battery. Returns its canceller. */
export function scheduleBackgroundTask(
  { drafts, sender }: Outbox,
  uploadQueue: UploadQueue,
  device: Device,
): () => void {
  let isEnabled: boolean | undefined;
  // One call at a time, since a slow registration must not outlast the call that undoes it.
  const registration = createRetryLoop(() => device.setBackgroundTaskEnabled(isEnabled === true));

  function setEnabled(nextIsEnabled: boolean): void {
    if (nextIsEnabled === isEnabled) return;
    isEnabled = nextIsEnabled;
    void registration.run();
  }

  function handleQueueChange(): void {
    // A pending deletion leaves no draft: only a run of the sender finds it, and then sets `error`.
    const senderState = sender.state.getState();
    const hasSenderRun = senderState !== sender.state.getInitialState();
    const hasQueuedRecords =
      senderState.error !== null ||
      drafts.state.getState().some(({ submission, refusal }) => submission && !refusal) ||
      uploadQueue.state.getState().uploads.some(isUploadDue);
    if (hasQueuedRecords || hasSenderRun) setEnabled(hasQueuedRecords);
  }

  handleQueueChange();
  const unsubscribers = [drafts, sender, uploadQueue].map(({ state }) =>
    state.subscribe(handleQueueChange),
  );
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    setEnabled(false);
  };
}
