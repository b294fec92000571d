import {
  dehydrateQuery,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import type { LocalDatabase } from '@/device/database.ts';
import { createCollectionWriter, type CollectionWriter } from './collection-writer.ts';
import { createLocalCollection, type LocalCollection } from './local-collection.ts';

// Start-up parses every stored row, so these bound its cost. Age alone never evicts a row.
const MAX_PERSISTED_QUERIES = 500;
const MAX_PERSISTED_PAGES = 4;

type PersistedQuery = DehydratedState['queries'][number];

export type CacheWriter = Pick<CollectionWriter, 'flush' | 'stop'>;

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

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || event.action.type === 'setState';
}

export async function restoreQueries(
  queryClient: QueryClient,
  database: LocalDatabase,
  accountId: string,
): Promise<void> {
  const collection = getCollection(database, accountId);
  const queries = await collection.getAll();
  hydrate(queryClient, { queries: queries.slice(-MAX_PERSISTED_QUERIES) });
  for (const { queryHash } of queries.slice(0, -MAX_PERSISTED_QUERIES)) {
    void collection.delete(queryHash);
  }
}

/** Keeps one row per query, so a change rewrites only that query. */
export function persistQueries(
  queryClient: QueryClient,
  database: LocalDatabase,
  accountId: string,
): CacheWriter {
  const queryCache = queryClient.getQueryCache();
  const writer = createCollectionWriter(getCollection(database, accountId), (queryHash) => {
    const query = queryCache.get(queryHash);
    return query?.state.data === undefined ? undefined : toPersistedQuery(query);
  });
  const unsubscribe = queryCache.subscribe((event) => {
    if (!isDataChange(event) || event.query.meta?.isTransient) return;
    void writer.writeKey(event.query.queryHash);
  });
  return {
    flush: writer.flush,
    stop() {
      unsubscribe();
      writer.stop();
    },
  };
}

export function clearPersistedQueries(database: LocalDatabase, accountId: string): Promise<void> {
  return getCollection(database, accountId).clear();
}
