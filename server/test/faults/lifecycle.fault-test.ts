import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { signUp } from './accounts.ts';
import { createInstallation, type Installation } from './installation.ts';

let installation: Installation;

beforeEach(async () => {
  installation = await createInstallation();
  return installation.remove;
});

async function isWaitingForDogsTable() {
  const { rows } = await sql`
    select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and relation = 'dogs'::regclass and not granted
  `.execute(installation.db);
  return rows.length > 0;
}

test('two servers start at once on an empty database', async () => {
  const servers = await Promise.all([installation.startServer(), installation.startServer()]);

  for (const { origin } of servers) {
    const user = await signUp(() => origin);
    const { items } = await user.ok.get('/places?q=st gildas de rhuys');
    expect(items).toMatchObject([{ name: 'Saint-Gildas-de-Rhuys' }]);
  }
});

test('SIGTERM lets a request in progress finish', async () => {
  const server = await installation.startServer();
  const user = await signUp(() => server.origin);
  const lockHolder = await installation.db.startTransaction().execute();
  await sql`lock table dogs in exclusive mode`.execute(lockHolder);
  const savedDog = createDog(user, { name: 'Sonate' });
  await expect.poll(isWaitingForDogsTable).toBe(true);

  const exit = server.stop('SIGTERM');
  await expect.poll(() => server.messages).toContain('stopping');
  await lockHolder.commit().execute();

  expect(await savedDog).toMatchObject({ name: 'Sonate' });
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test("a worker process runs an API process's jobs", async () => {
  const { origin } = await installation.startServer({ ROLE: 'api' });
  await signUp(() => origin);

  await installation.startServer({ ROLE: 'worker' });

  await expect.poll(() => installation.outside.mailsByRecipient.size).toBe(1);
});
