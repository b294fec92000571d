import type { OutingCardView, OutingSuggestions, OutingView } from '@kennel/domain/outings/views';
import type { Page } from '@kennel/domain/paging';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export interface OutingFilters {
  dogId?: string;
  game?: string;
  season?: string;
}

export const OUTINGS_KEY = ['outings'];
export const SUGGESTIONS_KEY = [...OUTINGS_KEY, 'suggestions'];
export const LATEST_OUTINGS_KEY = [...OUTINGS_KEY, 'latest'];

export function getOutingListKey(filters: OutingFilters): QueryKey {
  return [...OUTINGS_KEY, 'list', filters];
}

export function getOutingKey(id: string): QueryKey {
  return [...OUTINGS_KEY, 'detail', id];
}

type CachedList = InfiniteData<Page<OutingCardView>>;

function toCard({ story, dogs, ...summary }: OutingView): OutingCardView {
  const bestDog = dogs.find((dog) => dog.isBest) ?? null;
  return { ...summary, storyExcerpt: story, dogCount: dogs.length, bestDog };
}

/** Changes the cached list at once, so that it is right even if the signal drops before a refetch. */
function replaceCard(queryClient: QueryClient, id: string, card: OutingCardView | null): void {
  queryClient.setQueryData<CachedList>(getOutingListKey({}), (list) => {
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
  const list = queryClient.getQueryData<CachedList>(getOutingListKey({}));
  return list?.pages.flatMap((page) => page.items).find((card) => card.id === id);
}

export function cacheOuting(queryClient: QueryClient, outing: OutingView): void {
  replaceCard(queryClient, outing.id, toCard(outing));
  queryClient.setQueryData(getOutingKey(outing.id), outing);
  queryClient.setQueryData<OutingSuggestions>(SUGGESTIONS_KEY, (suggestions) =>
    suggestions && outing.date >= (suggestions.lastOuting?.date ?? '')
      ? { ...suggestions, lastOuting: outing }
      : undefined,
  );
  // An outing also appears in the feed, in meets and in the figures of its dogs.
  void queryClient.invalidateQueries();
}

export function cacheDeletion(queryClient: QueryClient, outingId: string): void {
  replaceCard(queryClient, outingId, null);
  queryClient.setQueryData<OutingView[]>(LATEST_OUTINGS_KEY, (outings) =>
    outings?.filter(({ id }) => id !== outingId),
  );
  queryClient.removeQueries({ queryKey: getOutingKey(outingId) });
  void queryClient.invalidateQueries();
}
