import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/local-database.ts';
import { hashPassword } from '../../src/features/accounts/password-hash.ts';
import { startSession } from '../../src/features/accounts/sessions.ts';
import { createApiClient } from './api-client.ts';
import { runDueJobs } from './run-jobs.ts';
import { TEST_START_TIME } from './test-clock.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.ts';

const password = randomBytes(12).toString('hex');
// Hashed once, since argon2 would otherwise dominate the suite's run time.
const passwordHash = await hashPassword(password);

/** Creates an onboarded user whose client stays signed in wherever the test clock moves. */
async function createUser({ db, services, origin }: TestServer, profile: object = {}) {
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
  const getAccessToken = async () => (await services.tokenSigner.signTokens(claims)).accessToken;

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

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Gives the calling test file a server and a database of its own. The clock resets per test. */
export function setUpTestApi(options?: TestServerOptions) {
  const server = {} as TestServer;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
    Object.assign(server, await startTestServer(databaseUrl, options));
  });
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.databaseUrl);
  });

  return Object.assign(server, {
    anonymous: createApiClient(() => server.origin),
    createClient: (accessToken: string) =>
      createApiClient(
        () => server.origin,
        () => accessToken,
      ),
    createUser: (profile?: object) => createUser(server, profile),
    runJobs: () => runDueJobs(server),
  });
}

export type TestApi = ReturnType<typeof setUpTestApi>;
