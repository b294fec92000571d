import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '@/lib/session-context.ts';

export function useDeleteAccountMutation(): UseMutationResult<void, Error, { password: string }> {
  const session = useSession();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (json) => {
      await session.api.me.deletion.$post({ json });
      await session.end();
    },
  });
}
