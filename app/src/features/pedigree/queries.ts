import type { AncestorInput } from '@kennel/domain/pedigree/schemas';
import type { Slot } from '@kennel/domain/pedigree/slots';
import type { AncestorView, PedigreeView } from '@kennel/domain/pedigree/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { fetchAllPages } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';
import { useScopedEdit } from './use-scoped-edit.ts';

/** The prefix of every query that an edit of the ancestor graph can change. */
export const PEDIGREE_KEY = ['pedigree'];

/** The dog or the plain ancestor whose pedigree is shown. */
export interface PedigreeRoot {
  collection: 'dogs' | 'ancestors';
  id: string;
}

export interface SlotChange {
  slot: Slot;
  /** Null empties the slot. */
  ancestorId: string | null;
}

function useInvalidatePedigrees(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: PEDIGREE_KEY });
}

export function usePedigreeQuery({ collection, id }: PedigreeRoot): UseQueryResult<PedigreeView> {
  const api = useApi();
  return useQuery({
    queryKey: [...PEDIGREE_KEY, collection, id],
    queryFn: () => readJson(api[collection][':id'].pedigree.$get({ param: { id } })),
  });
}

export function useSetSlotMutation({
  collection,
  id,
}: PedigreeRoot): UseMutationResult<PedigreeView | null, Error, SlotChange> {
  const route = useApi()[collection][':id'].pedigree[':slot'];
  const queryClient = useQueryClient();
  const sendScopedEdit = useScopedEdit(id);
  const invalidatePedigrees = useInvalidatePedigrees();
  return useMutation({
    // Sends quick edits in order, so that each question about other dogs gets its answer.
    scope: { id: 'pedigree-slots' },
    mutationFn: ({ slot, ancestorId }) =>
      sendScopedEdit((query): Promise<PedigreeView> => {
        const request = { param: { id, slot: String(slot) }, query };
        if (!ancestorId) return readJson(route.$delete(request));
        return readJson(route.$put({ ...request, json: { ancestorId } }));
      }),
    onSuccess: (pedigree) => {
      if (pedigree) queryClient.setQueryData([...PEDIGREE_KEY, collection, id], pedigree);
      void invalidatePedigrees();
    },
  });
}

export function useAncestorsQuery(): UseQueryResult<AncestorView[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...PEDIGREE_KEY, 'known-ancestors'],
    queryFn: () =>
      fetchAllPages<AncestorView>((cursor) => readJson(api.ancestors.$get({ query: { cursor } }))),
  });
}

export function useAncestorQuery(id: string): UseQueryResult<AncestorView> {
  const api = useApi();
  return useQuery({
    queryKey: [...PEDIGREE_KEY, 'known-ancestors', id],
    queryFn: () => readJson(api.ancestors[':id'].$get({ param: { id } })),
  });
}

/** `rootId` is the dog whose pedigree is on screen, which the question about other dogs omits. */
export function useSaveAncestorMutation(
  id: string,
  rootId: string,
): UseMutationResult<AncestorView | null, Error, AncestorInput> {
  const api = useApi();
  const sendScopedEdit = useScopedEdit(rootId);
  const invalidatePedigrees = useInvalidatePedigrees();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) =>
      sendScopedEdit((query) =>
        readJson(api.ancestors[':id'].$put({ param: { id }, query, json })),
      ),
    onSuccess: () => void invalidatePedigrees(),
  });
}

/** Its result is null when the user declines. */
export function useDeleteAncestorMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const sendScopedEdit = useScopedEdit(id);
  const invalidatePedigrees = useInvalidatePedigrees();
  return useMutation({
    mutationFn: () =>
      sendScopedEdit((query) =>
        ignoreNotFound(api.ancestors[':id'].$delete({ param: { id }, query })),
      ),
    onSuccess: () => void invalidatePedigrees(),
  });
}
