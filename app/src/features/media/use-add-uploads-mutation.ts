import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import type { PickedFile } from '@/device/picked-file.ts';
import type { UploadParent } from './uploads/pending-upload.ts';
import { useUploadQueue } from './uploads/use-upload-queue.ts';

/** Queues the files of a checked pick. Resolves once they have been copied. */
export function useAddUploadsMutation(
  parent: UploadParent,
  status: 'held' | 'queued',
): UseMutationResult<void, Error, Promise<PickedFile[]>> {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const queue = useUploadQueue();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (files) => queue.addUploads(parent, files, status),
    onError: () => showToast(t('media.pickErrors.storage'), 'error'),
  });
}
