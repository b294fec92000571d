import { randomBytes } from 'node:crypto';
import { hashPassword } from '../../src/features/accounts/password-hash.ts';
import { startSession } from '../../src/features/accounts/sessions.ts';
import { createApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

const password = randomBytes(12).toString('hex');
// Hashed once, since argon2 would otherwise dominate the suite's run time.
const passwordHash = await hashPassword(password);

/** Creates an onboarded user whose client stays signed in wherever the test clock moves. */
export async function createUser({ db, services, origin }: TestServer, profile: object = {}) {
  const handle = `hunter${randomBytes(5).toString('hex')}`;
  const { id } = await db
    .insertInto('users')
    .values({
      email: `${randomBytes(6).toString('hex')}@example.org`,
      passwordHash,
      language: 'en',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { refreshToken } = await startSession(services, id);
  const claims = { userId: id, ...services.tokenSigner.verifyRefreshToken(refreshToken) };
  const getAccessToken = async () => services.tokenSigner.signTokens(claims).accessToken;

  const client = createApiClient(() => origin, getAccessToken);
  const account = await client.ok.patch('/me', { handle, displayName: 'Hunter', ...profile });
  return {
    ...client,
    id,
    email: String(account.email),
    handle: String(account.handle),
    password,
    refreshToken,
    getAccessToken,
  };
}
