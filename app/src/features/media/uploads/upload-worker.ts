import type { FieldError } from '@kennel/domain/errors';
import { onlineManager } from '@tanstack/react-query';
import type { Device } from '@/device/device.ts';
import type { ApiClient } from '@/lib/api.ts';
import { createRetryLoop, type RetryLoop } from '@/lib/retry-loop.ts';
import { isUploadDue, type PendingUpload, type UploadParent } from './pending-upload.ts';
import { sendUpload, type SendOutcome } from './send-upload.ts';
import type { UploadStore } from './upload-store.ts';

// Long, because every attempt sends the whole file again over the user's data plan.
const RETRY_DELAYS = { firstDelayMs: 15_000, maxDelayMs: 10 * 60_000 };

interface WorkerOptions {
  store: UploadStore;
  api: ApiClient;
  device: Device;
  /** Awaited before the upload leaves the store, so that its image never leaves the screen. */
  onDone: (parent: UploadParent) => Promise<void>;
  onRefused: (refusal: FieldError) => void;
}

/** Sends uploads one at a time, which suits a weak signal. */
export function startUploadWorker({
  store,
  api,
  device,
  onDone,
  onRefused,
}: WorkerOptions): RetryLoop {
  const retryLoop = createRetryLoop(sendAll, RETRY_DELAYS);
  let attempt: { upload: PendingUpload; controller: AbortController } | null = null;
  let isStopped = false;

  function findNextUpload(failedIds: Set<string>): PendingUpload | undefined {
    if (isStopped || !onlineManager.isOnline()) return undefined;
    const dueUploads = store
      .listUploads()
      .filter(isUploadDue)
      .filter(({ id, status }) => status === 'queued' || !failedIds.has(id));
    // A video can take many minutes, so photos do not wait behind it.
    return dueUploads.find(({ kind }) => kind !== 'video') ?? dueUploads[0];
  }

  async function recordOutcome(upload: PendingUpload, outcome: SendOutcome): Promise<void> {
    if (outcome.status === 'done') return store.deleteUpload(upload.id);
    if (outcome.status === 'refused') onRefused(outcome.refusal);
    if (upload.status !== 'cancelled') await store.saveUpload({ ...upload, ...outcome });
  }

  async function attemptUpload(upload: PendingUpload): Promise<SendOutcome> {
    function onProgress(sentBytes: number): void {
      const percent = Math.floor((100 * sentBytes) / upload.bytes);
      store.state.setState({ progress: { uploadId: upload.id, percent } });
    }

    attempt = { upload, controller: new AbortController() };
    const { signal } = attempt.controller;
    onProgress(0);
    const outcome = await sendUpload({ api, device, signal, onProgress }, upload);
    if (outcome.status === 'done') await onDone(upload.parent);
    attempt = null;
    store.state.setState({ progress: null });
    if (!signal.aborted) await recordOutcome(upload, outcome);
    return outcome;
  }

  async function sendAll(): Promise<void> {
    const failedIds = new Set<string>();
    for (let upload = findNextUpload(failedIds); upload; upload = findNextUpload(failedIds)) {
      if ((await attemptUpload(upload)).status === 'failed') failedIds.add(upload.id);
    }
    if (failedIds.size > 0) throw new Error(`${failedIds.size} uploads failed`);
  }

  const unsubscribeFromStore = store.state.subscribe(({ uploads }, previous) => {
    // Records are immutable, so a missing one has been cancelled or deleted.
    if (attempt && !uploads.includes(attempt.upload)) attempt.controller.abort();
    const changedUploads = uploads.filter((upload) => !previous.uploads.includes(upload));
    if (changedUploads.some(({ status }) => status === 'queued' || status === 'cancelled')) {
      void retryLoop.run();
    }
  });

  return {
    ...retryLoop,
    stop() {
      isStopped = true;
      unsubscribeFromStore();
      retryLoop.stop();
      attempt?.controller.abort();
    },
  };
}
