import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Device } from '@/device/device.ts';
import type { ApiClient } from '@/lib/api.ts';
import type { PendingUpload, UploadParent } from './pending-upload.ts';
import { sendUpload } from './send-upload.ts';
import type { UploadStore } from './upload-store.ts';

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

interface WorkerOptions {
  store: UploadStore;
  api: ApiClient;
  device: Device;
  /** Awaited before the upload leaves the store, so that its picture never leaves the screen. */
  refreshParent: (parent: UploadParent) => Promise<void>;
}

/** Sends queued uploads one at a time, which suits a weak signal. Returns a function that stops it. */
export function startUploadWorker({
  store,
  api,
  device,
  refreshParent,
}: WorkerOptions): () => void {
  let attempt: { upload: PendingUpload; controller: AbortController } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;
  const failedCancellationIds = new Set<string>();

  function isDue({ id, status }: PendingUpload): boolean {
    return status === 'queued' || (status === 'cancelled' && !failedCancellationIds.has(id));
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined) return;
    retryTimer = setTimeout(retryFailures, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function retryFailures(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if (!onlineManager.isOnline()) return;
    failedCancellationIds.clear();
    for (const upload of store.listUploads()) {
      if (upload.status === 'failed') void store.saveUpload({ ...upload, status: 'queued' });
    }
    startNextAttempt();
  }

  async function runAttempt(upload: PendingUpload, signal: AbortSignal): Promise<void> {
    function onProgress(sentBytes: number): void {
      const percent = Math.floor((100 * sentBytes) / upload.bytes);
      store.state.setState({ progress: { uploadId: upload.id, percent } });
    }

    onProgress(0);
    const outcome = await sendUpload({ api, device, signal, onProgress }, upload);
    if (outcome.status === 'done') await refreshParent(upload.parent);
    if (signal.aborted) return;

    if (outcome.status === 'done') {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return store.deleteUpload(upload.id);
    }
    if (outcome.status === 'refused') return store.saveUpload({ ...upload, ...outcome });
    scheduleRetry();
    if (upload.status === 'cancelled') failedCancellationIds.add(upload.id);
    else await store.saveUpload({ ...upload, status: 'failed' });
  }

  function startNextAttempt(): void {
    if (attempt || isStopped || !onlineManager.isOnline()) return;
    const dueUploads = store.listUploads().filter(isDue);
    // A video can take many minutes, so photos do not wait behind it.
    const upload = dueUploads.find(({ kind }) => kind !== 'video') ?? dueUploads[0];
    if (!upload) return;
    attempt = { upload, controller: new AbortController() };
    void runAttempt(upload, attempt.controller.signal).finally(() => {
      attempt = null;
      store.state.setState({ progress: null });
    });
  }

  function handleStoreChange(): void {
    // Records are immutable, so a missing one has been cancelled or deleted.
    if (attempt && !store.listUploads().includes(attempt.upload)) attempt.controller.abort();
    startNextAttempt();
  }

  const unsubscribers = [
    store.state.subscribe(handleStoreChange),
    onlineManager.subscribe(retryFailures),
    focusManager.subscribe((isFocused) => {
      if (isFocused) retryFailures();
    }),
  ];
  retryFailures();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearTimeout(retryTimer);
    attempt?.controller.abort();
  };
}
