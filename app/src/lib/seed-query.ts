import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The `dataUpdatedAt` of a query that still holds its seed, which is therefore always refetched. */
export const SEED_UPDATED_AT = 0;

/** Returns the options that start a query from what another one has cached, so that it opens offline. */
export function getSeedOptions<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  findSeed: () => Data | undefined,
): { queryKey: QueryKey; initialData: Data | undefined; initialDataUpdatedAt: number } {
  const state = queryClient.getQueryState(queryKey);
  // After an error, a seed could restore the data that a 404 has dropped.
  const needsSeed = state?.data === undefined && !state?.errorUpdateCount;
  const initialData = needsSeed ? findSeed() : undefined;
  return { queryKey, initialData, initialDataUpdatedAt: SEED_UPDATED_AT };
}
