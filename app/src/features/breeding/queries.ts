import type { BreedingEventInput, BreedingSettingsInput } from '@kennel/domain/breeding/schemas';
import type { BreedingView } from '@kennel/domain/breeding/views';
import type { InbreedingView } from '@kennel/domain/pedigree/views';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { DOGS_KEY } from '@/features/dogs/queries.ts';
import { PEDIGREE_KEY } from '@/features/pedigree/queries.ts';
import { useScopedEdit } from '@/features/pedigree/use-scoped-edit.ts';
import { ApiError, ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';

const BREEDING_KEY = ['breeding'];

/** `id` is the female's. */
export type EventParams = Record<'id' | 'eventId', string>;

type BreedingMutation<Input> = UseMutationResult<BreedingView, Error, Input>;

/** A save responds with the female's whole record, which replaces the cached one. */
function useCacheBreeding(id: string): (breeding: BreedingView) => void {
  const queryClient = useQueryClient();
  return (breeding) => void queryClient.setQueryData([...BREEDING_KEY, id], breeding);
}

export function useBreedingQuery(id: string): UseQueryResult<BreedingView> {
  const { breeding } = useApi().dogs[':id'];
  return useQuery({
    queryKey: [...BREEDING_KEY, id],
    queryFn: () => readJson(breeding.$get({ param: { id } })),
  });
}

export function usePlannedMatingQuery(
  id: string,
  sireId: string | null | undefined,
): UseQueryResult<InbreedingView> {
  const route = useApi().dogs[':id']['planned-matings'][':sireId'];
  return useQuery({
    queryKey: [...PEDIGREE_KEY, 'planned-mating', id, sireId],
    queryFn: sireId ? () => readJson(route.$get({ param: { id, sireId } })) : skipToken,
  });
}

export function useSaveEventMutation(param: EventParams): BreedingMutation<BreedingEventInput> {
  const route = useApi().dogs[':id'].breeding[':eventId'];
  const queryClient = useQueryClient();
  const cacheBreeding = useCacheBreeding(param.id);
  const sendScopedEdit = useScopedEdit(param.id);
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (json) => {
      const breeding = await sendScopedEdit((query) =>
        readJson(route.$put({ param, query, json })),
      );
      // Nothing was saved if the user declined, so the form must stay open.
      if (!breeding)
        throw new ApiError(409, {
          code: 'changes_other_pedigrees',
          message: 'The user declined the edit.',
        });
      return breeding;
    },
    onSuccess: (breeding, { kind }) => {
      cacheBreeding(breeding);
      if (kind === 'whelping') void queryClient.invalidateQueries({ queryKey: DOGS_KEY });
    },
  });
}

export function useDeleteEventMutation(param: EventParams): UseMutationResult<void, Error, void> {
  const route = useApi().dogs[':id'].breeding[':eventId'];
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => ignoreNotFound(route.$delete({ param })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [...BREEDING_KEY, param.id] }),
  });
}

export function useBreedingSettingsMutation(id: string): BreedingMutation<BreedingSettingsInput> {
  const { breeding } = useApi().dogs[':id'];
  return useMutation({
    // Sends quick toggles in order.
    scope: { id: `breeding-settings-${id}` },
    mutationFn: (json) => readJson(breeding.$patch({ param: { id }, json })),
    onSuccess: useCacheBreeding(id),
  });
}
