import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './error-state.tsx';
import { Header } from './header.tsx';
import { LoadingState } from './loading-state.tsx';
import { Screen } from './screen.tsx';

type QueryState = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };

interface Props<Data> {
  query: QueryState & { data: Data | undefined };
  /** Set it when `children` renders the whole `Screen`: the other states then get a header too. */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even stale or offline, and otherwise its loading or error state. */
export function QueryView<Data>({ query, screenTitle, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (screenTitle === undefined) return <QueryFallback query={query} />;
  return (
    <Screen header={<Header title={screenTitle} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function QueryFallback({ query }: { query: QueryState }): ReactNode {
  if (!query.error || query.isFetching) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}
