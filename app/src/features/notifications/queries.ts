import type { ReadInput } from '@kennel/domain/notifications/schemas';
import type { NotificationView } from '@kennel/domain/notifications/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { readJson } from '@/lib/api.ts';
import { usePagedQuery, type PagedQuery } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';

export const NOTIFICATIONS_KEY = ['notifications'];
const UNREAD_KEY = [...NOTIFICATIONS_KEY, 'unread'];

// Likes are never pushed, and a browser gets no push at all.
const UNREAD_POLL_INTERVAL_MS = 60_000;

export function useInboxQuery(): PagedQuery<NotificationView> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'inbox'],
    fetchPage: (cursor) => readJson(api.notifications.$get({ query: { cursor } })),
    refetchOnMount: 'always',
  });
}

export function useUnreadCountQuery(): UseQueryResult<number> {
  const api = useApi();
  return useQuery({
    queryKey: UNREAD_KEY,
    queryFn: async () => (await readJson(api.notifications.unread.$get())).count,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
}

/** Refreshes the badge but not the open inbox, which keeps highlighting what was new. */
export function useMarkReadMutation(): UseMutationResult<
  unknown,
  Error,
  ReadInput & { id: string }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // A failure shows as the badge that remains.
    meta: { showsOwnError: true },
    mutationFn: ({ id, ...json }) => api.notifications[':id'].read.$put({ param: { id }, json }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_KEY }),
  });
}
