import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import type { PickedFile } from '@/device/picked-file.ts';
import type { UploadParent } from './uploads/pending-upload.ts';
import { useUploadQueue } from './uploads/use-upload-queue.ts';

/** Queues the files of a checked pick. Resolves to their count once they have been copied. */
export function useAddUploadsMutation(
  parent: UploadParent,
  status: 'held' | 'queued',
): UseMutationResult<number, Error, Promise<PickedFile[]>> {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const queue = useUploadQueue();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(files) {
      await queue.addUploads(parent, files, status);
      return (await files).length;
    },
    onError: () => showToast(t('media.pickErrors.storage'), 'error'),
  });
}
