import { expect, test } from 'vitest';
import { waitForLockWaiters } from '../support/lock-waiters.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();

async function signIn(user?: TestUser) {
  const { email, password } = user ?? (await api.createUser());
  return api.anonymous.ok.post('/auth/sign-in', { email, password });
}

const refreshTokens = (refreshToken: string) =>
  api.anonymous.post('/auth/refresh', { refreshToken });
const getAccountStatus = async (accessToken: string) =>
  (await api.createClient(accessToken).get('/me')).status;

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await signIn();

  api.clock.advanceMinutes(14);
  expect(await getAccountStatus(accessToken)).toBe(200);
  api.clock.advanceMinutes(2);
  expect(await getAccountStatus(accessToken)).toBe(401);
});

test('a refresh token whose response was lost is accepted two hours later', async () => {
  const { refreshToken } = await signIn();
  await refreshTokens(refreshToken);
  api.clock.advanceMinutes(120);

  const retry = await refreshTokens(refreshToken);

  expect(await getAccountStatus(retry.body.accessToken)).toBe(200);
});

test('the first of two responses to one refresh token stays usable', async () => {
  const { refreshToken } = await signIn();
  const firstResponse = await refreshTokens(refreshToken);
  await refreshTokens(refreshToken);

  expect((await refreshTokens(firstResponse.body.refreshToken)).status).toBe(200);
});

test('using a refresh token after its successor ends the session', async () => {
  const first = await signIn();
  const { body: second } = await refreshTokens(first.refreshToken);
  const { body: third } = await refreshTokens(second.refreshToken);

  expect((await refreshTokens(first.refreshToken)).status).toBe(401);
  expect(await getAccountStatus(third.accessToken)).toBe(401);
  expect((await refreshTokens(third.refreshToken)).status).toBe(401);
});

test('an altered refresh token is refused and leaves the session open', async () => {
  const { accessToken, refreshToken } = await signIn();

  expect((await refreshTokens(refreshToken.replace('.1.', '.2.'))).status).toBe(401);
  expect(await getAccountStatus(accessToken)).toBe(200);
});

test('an unsigned access token is refused', async () => {
  const { accessToken } = await signIn();
  const header = Buffer.from('{"alg":"none"}').toString('base64url');

  expect(await getAccountStatus(`${header}.${accessToken.split('.')[1]}.`)).toBe(401);
});

test('a session unused for over 400 days has expired', async () => {
  const { refreshToken } = await signIn();
  api.clock.advanceMinutes(401 * 24 * 60);

  expect((await refreshTokens(refreshToken)).status).toBe(401);
});

test('sign-out takes effect on the next request', async () => {
  const { accessToken, refreshToken } = await signIn();

  await api.anonymous.ok.post('/auth/sign-out', { refreshToken });

  expect(await getAccountStatus(accessToken)).toBe(401);
});

test('a password change ends every session but the current one', async () => {
  const user = await api.createUser();
  const otherDevice = await signIn(user);

  await user.ok.post('/me/password', { password: user.password, newPassword: 'a new password' });

  expect(await getAccountStatus(otherDevice.accessToken)).toBe(401);
  expect((await user.get('/me')).status).toBe(200);
});

test('a password change needs the current password', async () => {
  const user = await api.createUser();

  const response = await user.post('/me/password', {
    password: 'wrong',
    newPassword: 'a new password',
  });

  expect(response).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
});

test('a sign-in with the old password that overlaps a password change is refused', async () => {
  const { id, email, password } = await api.createUser();
  const change = await api.db.startTransaction().execute();
  await change.updateTable('users').set({ passwordHash: 'new' }).where('id', '=', id).execute();

  const response = api.anonymous.post('/auth/sign-in', { email, password });
  await waitForLockWaiters(api, 1).finally(() => change.commit().execute());

  expect((await response).status).toBe(401);
});
