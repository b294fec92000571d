import {
  dehydrateQuery,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import type { LocalDatabase } from '@/device/database.ts';
import { createLocalCollection, type LocalCollection } from './local-collection.ts';

// Start-up parses every stored row, so these bound its cost. Age alone never evicts a row.
const MAX_PERSISTED_QUERIES = 500;
const MAX_PERSISTED_PAGES = 4;

type PersistedQuery = DehydratedState['queries'][number];

function getCollection(
  database: LocalDatabase,
  accountId: string,
): LocalCollection<PersistedQuery> {
  return createLocalCollection(database, accountId, 'queries');
}

function truncatePages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

function toPersistedQuery(query: Query): PersistedQuery {
  const row = dehydrateQuery(query, query.queryType === 'infinite' ? truncatePages : undefined);
  return { ...row, state: { ...row.state, status: 'success', error: null, isInvalidated: true } };
}

export async function restoreQueries(
  queryClient: QueryClient,
  database: LocalDatabase,
  accountId: string,
): Promise<void> {
  const collection = getCollection(database, accountId);
  const queries = await collection.getAll();
  hydrate(queryClient, { queries });
  for (const { queryHash } of queries.slice(0, -MAX_PERSISTED_QUERIES)) {
    void collection.delete(queryHash);
  }
}

/** Keeps one row per query, so a change rewrites only that query. Returns the unsubscriber. */
export function persistQueries(
  queryClient: QueryClient,
  database: LocalDatabase,
  accountId: string,
): () => void {
  const collection = getCollection(database, accountId);
  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (query.meta?.isTransient) return;

    const isDataChange =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (event.type === 'removed' || (isDataChange && query.state.data === undefined)) {
      void collection.delete(query.queryHash);
    } else if (isDataChange) {
      void collection.set(query.queryHash, toPersistedQuery(query));
    }
  });
}

export function clearPersistedQueries(database: LocalDatabase, accountId: string): Promise<void> {
  return getCollection(database, accountId).clear();
}
