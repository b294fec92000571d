import type { RelationKind } from '@kennel/domain/social/schemas';
import type { HunterView, RelationCounts } from '@kennel/domain/social/views';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { NOTIFICATIONS_KEY } from '@/features/notifications/queries.ts';
import { readJson, type ApiClient } from '@/lib/api.ts';
import { usePagedQuery, type PagedQuery } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';
import { FEED_KEY } from './feed-queries.ts';

/** The prefix of every query that a follow or a block changes directly. */
export const HUNTERS_KEY = ['hunters'];

export function useHunterQuery(id: string): UseQueryResult<HunterView> {
  const api = useApi();
  return useQuery({
    queryKey: [...HUNTERS_KEY, 'profile', id],
    queryFn: () => readJson(api.hunters[':id'].$get({ param: { id } })),
  });
}

export function useHunterSearchQuery(text: string): UseQueryResult<HunterView[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...HUNTERS_KEY, 'search', text],
    queryFn: async ({ signal }) =>
      (await readJson(api.hunters.$get({ query: { q: text } }, { init: { signal } }))).items,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useRelationCountsQuery(): UseQueryResult<RelationCounts> {
  const api = useApi();
  return useQuery({
    queryKey: [...HUNTERS_KEY, 'relation-counts'],
    queryFn: () => readJson(api.me.relations.$get()),
  });
}

export function useRelationsQuery(kind: RelationKind): PagedQuery<HunterView> {
  const api = useApi();
  return usePagedQuery<HunterView>({
    queryKey: [...HUNTERS_KEY, 'relations', kind],
    fetchPage: (cursor) =>
      readJson(api.me.relations[':kind'].$get({ param: { kind }, query: { cursor } })),
  });
}

export function useLikesQuery(id: string): PagedQuery<HunterView> {
  const api = useApi();
  return usePagedQuery<HunterView>({
    queryKey: [...HUNTERS_KEY, 'likes', id],
    fetchPage: (cursor) =>
      readJson(api.outings[':id'].likes.$get({ param: { id }, query: { cursor } })),
    meta: { isTransient: true },
  });
}

const RELATION_REQUESTS = {
  follow: (api, id) => api.hunters[':id'].follow.$put({ param: { id } }),
  unfollow: (api, id) => api.hunters[':id'].follow.$delete({ param: { id } }),
  approveFollower: (api, id) => api.me.followers[':id'].$put({ param: { id } }),
  removeFollower: (api, id) => api.me.followers[':id'].$delete({ param: { id } }),
  block: (api, id) => api.hunters[':id'].block.$put({ param: { id } }),
  unblock: (api, id) => api.hunters[':id'].block.$delete({ param: { id } }),
} satisfies Record<string, (api: ApiClient, id: string) => Promise<unknown>>;

export type RelationChange = keyof typeof RELATION_REQUESTS;

export function useRelationMutation(
  hunterId: string,
): UseMutationResult<unknown, Error, RelationChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation<unknown, Error, RelationChange>({
    mutationFn: (change) => RELATION_REQUESTS[change](api, hunterId),
    onSuccess: async (_response, change) => {
      // The inbox omits an answered request and a blocked hunter.
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      // A block closes the profile, which a refetch would first turn into "Not available".
      if (change === 'block') return;
      void queryClient.invalidateQueries({ queryKey: FEED_KEY });
      // Awaited, so that the button stays busy until it can show its new state.
      await queryClient.invalidateQueries({ queryKey: HUNTERS_KEY });
    },
  });
}
