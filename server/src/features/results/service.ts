import { daySchema, uuidSchema } from '@kennel/domain/fields';
import type { Page, PageQuery } from '@kennel/domain/paging';
import type { ResultInput } from '@kennel/domain/results/schemas';
import type { ResultView } from '@kennel/domain/results/views';
import { type } from 'arktype';
import { sql } from 'kysely';
import { requireDog } from '../../access/dogs.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { toResultView } from './views.ts';

const sortKeySchema = type({ date: daySchema, id: uuidSchema });

/** Newest first. */
export async function listResults(
  { db, viewerId }: Caller,
  dogId: string,
  { cursor }: PageQuery,
): Promise<Page<ResultView>> {
  await requireDog(db, viewerId, dogId, 'own');
  const lastKey = decodeCursor(cursor, sortKeySchema);
  let query = db.selectFrom('results').selectAll().where('dogId', '=', dogId);
  if (lastKey) query = query.where(sql<boolean>`(date, id) < (${lastKey.date}, ${lastKey.id})`);
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows, toResultView, ({ date, id }) => ({ date, id }));
}

export async function getResult(
  { db, viewerId }: Caller,
  dogId: string,
  resultId: string,
): Promise<ResultView> {
  await requireDog(db, viewerId, dogId, 'own');
  const result = await db
    .selectFrom('results')
    .selectAll()
    .where('id', '=', resultId)
    .where('dogId', '=', dogId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toResultView(result);
}

export async function saveResult(
  { db, viewerId }: Caller,
  dogId: string,
  resultId: string,
  input: ResultInput,
): Promise<ResultView> {
  await requireDog(db, viewerId, dogId, 'own');
  const result = await db
    .insertInto('results')
    .values({ ...input, id: resultId, dogId, ownerId: viewerId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(input).where('results.dogId', '=', dogId),
    )
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
  return toResultView(result);
}

export async function deleteResult(
  { db, viewerId }: Caller,
  dogId: string,
  resultId: string,
): Promise<void> {
  await requireDog(db, viewerId, dogId, 'own');
  await db
    .deleteFrom('results')
    .where('id', '=', resultId)
    .where('dogId', '=', dogId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
