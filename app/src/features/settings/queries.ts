import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useUploadQueue } from '@/features/media/uploads/use-upload-queue.ts';
import { useAppServices } from '@/lib/app-services.ts';
import { deleteLocalCollections } from '@/lib/local-collection.ts';
import { useSession } from '@/lib/session-context.ts';

export function useDeleteAccountMutation(): UseMutationResult<void, Error, { password: string }> {
  const session = useSession();
  const uploadQueue = useUploadQueue();
  const { database } = useAppServices();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (json) => {
      await session.api.me.deletion.$post({ json });
      await uploadQueue.deleteAllUploads();
      await session.end();
      await deleteLocalCollections(database, session.accountId);
    },
  });
}
