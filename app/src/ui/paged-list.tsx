import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './error-state.tsx';
import { List, type ListProps } from './list.tsx';
import { LoadingState } from './loading-state.tsx';
import { QueryFallback } from './query-view.tsx';

interface Props<Item> extends Omit<ListProps<Item>, 'items' | 'onEndReached'> {
  /** The result of `usePagedQuery`. */
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactElement;
}

/** A `List` that loads pages as it scrolls, with pull to refresh and every state of its query. */
export function PagedList<Item>({ query, empty, footer, ...listProps }: Props<Item>): ReactNode {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) return <LoadingState />;
    if (query.isFetchNextPageError)
      return <ErrorState error={query.error} onRetry={loadNextPage} />;
    return footer;
  }

  return (
    <List
      {...listProps}
      items={query.data ?? []}
      empty={query.data ? empty : <QueryFallback query={query} />}
      footer={renderFooter()}
      onEndReached={loadNextPage}
      onRefresh={listProps.onRefresh ?? query.refetch}
    />
  );
}
