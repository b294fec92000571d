import { createSampleContext } from '../../server/dev/sample/context.ts';
import { addSampleMedia } from '../../server/dev/sample/media.ts';
import { addSampleRecords } from '../../server/dev/sample/records.ts';
import { runInTransaction } from '../../server/src/db/database.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';

/** Fills an account with the data of `npm run dev:sample`. */
export async function addSampleData({ db, services }: TestServer, userId: string) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await runInTransaction(services, async (transaction) => {
    const context = await createSampleContext(transaction, user);
    await addSampleRecords(context);
    await addSampleMedia(context);
  });
}
