import { createRawTextSchema, uuidSchema } from '@kennel/domain/fields';
import { LIMITS } from '@kennel/domain/limits';
import type { Page, PageQuery } from '@kennel/domain/paging';
import type { SavedPlaceInput } from '@kennel/domain/places/schemas';
import type { SavedPlaceView } from '@kennel/domain/places/views';
import { normalizeSearchText } from '@kennel/domain/text';
import { type } from 'arktype';
import { sql } from 'kysely';
import { violatesConstraint } from '../../db/errors.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { toSavedPlaceView } from './views.ts';

const sortKeySchema = type([createRawTextSchema(LIMITS.notesLength), uuidSchema]);

export async function listSavedPlaces(
  { db, viewerId }: Caller,
  { cursor }: PageQuery,
): Promise<Page<SavedPlaceView>> {
  const after = decodeCursor(cursor, sortKeySchema);
  let query = db.selectFrom('savedPlaces').selectAll().where('ownerId', '=', viewerId);
  if (after) query = query.where(sql<boolean>`(search_name, id) > (${sql.join(after)})`);
  const rows = await query.orderBy('searchName').orderBy('id').limit(PAGE_QUERY_LIMIT).execute();
  return createPage(rows, toSavedPlaceView, (row) => [row.searchName, row.id]);
}

async function requireCapacity({ db, viewerId }: Caller, placeId: string): Promise<void> {
  const limit = LIMITS.savedPlacesPerAccount;
  const { count } = await db
    .selectFrom('savedPlaces')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('ownerId', '=', viewerId)
    .where('id', '<>', placeId)
    .executeTakeFirstOrThrow();
  if (Number(count) >= limit) {
    throw new ApiError(400, 'too_many', `An account holds at most ${limit} saved places.`, {
      limit,
    });
  }
}

export async function savePlace(
  caller: Caller,
  placeId: string,
  input: SavedPlaceInput,
): Promise<SavedPlaceView> {
  const { db, viewerId } = caller;
  await requireCapacity(caller, placeId);
  const fields = { ...input, searchName: normalizeSearchText(input.name) };
  try {
    const row = await db
      .insertInto('savedPlaces')
      .values({ ...fields, id: placeId, ownerId: viewerId })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(fields).where('savedPlaces.ownerId', '=', viewerId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(createNotFoundError);
    return toSavedPlaceView(row);
  } catch (error) {
    if (!violatesConstraint(error, 'saved_places_name_key')) throw error;
    throw createFieldError(
      409,
      'name',
      'place_name_taken',
      'name is already used by a saved place in this commune.',
    );
  }
}

export async function deleteSavedPlace({ db, viewerId }: Caller, placeId: string): Promise<void> {
  await db
    .deleteFrom('savedPlaces')
    .where('id', '=', placeId)
    .where('ownerId', '=', viewerId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
