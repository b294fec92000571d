import { setImmediate as flushPendingWrites } from 'node:timers/promises';
import { QueryObserver } from '@tanstack/react-query';
import { readJson } from '@/lib/api.ts';
import { createDeferredDatabase } from '@/lib/deferred-database.ts';
import { createLocalCollection } from '@/lib/local-collection.ts';
import { migrateLocalDatabase } from '@/lib/local-schema.ts';
import { createQueryClient } from '@/lib/query-client.ts';
import { persistQueries, restoreQueries } from '@/lib/query-persistence.ts';
import { createSessionManager } from '@/lib/session.ts';
import { createErrorResponse } from '../support/stub-api.ts';
import { createTokens, TEST_ACCOUNT } from '../support/test-account.ts';
import { openTestDatabase, simulateFullDisk } from '../support/test-database.ts';
import { createTestDevice } from '../support/test-device.ts';

const REFRESH_ROUTE = 'POST /auth/refresh';

/** Starts a session whose access token the API no longer accepts. */
async function startExpiredSession() {
  const [oldTokens, newTokens] = [createTokens(), createTokens()];
  const { api, database, device } = await createTestDevice({
    [REFRESH_ROUTE]: newTokens,
    'POST /auth/sign-out': null,
    'GET /me': ({ authorization }) =>
      authorization === `Bearer ${newTokens.accessToken}`
        ? TEST_ACCOUNT
        : createErrorResponse(401, 'unauthorized'),
  });
  await migrateLocalDatabase(database);
  const manager = await createSessionManager(database, device);
  await manager.startSession(oldTokens);
  const { session } = manager.store.getState();

  async function loadStoredSession() {
    return (await createSessionManager(database, device)).store.getState().session;
  }

  return { api, database, device, manager, session, oldTokens, loadStoredSession };
}

async function openQueryCache(database, accountId = TEST_ACCOUNT.id) {
  await flushPendingWrites();
  const queryClient = createQueryClient(jest.fn());
  await restoreQueries(queryClient, database, accountId);
  persistQueries(queryClient, database, accountId);
  return queryClient;
}

