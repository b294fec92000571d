import type { OutingCardView, OutingSuggestions, OutingView } from '@kennel/domain/outings/views';
import type { Page } from '@kennel/domain/paging';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export interface OutingFilters {
  dogId?: string;
  game?: string;
  season?: string;
}

export const outingKeys = {
  all: ['outings'],
  list: (filters: OutingFilters): unknown[] => ['outings', 'list', filters],
  detail: (id: string): string[] => ['outings', 'detail', id],
  preview: (id: string): string[] => ['outings', 'preview', id],
  filterOptions: ['outings', 'filter-options'],
  suggestions: ['outings', 'suggestions'],
};

type CachedList = InfiniteData<Page<OutingCardView>>;

function toCard({ story, dogs, ...summary }: OutingView): OutingCardView {
  const bestDog = dogs.find((dog) => dog.isBest) ?? null;
  return { ...summary, storyExcerpt: story, dogCount: dogs.length, bestDog };
}

/** Changes the cached list at once, so that it is right even if the signal drops before a refetch. */
function replaceCard(queryClient: QueryClient, id: string, card: OutingCardView | null): void {
  queryClient.setQueryData<CachedList>(outingKeys.list({}), (list) => {
    if (!list) return undefined;
    const pages = list.pages.map((page, pageIndex) => {
      const items = page.items.filter((item) => item.id !== id);
      if (card && pageIndex === 0) items.unshift(card);
      return {
        ...page,
        items: items.sort((first, second) => second.date.localeCompare(first.date)),
      };
    });
    return { ...list, pages };
  });
}

export function findCachedCard(queryClient: QueryClient, id: string): OutingCardView | undefined {
  const list = queryClient.getQueryData<CachedList>(outingKeys.list({}));
  return list?.pages.flatMap((page) => page.items).find((card) => card.id === id);
}

export function cacheOuting(queryClient: QueryClient, outing: OutingView): void {
  replaceCard(queryClient, outing.id, toCard(outing));
  queryClient.setQueryData(outingKeys.detail(outing.id), outing);
  queryClient.setQueryData<OutingSuggestions>(outingKeys.suggestions, (suggestions) =>
    suggestions && outing.date >= (suggestions.lastOuting?.date ?? '')
      ? { ...suggestions, lastOuting: outing }
      : undefined,
  );
  // An outing also appears in the feed, in meets and in the figures of its dogs.
  void queryClient.invalidateQueries();
}

export function cacheDeletion(queryClient: QueryClient, outingId: string): void {
  replaceCard(queryClient, outingId, null);
  queryClient.removeQueries({ queryKey: outingKeys.detail(outingId) });
  void queryClient.invalidateQueries();
}
