import { setImmediate as flushPendingWrites } from 'node:timers/promises';
import { createQueryClient } from '@/lib/query-client.ts';
import { persistQueries, restoreQueries } from '@/lib/query-persistence.ts';
import { TEST_ACCOUNT } from './test-account.ts';

/** Restores and persists the queries of `accountId`, as a start of the app does. */
export async function openQueryCache(database, accountId = TEST_ACCOUNT.id) {
  await flushPendingWrites();
  const queryClient = createQueryClient(jest.fn());
  await restoreQueries(queryClient, database, accountId);
  persistQueries(queryClient, database, accountId);
  return queryClient;
}
