import { runOnce } from 'graphile-worker';
import { createTemporaryDatabase, dropDatabase } from '../../dev/local-database.ts';
import { createSampleContext } from '../../dev/sample/context.ts';
import { addSampleRecords } from '../../dev/sample/records.ts';
import { runInTransaction } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { createPhoto, PDF, readFixture } from '../support/media-files.ts';
import { uploadMedia } from '../support/media.ts';
import type { TestUser } from '../support/test-api.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';
import { createUser } from '../support/test-user.ts';

async function addSmallMedia(server: TestServer, user: TestUser) {
  const dogs = await user.ok.get('/dogs');
  const dogId = dogs.items.find(({ isOwn }: { isOwn: boolean }) => isOwn).id;
  const { id: outingId } = await server.db
    .selectFrom('outings')
    .select('id')
    .where('authorId', '=', user.id)
    .orderBy('date', 'desc')
    .executeTakeFirstOrThrow();

  await uploadMedia(server, user, { kind: 'photo', dogId }, await createPhoto('jpeg', 64));
  await uploadMedia(server, user, { kind: 'certificate', dogId }, PDF);
  await uploadMedia(server, user, { kind: 'photo', outingId }, await createPhoto());
  await uploadMedia(server, user, { kind: 'video', outingId }, readFixture('portrait.mp4'));
}

/** Starts a server whose `user` has the sample data and one file of each kind. No job is due. */
export async function startSampleServer(profile: object = {}) {
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl, createLogger('error'));
  const server = await startTestServer(databaseUrl);
  server.clock.setTime(new Date());

  const user = await createUser(server, profile);
  const userRow = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  await runInTransaction(server.services, async (transaction) =>
    addSampleRecords(await createSampleContext(transaction, userRow)),
  );
  await addSmallMedia(server, user);
  await runOnce(server.workerOptions);

  async function stop() {
    await server.stop();
    await dropDatabase(databaseUrl);
  }

  return { ...server, user, stop };
}
