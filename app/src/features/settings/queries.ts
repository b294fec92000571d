import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOutbox } from '@/features/outings/drafts/outbox-context.ts';
import { useAppServices } from '@/lib/app-services.ts';
import { deleteLocalCollections } from '@/lib/local-collection.ts';
import { useSession } from '@/lib/session-context.ts';

export function useDeleteAccountMutation(): UseMutationResult<void, Error, { password: string }> {
  const session = useSession();
  const outbox = useOutbox();
  const { database } = useAppServices();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (json) => {
      await session.api.me.deletion.$post({ json });
      for (const { outingId } of outbox.drafts.state.getState())
        await outbox.discardDraft(outingId);
      await session.end();
      await deleteLocalCollections(database, session.accountId);
    },
  });
}
