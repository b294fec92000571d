import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/local-database.ts';
import { createApiClient } from './api-client.ts';
import { runDueJobs } from './run-jobs.ts';
import { TEST_START_TIME } from './test-clock.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.ts';
import { createUser } from './test-user.ts';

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