describe('session', () => {
  test('five 401s at once cause one refresh', async () => {
    const { api, session } = await startExpiredSession();

    const accounts = await Promise.all(
      Array.from({ length: 5 }, () => readJson(session.api.me.$get())),
    );

    expect(accounts).toEqual(Array(5).fill(TEST_ACCOUNT));
    expect(api.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('after a lost refresh response and a restart, the old refresh token is sent again', async () => {
    const { api, session, oldTokens, loadStoredSession } = await startExpiredSession();
    api.responses[REFRESH_ROUTE] = jest
      .fn()
      .mockRejectedValueOnce(new TypeError('Network request failed'))
      .mockReturnValue(api.responses[REFRESH_ROUTE]);
    await expect(session.api.me.$get()).rejects.toMatchObject({ code: 'offline' });

    const restartedSession = await loadStoredSession();

    expect(await readJson(restartedSession.api.me.$get())).toEqual(TEST_ACCOUNT);
    expect(api.getRequests(REFRESH_ROUTE)[1].body).toEqual({
      refreshToken: oldTokens.refreshToken,
    });
  });

  test('rotated tokens survive a restart', async () => {
    const { api, session, loadStoredSession } = await startExpiredSession();
    await session.api.me.$get();

    await (await loadStoredSession()).api.me.$get();

    expect(api.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('with a full disk, requests succeed and only the stored refresh token is sent', async () => {
    const { api, database, session, oldTokens } = await startExpiredSession();
    simulateFullDisk(database);

    expect(await readJson(session.api.me.$get())).toEqual(TEST_ACCOUNT);
    await session.refreshAccessToken();

    expect(api.getRequests(REFRESH_ROUTE)[1].body).toEqual({
      refreshToken: oldTokens.refreshToken,
    });
  });

  test('a full disk does not prevent signing out', async () => {
    const { database, manager, session } = await startExpiredSession();
    simulateFullDisk(database);

    await session.signOut();

    expect(manager.store.getState()).toEqual({ session: null, wasRevoked: false });
  });

  test('a refused refresh token ends the session', async () => {
    const { api, manager, session, loadStoredSession } = await startExpiredSession();
    api.responses[REFRESH_ROUTE] = () => createErrorResponse(401, 'unauthorized');

    await expect(session.api.me.$get()).rejects.toMatchObject({ status: 401 });

    expect(manager.store.getState()).toEqual({ session: null, wasRevoked: true });
    expect(await loadStoredSession()).toBeNull();
  });

  test.each([
    ['a server error', () => createErrorResponse(503, 'service_unavailable')],
    ['the 401 page of a captive portal', () => new Response('<html>', { status: 401 })],
  ])('%s in response to a refresh keeps the session', async (_name, response) => {
    const { api, session, loadStoredSession } = await startExpiredSession();
    api.responses[REFRESH_ROUTE] = response;

    await expect(session.api.me.$get()).rejects.toMatchObject({ code: 'service_unavailable' });

    expect(await loadStoredSession()).toMatchObject({ accountId: TEST_ACCOUNT.id });
  });

  test("a late request of a signed-out user does not end the next user's session", async () => {
    const { api, manager, session, loadStoredSession } = await startExpiredSession();
    await session.signOut();
    await manager.startSession(createTokens('next-account'));
    api.responses[REFRESH_ROUTE] = () => createErrorResponse(401, 'unauthorized');

    await expect(session.api.me.$get()).rejects.toMatchObject({ status: 401 });

    expect(await loadStoredSession()).toMatchObject({ accountId: 'next-account' });
  });

  test('sign-out removes the cached queries', async () => {
    const { database, session } = await startExpiredSession();
    (await openQueryCache(database)).setQueryData(['dogs'], ['Tambour']);

    await session.signOut();

    expect((await openQueryCache(database)).getQueryData(['dogs'])).toBeUndefined();
  });

  test('sign-out deletes the last download, which can be an export of the account', async () => {
    const { device, session } = await startExpiredSession();

    await session.signOut();

    expect(device.deleteDownloads).toHaveBeenCalled();
  });

  test('drafts survive sign-out, for their own account only', async () => {
    const { database, session } = await startExpiredSession();
    const getDrafts = (accountId) => createLocalCollection(database, accountId, 'drafts');
    await getDrafts(TEST_ACCOUNT.id).set('outing', { placeName: 'Les Vans' });

    await session.signOut();

    expect(await getDrafts(TEST_ACCOUNT.id).getAll()).toEqual([{ placeName: 'Les Vans' }]);
    expect(await getDrafts('next-account').getAll()).toEqual([]);
  });
});

describe('offline cache', () => {
  test('a query is restored for its own account only', async () => {
    const { database } = await startExpiredSession();

    (await openQueryCache(database)).setQueryData(['dogs'], ['Tambour']);

    expect((await openQueryCache(database)).getQueryData(['dogs'])).toEqual(['Tambour']);
    expect((await openQueryCache(database, 'other')).getQueryData(['dogs'])).toBeUndefined();
  });

  test('a record that the API no longer shows leaves the cache', async () => {
    const { database, session } = await startExpiredSession();
    const queryClient = await openQueryCache(database);
    queryClient.setQueryData(['outing'], { placeName: 'Les Vans' });

    const result = await new QueryObserver(queryClient, {
      queryKey: ['outing'],
      queryFn: () => readJson(session.api.outings[':id'].$get({ param: { id: 'private' } })),
    }).refetch();

    expect(result.data).toBeUndefined();
    expect((await openQueryCache(database)).getQueryData(['outing'])).toBeUndefined();
  });

  test('a transient query is not stored', async () => {
    const { database } = await startExpiredSession();
    const queryClient = await openQueryCache(database);

    await queryClient.fetchQuery({
      queryKey: ['position'],
      queryFn: () => ({ lat: 44.4, lon: 4.1 }),
      meta: { isTransient: true },
    });

    expect((await openQueryCache(database)).getQueryData(['position'])).toBeUndefined();
  });

  test('a long list is stored as its first four pages', async () => {
    const { database } = await startExpiredSession();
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
    const { database } = await startExpiredSession();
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
