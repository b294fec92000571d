import type { Page } from '@kennel/domain/paging';
import { applyLike } from '@kennel/domain/social/likes';
import type { CommentInput, ReportInput } from '@kennel/domain/social/schemas';
import type { CommentView, FeedItemView, ReactionsView } from '@kennel/domain/social/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { readJson } from '@/lib/api.ts';
import { usePagedQuery, type PagedQuery } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';
import { FEED_KEY } from './feed-queries.ts';

const REACTIONS_KEY = ['reactions'];

export function useReactionsQuery(id: string): UseQueryResult<ReactionsView> {
  const api = useApi();
  return useQuery({
    queryKey: [...REACTIONS_KEY, id],
    queryFn: () => readJson(api.outings[':id'].reactions.$get({ param: { id } })),
  });
}

export function useCommentsQuery(id: string): PagedQuery<CommentView> {
  const api = useApi();
  return usePagedQuery<CommentView>({
    queryKey: [...REACTIONS_KEY, id, 'comments'],
    fetchPage: (cursor) =>
      readJson(api.outings[':id'].comments.$get({ param: { id }, query: { cursor } })),
  });
}

/** The variable is whether the outing is to be liked. */
export function useLikeMutation(id: string): UseMutationResult<unknown, Error, boolean> {
  const { like } = useApi().outings[':id'];
  const queryClient = useQueryClient();

  function storeLike(liked: boolean): void {
    const updatePage = (page: Page<FeedItemView>): Page<FeedItemView> => ({
      ...page,
      items: page.items.map((item) => (item.id === id ? applyLike(item, liked) : item)),
    });
    queryClient.setQueriesData<InfiniteData<Page<FeedItemView>>>(
      { queryKey: FEED_KEY },
      (feed) => feed && { ...feed, pages: feed.pages.map(updatePage) },
    );
    queryClient.setQueryData<ReactionsView>(
      [...REACTIONS_KEY, id],
      (reactions) => reactions && applyLike(reactions, liked),
    );
  }

  return useMutation({
    // Quick taps must reach the server in order.
    scope: { id: `like-${id}` },
    mutationFn: (liked) => (liked ? like.$put({ param: { id } }) : like.$delete({ param: { id } })),
    onSuccess: (_response, liked) => storeLike(liked),
  });
}

export function useSaveCommentMutation(
  id: string,
  commentId: string,
): UseMutationResult<unknown, Error, CommentInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) =>
      api.outings[':id'].comments[':commentId'].$put({ param: { id, commentId }, json }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [...REACTIONS_KEY, id] }),
  });
}

export function useDeleteCommentMutation(
  id: string,
  commentId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.outings[':id'].comments[':commentId'].$delete({ param: { id, commentId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [...REACTIONS_KEY, id] }),
  });
}

export function useReportMutation(): UseMutationResult<unknown, Error, ReportInput> {
  const api = useApi();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => api.reports.$post({ json }),
  });
}
