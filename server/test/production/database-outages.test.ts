import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/local-database.ts';
import { connectDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { startDatabaseProxy } from '../support/fault-proxy.ts';
import { TEST_DAY } from '../support/outings.ts';
import type { TestUser } from '../support/test-api.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';
import { createUser } from '../support/test-user.ts';

const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };

const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
const proxy = await startDatabaseProxy(databaseUrl);
const directConnection = connectDatabase(databaseUrl, createLogger('error'));
let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  proxy.setState('up');
  server = await startTestServer(proxy.databaseUrl, { queryTimeoutMs: 2_000 });
  user = await createUser(server);
  onTestFinished(server.stop);
});
afterAll(async () => {
  proxy.stop();
  await directConnection.pool.end();
  await dropDatabase(databaseUrl);
});

test.each(['down', 'hanging'] as const)(
  'a save gets 503 while the database is %s, and succeeds when it returns',
  async (state) => {
    const path = `/outings/${randomUUID()}`;
    proxy.setState(state);
    const firstResponse = await user.put(path, { date: TEST_DAY });

    proxy.setState('up');

    expect(firstResponse).toMatchObject(UNAVAILABLE);
    expect(await user.put(path, { date: TEST_DAY })).toMatchObject({ status: 200 });
  },
);

test('the health check fails while the database is down', async () => {
  proxy.setState('down');

  const response = await fetch(`${server.origin}/api/health`);

  expect({ status: response.status, body: await response.json() }).toMatchObject(UNAVAILABLE);
});

test('a transaction that timed out does not discard a later write', async () => {
  proxy.setState('hanging');
  await expect(server.db.transaction().execute(async () => {})).rejects.toThrow('timeout');
  proxy.setState('up');

  const update = server.db.updateTable('users').set({ displayName: 'Changed' });
  await expect.poll(() => update.execute()).toBeDefined();

  expect(
    await directConnection.db.selectFrom('users').select('displayName').distinct().execute(),
  ).toEqual([{ displayName: 'Changed' }]);
});

test('a worker whose first query fails still runs later jobs', async () => {
  await directConnection.db.transaction().execute(async (transaction) => {
    await sql`lock table graphile_worker.jobs`.execute(transaction);
    onTestFinished(server.startWorker(300));
    const cancelBlockedQueries = sql`
      select pg_cancel_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like 'insert%'`;
    let cancelledCount = 0;
    await expect
      .poll(async () => {
        cancelledCount += (await cancelBlockedQueries.execute(directConnection.db)).rows.length;
        return cancelledCount;
      })
      .toBeGreaterThanOrEqual(5);
  });

  await user.ok.post('/me/email/code');

  await expect.poll(() => server.mailer.getMailsTo(user.email)).toHaveLength(1);
});
