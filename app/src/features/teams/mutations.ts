import type { InvitationInput, TeamInput } from '@kennel/domain/teams/schemas';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import { DOGS_KEY } from '@/features/dogs/queries.ts';
import { NOTIFICATIONS_KEY } from '@/features/notifications/queries.ts';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { useApi } from '@/lib/session-context.ts';
import { useMe } from '@/lib/use-me.ts';
import { TEAMS_KEY } from './queries.ts';

type TeamMutation<Input = void> = UseMutationResult<unknown, Error, Input>;

/** Stays pending until the teams and the pack show the change, or the reason for its refusal. */
function useTeamMutation<Input = void>(
  options: UseMutationOptions<unknown, Error, Input>,
): TeamMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSettled: () => {
      // The inbox omits an answered invitation and the meets of a former team.
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      return Promise.all([
        queryClient.invalidateQueries({ queryKey: TEAMS_KEY }),
        queryClient.invalidateQueries({ queryKey: DOGS_KEY }),
      ]);
    },
  });
}

export function useSaveTeamMutation(id: string): TeamMutation<TeamInput> {
  const api = useApi();
  return useTeamMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => api.teams[':id'].$put({ param: { id }, json }),
  });
}

export function useDeleteTeamMutation(id: string, onSuccess: () => void): TeamMutation {
  const api = useApi();
  return useTeamMutation({
    mutationFn: () => ignoreNotFound(api.teams[':id'].$delete({ param: { id } })),
    onSuccess,
  });
}

export function useInviteMutation(id: string): TeamMutation<InvitationInput> {
  const api = useApi();
  return useTeamMutation({
    mutationFn: (json) => api.teams[':id'].invitations.$post({ param: { id }, json }),
  });
}

export function useAcceptInvitationMutation(id: string, onSuccess: () => void): TeamMutation {
  const api = useApi();
  return useTeamMutation({
    mutationFn: () => api.teams[':id'].membership.$put({ param: { id } }),
    onSuccess,
  });
}

/** Also declines an invitation. */
export function useLeaveTeamMutation(id: string, onSuccess?: () => void): TeamMutation {
  const api = useApi();
  const userId = useMe().id;
  return useTeamMutation({
    mutationFn: () =>
      ignoreNotFound(api.teams[':id'].members[':userId'].$delete({ param: { id, userId } })),
    onSuccess,
  });
}

export function useRemoveMemberMutation(id: string): TeamMutation<string> {
  const api = useApi();
  return useTeamMutation({
    mutationFn: (userId) => api.teams[':id'].members[':userId'].$delete({ param: { id, userId } }),
  });
}

export function useHandOverMutation(id: string): TeamMutation<string> {
  const api = useApi();
  return useTeamMutation({
    mutationFn: (userId) => api.teams[':id'].admin.$put({ param: { id }, json: { userId } }),
  });
}

export function useSetSharedDogsMutation(id: string): TeamMutation<{ dogIds: string[] }> {
  const api = useApi();
  return useTeamMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => api.teams[':id'].dogs.$put({ param: { id }, json }),
  });
}

export function useShareDogMutation(id: string, dogId: string): TeamMutation<boolean> {
  const shareRoute = useApi().teams[':id'].dogs[':dogId'];
  const request = { param: { id, dogId } };
  return useTeamMutation({
    // Quick toggles must reach the server in order.
    scope: { id: `share-${id}-${dogId}` },
    mutationFn: (isShared) => (isShared ? shareRoute.$put(request) : shareRoute.$delete(request)),
  });
}
