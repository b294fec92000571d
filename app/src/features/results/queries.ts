import type { ResultInput } from '@kennel/domain/results/schemas';
import type { ResultView } from '@kennel/domain/results/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { type PagedQuery, usePagedQuery } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';

const LAST_SAVED_KEY = ['last-saved-result'];

/** `id` is the dog's. */
export type ResultParams = Record<'id' | 'resultId', string>;

export function useResultsQuery(id: string): PagedQuery<ResultView> {
  const { results } = useApi().dogs[':id'];
  return usePagedQuery({
    queryKey: ['results', id],
    fetchPage: (cursor) => readJson(results.$get({ param: { id }, query: { cursor } })),
  });
}

export function useResultQuery(param: ResultParams): UseQueryResult<ResultView> {
  const { results } = useApi().dogs[':id'];
  return useQuery({
    queryKey: ['result', param.resultId],
    queryFn: () => readJson(results[':resultId'].$get({ param })),
  });
}

export function useLastSavedResult(): (ResultView & { dogId: string }) | undefined {
  return useQueryClient().getQueryData(LAST_SAVED_KEY);
}

export function useSaveResultMutation(
  param: ResultParams,
): UseMutationResult<ResultView, Error, ResultInput> {
  const { results } = useApi().dogs[':id'];
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => readJson(results[':resultId'].$put({ param, json })),
    onSuccess: (result) => {
      queryClient.setQueryData(['result', param.resultId], result);
      queryClient.setQueryData(LAST_SAVED_KEY, { ...result, dogId: param.id });
      return queryClient.invalidateQueries({ queryKey: ['results', param.id] });
    },
  });
}

export function useDeleteResultMutation(
  param: ResultParams,
): UseMutationResult<unknown, Error, void> {
  const { results } = useApi().dogs[':id'];
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => ignoreNotFound(results[':resultId'].$delete({ param })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['results', param.id] }),
  });
}
