import { readJson } from '@/lib/api.ts';
import { createLocalCollection } from '@/lib/local-collection.ts';
import { migrateLocalDatabase } from '@/lib/local-schema.ts';
import { createSessionManager } from '@/lib/session.ts';
import { openQueryCache } from '../support/query-cache.ts';
import { createErrorResponse } from '../support/stub-api.ts';
import { createTokens, TEST_ACCOUNT } from '../support/test-account.ts';
import { simulateFullDisk } from '../support/test-database.ts';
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
