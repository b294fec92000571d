import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import type { RetryLoop } from '@/lib/retry-loop.ts';
import type { SenderContext } from '@/lib/sender-context.ts';
import { refreshParentQueries } from '../queries.ts';
import { deleteOrphanedUploads } from './delete-orphaned-uploads.ts';
import { createUploadQueue, type UploadQueue } from './upload-queue.ts';
import { loadUploadStore } from './upload-store.ts';
import { startUploadWorker } from './upload-worker.ts';

export async function loadUploads(
  context: SenderContext,
): Promise<{ uploadQueue: UploadQueue; uploadSender: RetryLoop }> {
  const { api, device, queryClient, getCollection, showToast } = context;
  const store = await loadUploadStore(getCollection('uploads'), device);
  void deleteOrphanedUploads(store, api);
  return {
    uploadQueue: createUploadQueue(store, device),
    uploadSender: startUploadWorker({
      store,
      api,
      device,
      onRefused: (refusal) => showToast(getFieldErrorMessage(refusal), 'error'),
      onDone: ({ type }) => refreshParentQueries(queryClient, type),
    }),
  };
}
