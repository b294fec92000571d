import { PHOTO_SIZES } from '@kennel/domain/media/photo-sizes';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDevice } from '@/device/device-context.ts';
import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import { useApi, useLocalCollection } from '@/lib/session-context.ts';
import { refreshParentQueries } from './queries.ts';
import { deleteOrphanedUploads } from './uploads/delete-orphaned-uploads.ts';
import type { PendingUpload } from './uploads/pending-upload.ts';
import { createUploadQueue } from './uploads/upload-queue.ts';
import { loadUploadStore, type UploadStore } from './uploads/upload-store.ts';
import { startUploadWorker } from './uploads/upload-worker.ts';
import { UploadQueueContext } from './uploads/use-upload-queue.ts';

/** Loads the account's unsent files, and sends them for as long as it is signed in. */
export function MediaProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  const collection = useLocalCollection<PendingUpload>('uploads');
  const [store, setStore] = useState<UploadStore | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  const queue = useMemo(() => store && createUploadQueue(store, device), [store, device]);

  useEffect(() => {
    for (const size of PHOTO_SIZES) void device.trimPhotoCache(size);
  }, [device]);

  useEffect(() => {
    loadUploadStore(collection, device).then(setStore, setLoadError);
  }, [collection, device]);

  useEffect(() => {
    if (!store) return;
    void deleteOrphanedUploads(store, api);
    return startUploadWorker({
      store,
      api,
      device,
      onRefused: (refusal) => device.showToast(getFieldErrorMessage(refusal), 'error'),
      onDone: ({ type }) => refreshParentQueries(queryClient, type),
    });
  }, [store, api, device, queryClient]);

  if (loadError) throw loadError;
  return queue && <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
