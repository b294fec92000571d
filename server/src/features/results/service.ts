import { daySchema, uuidSchema } from '@kennel/domain/fields';
import type { Page, PageQuery } from '@kennel/domain/paging';
import type { ResultInput } from '@kennel/domain/results/schemas';
import type { ResultView } from '@kennel/domain/results/views';
import { type } from 'arktype';
import { sql } from 'kysely';
import { requireDog } from '../../access/dogs.ts';
import { deleteOwnRow, upsertOwnRow } from '../../access/own-rows.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { loadPage, type SortOrder } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { toResultView } from './views.ts';

const NEWEST_FIRST: SortOrder<ResultView> = {
  columns: [sql`date`, sql`id`],
  direction: 'desc',
  keySchema: type([daySchema, uuidSchema]),
  getKey: ({ date, id }) => [date, id],
};

export async function listResults(
  { db, viewerId }: Caller,
  dogId: string,
  { cursor }: PageQuery,
): Promise<Page<ResultView>> {
  await requireDog(db, viewerId, dogId, 'own');
  const query = db.selectFrom('results').selectAll().where('dogId', '=', dogId);
  return loadPage(query, NEWEST_FIRST, cursor, toResultView);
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
  const key = { id: resultId, ownerId: viewerId, dogId };
  return toResultView(await upsertOwnRow(db, 'results', key, input));
}

export function deleteResult(
  { db, viewerId }: Caller,
  dogId: string,
  resultId: string,
): Promise<void> {
  return deleteOwnRow(db, 'results', { id: resultId, ownerId: viewerId, dogId });
}
