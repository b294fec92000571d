import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PendingUpload } from './pending-upload.ts';
import type { UploadQueue } from './upload-queue.ts';

export const UploadQueueContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  const queue = use(UploadQueueContext);
  if (!queue) throw new Error('useUploadQueue requires a signed-in route');
  return queue;
}

/** The unsent files of an outing or a dog, or of the whole account without `parentId`. */
export function usePendingUploads(parentId?: string): PendingUpload[] {
  return useStore(
    useUploadQueue().state,
    useShallow(({ uploads }) =>
      uploads.filter(
        ({ parent, status }) => status !== 'cancelled' && (!parentId || parent.id === parentId),
      ),
    ),
  );
}

/** The percentage sent, or null unless this upload is the one being sent. */
export function useUploadPercent(uploadId: string): number | null {
  return useStore(useUploadQueue().state, ({ progress }) =>
    progress?.uploadId === uploadId ? progress.percent : null,
  );
}
