import type { WeatherInput } from '@kennel/domain/outings/schemas';
import type {
  OutingCardView,
  OutingFilterOptions,
  OutingSuggestions,
  OutingView,
} from '@kennel/domain/outings/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { usePagedQuery, type PagedQuery } from '@/lib/paging.ts';
import { getSeedOptions } from '@/lib/seed-query.ts';
import { useApi } from '@/lib/session-context.ts';
import {
  cacheDeletion,
  getOutingKey,
  getOutingListKey,
  LATEST_OUTINGS_KEY,
  OUTINGS_KEY,
  SUGGESTIONS_KEY,
  type OutingFilters,
} from './query-cache.ts';

const WEATHER_POLL_INTERVAL_MS = 2_000;

export function useOutingsQuery(filters: OutingFilters): PagedQuery<OutingCardView> {
  const api = useApi();
  return usePagedQuery<OutingCardView>({
    queryKey: getOutingListKey(filters),
    fetchPage: (cursor) => readJson(api.outings.$get({ query: { ...filters, cursor } })),
  });
}

/** Seeds `useOutingQuery`. */
export function useLatestOutingsQuery(): UseQueryResult<OutingView[]> {
  const api = useApi();
  return useQuery({
    queryKey: LATEST_OUTINGS_KEY,
    queryFn: async () => (await readJson(api['latest-outings'].$get())).items,
  });
}

export function useOutingQuery(
  id: string,
  { enabled = true, pollsWeather = false } = {},
): UseQueryResult<OutingView> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<OutingView>({
    ...getSeedOptions(queryClient, getOutingKey(id), () =>
      queryClient
        .getQueryData<OutingView[]>(LATEST_OUTINGS_KEY)
        ?.find((outing) => outing.id === id),
    ),
    enabled,
    queryFn: () => readJson(api.outings[':id'].$get({ param: { id } })),
    refetchInterval: ({ state }) =>
      pollsWeather && state.data?.status === 'weatherPending' && WEATHER_POLL_INTERVAL_MS,
  });
}

export function useOutingPreviewQuery(id: string): UseQueryResult<OutingView> {
  const api = useApi();
  return useQuery({
    meta: { isTransient: true },
    gcTime: 0,
    queryKey: [...OUTINGS_KEY, 'preview', id],
    queryFn: () => readJson(api.outings[':id'].preview.$get({ param: { id } })),
  });
}

export function useFilterOptionsQuery(): UseQueryResult<OutingFilterOptions> {
  const api = useApi();
  return useQuery({
    queryKey: [...OUTINGS_KEY, 'filter-options'],
    queryFn: () => readJson(api['outing-filters'].$get()),
  });
}

export function useSuggestionsQuery(): UseQueryResult<OutingSuggestions> {
  const api = useApi();
  return useQuery({
    queryKey: SUGGESTIONS_KEY,
    queryFn: () => readJson(api['outing-suggestions'].$get()),
  });
}

export function useDeleteOutingMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => ignoreNotFound(api.outings[':id'].$delete({ param: { id } })),
    onSuccess: () => cacheDeletion(queryClient, id),
  });
}

export function useCorrectWeatherMutation(
  id: string,
): UseMutationResult<OutingView, Error, WeatherInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => readJson(api.outings[':id'].weather.$put({ param: { id }, json })),
    onSuccess: (outing) => queryClient.setQueryData(getOutingKey(id), outing),
  });
}
