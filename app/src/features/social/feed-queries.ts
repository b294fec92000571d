import type { FeedScope } from '@kennel/domain/social/schemas';
import type { FeedItemView } from '@kennel/domain/social/views';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOutingQuery } from '@/features/outings/queries.ts';
import { isNotFoundError } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { usePagedQuery, type PagedQuery } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';

/** The prefix of every paged query of `FeedItemView`. */
export const FEED_KEY = ['feed'];

// Longer than reading an outing takes, so that the list has not moved when the reader comes back.
const FEED_STALE_TIME_MS = 2 * 60_000;

export function useFeedQuery(scope: FeedScope): PagedQuery<FeedItemView> {
  const api = useApi();
  return usePagedQuery<FeedItemView>({
    queryKey: [...FEED_KEY, scope],
    staleTime: FEED_STALE_TIME_MS,
    fetchPage: (cursor) => readJson(api.feed.$get({ query: { scope, cursor } })),
  });
}

/** Refetches the feed once an outing turns out to be deleted or private, so that its card goes too. */
export function useRefetchFeedIfUnavailable(outingId: string): void {
  const queryClient = useQueryClient();
  const isUnavailable = isNotFoundError(useOutingQuery(outingId, { enabled: false }).error);
  useEffect(() => {
    if (isUnavailable) void queryClient.invalidateQueries({ queryKey: FEED_KEY });
  }, [queryClient, isUnavailable]);
}

export function useHunterOutingsQuery(id: string): PagedQuery<FeedItemView> {
  const api = useApi();
  return usePagedQuery<FeedItemView>({
    queryKey: [...FEED_KEY, 'hunter', id],
    fetchPage: (cursor) =>
      readJson(api.hunters[':id'].outings.$get({ param: { id }, query: { cursor } })),
  });
}
