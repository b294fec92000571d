import { QueryObserver } from '@tanstack/react-query';
import { createApiClient, readJson } from '@/lib/api.ts';
import { createDeferredDatabase } from '@/lib/deferred-database.ts';
import { createRequestSender } from '@/lib/http.ts';
import { createLocalCollection } from '@/lib/local-collection.ts';
import { openQueryCache } from '../support/query-cache.ts';
import { createStubApi } from '../support/stub-api.ts';
import { openMigratedDatabase, openTestDatabase } from '../support/test-database.ts';

describe('offline cache', () => {
  test('a query is restored for its own account only', async () => {
    const database = await openMigratedDatabase();

    (await openQueryCache(database)).setQueryData(['dogs'], ['Tambour']);

    expect((await openQueryCache(database)).getQueryData(['dogs'])).toEqual(['Tambour']);
    expect((await openQueryCache(database, 'other')).getQueryData(['dogs'])).toBeUndefined();
  });

  test('a record that the API no longer shows leaves the cache', async () => {
    const database = await openMigratedDatabase();
    const api = createApiClient(
      'https://kennel.example',
      createRequestSender(createStubApi({}).fetch),
    );
    const queryClient = await openQueryCache(database);
    queryClient.setQueryData(['outing'], { placeName: 'Les Vans' });

    const result = await new QueryObserver(queryClient, {
      queryKey: ['outing'],
      queryFn: () => readJson(api.outings[':id'].$get({ param: { id: 'private' } })),
    }).refetch();

    expect(result.data).toBeUndefined();
    expect((await openQueryCache(database)).getQueryData(['outing'])).toBeUndefined();
  });

  test('a transient query is not stored', async () => {
    const database = await openMigratedDatabase();
    const queryClient = await openQueryCache(database);

    await queryClient.fetchQuery({
      queryKey: ['position'],
      queryFn: () => ({ lat: 44.4, lon: 4.1 }),
      meta: { isTransient: true },
    });

    expect((await openQueryCache(database)).getQueryData(['position'])).toBeUndefined();
  });

  test('a long list is stored as its first four pages', async () => {
    const database = await openMigratedDatabase();
    const queryClient = await openQueryCache(database);

    await queryClient.fetchInfiniteQuery({
      queryKey: ['outings'],
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (pageNumber) => pageNumber + 1,
      pages: 30,
    });

    expect((await openQueryCache(database)).getQueryData(['outings']).pages).toEqual([1, 2, 3, 4]);
  });

  test('past 500 queries, the least recently written is evicted', async () => {
    const database = await openMigratedDatabase();
    const queryClient = await openQueryCache(database);
    for (let index = 0; index <= 500; index++) queryClient.setQueryData([index], 'first');
    queryClient.setQueryData([0], 'rewritten');

    const restoredClient = await openQueryCache(database);

    expect([0, 1, 2].map((index) => restoredClient.getQueryData([index]))).toEqual([
      'rewritten',
      undefined,
      'first',
    ]);
  });
});

describe('a deferred database', () => {
  async function openDeferredCollection() {
    const database = await openTestDatabase();
    const collection = createLocalCollection(createDeferredDatabase(database), 'owner', 'notes');
    return { database, collection };
  }

  test('reads as empty without running a statement', async () => {
    const { database, collection } = await openDeferredCollection();
    const selectRows = jest.spyOn(database, 'getAllAsync');

    expect(await collection.getAll()).toEqual([]);
    expect(selectRows).not.toHaveBeenCalled();
  });

  test('is created once by concurrent first writes', async () => {
    const { collection } = await openDeferredCollection();

    await Promise.all([collection.set('a', 'first'), collection.set('b', 'second')]);

    expect(await collection.getAll()).toEqual(['first', 'second']);
  });

  test('is created by the next write after SQLite failed to load', async () => {
    const { database, collection } = await openDeferredCollection();
    jest.spyOn(database, 'getAllAsync').mockRejectedValueOnce(new Error('Failed to fetch'));

    await expect(collection.set('a', 'first')).rejects.toThrow('Failed to fetch');
    await collection.set('b', 'second');

    expect(await collection.getAll()).toEqual(['second']);
  });
});
