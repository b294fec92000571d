import { toDay } from '@kennel/domain/calendar';
import { getSeason } from '@kennel/domain/season';
import { createSampleContext } from '../../server/dev/sample/context.ts';
import { addSampleMedia } from '../../server/dev/sample/media.ts';
import { addSampleRecords } from '../../server/dev/sample/records.ts';
import { runInTransaction } from '../../server/src/db/database.ts';
import type { TestUser } from '../../server/test/support/test-api.ts';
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

async function selectId(query: { executeTakeFirstOrThrow: () => Promise<{ id: string }> }) {
  return (await query.executeTakeFirstOrThrow()).id;
}

/** Resolves to the id of one sample record of each kind. */
export async function findSampleIds({ db }: TestServer, user: TestUser) {
  const dogs = db.selectFrom('dogs').select('id').where('ownerId', '=', user.id);
  const male = await selectId(dogs.where('name', '=', 'Tambour'));
  const female = await selectId(dogs.where('name', '=', 'Sonate'));
  const team = await selectId(db.selectFrom('teams').select('id').where('adminId', '=', user.id));
  const comment = await db
    .selectFrom('comments')
    .innerJoin('outings', 'outings.id', 'comments.outingId')
    .select(['comments.outingId', 'comments.userId'])
    .where('outings.authorId', '=', user.id)
    .where('comments.userId', '!=', user.id)
    .orderBy('outings.date', 'desc')
    .executeTakeFirstOrThrow();

  return {
    male,
    female,
    team,
    // The previous one, which has outings on whatever day the test runs.
    season: getSeason(toDay(new Date())) - 1,
    ancestor: (await user.ok.get('/ancestors')).items[0].id,
    outing: comment.outingId,
    likedOuting: comment.outingId,
    hunter: comment.userId,
    meet: await selectId(
      db.selectFrom('meets').select('id').where('teamId', '=', team).orderBy('date'),
    ),
    group: await selectId(db.selectFrom('dogGroups').select('id').where('ownerId', '=', user.id)),
    result: await selectId(db.selectFrom('results').select('id').where('dogId', '=', male)),
    vaccine: await selectId(
      db
        .selectFrom('careEntries')
        .select('id')
        .where('ownerId', '=', user.id)
        .where('type', '=', 'vaccine'),
    ),
    whelping: await selectId(
      db
        .selectFrom('breedingEvents')
        .select('id')
        .where('dogId', '=', female)
        .where('kind', '=', 'whelping'),
    ),
  };
}

export type SampleIds = Awaited<ReturnType<typeof findSampleIds>>;
