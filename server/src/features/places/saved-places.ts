import { createRawTextSchema, uuidSchema } from '@kennel/domain/fields';
import { LIMITS } from '@kennel/domain/limits';
import type { Page, PageQuery } from '@kennel/domain/paging';
import type { SavedPlaceInput } from '@kennel/domain/places/schemas';
import type { SavedPlaceView } from '@kennel/domain/places/views';
import { normalizeSearchText } from '@kennel/domain/text';
import { type } from 'arktype';
import { sql } from 'kysely';
import { deleteOwnRow, upsertOwnRow } from '../../access/own-rows.ts';
import { requireWithinLimit } from '../../count-limits.ts';
import { runWithAccountLock } from '../../db/locks.ts';
import { loadPage, type SortOrder } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { toSavedPlaceView } from './views.ts';

const NAME_ORDER: SortOrder<{ searchName: string; id: string }> = {
  columns: [sql`search_name`, sql`id`],
  direction: 'asc',
  keySchema: type([createRawTextSchema(LIMITS.notesLength), uuidSchema]),
  getKey: ({ searchName, id }) => [searchName, id],
};

export function listSavedPlaces(
  { db, viewerId }: Caller,
  { cursor }: PageQuery,
): Promise<Page<SavedPlaceView>> {
  const query = db.selectFrom('savedPlaces').selectAll().where('ownerId', '=', viewerId);
  return loadPage(query, NAME_ORDER, cursor, toSavedPlaceView);
}

export function savePlace(
  caller: Caller,
  placeId: string,
  input: SavedPlaceInput,
): Promise<SavedPlaceView> {
  const values = { ...input, searchName: normalizeSearchText(input.name) };
  return runWithAccountLock(caller, async ({ db, viewerId }) => {
    const row = await upsertOwnRow(db, 'savedPlaces', { id: placeId, ownerId: viewerId }, values);
    const ownPlaces = db.selectFrom('savedPlaces').where('ownerId', '=', viewerId);
    await requireWithinLimit('too_many_places', ownPlaces);
    return toSavedPlaceView(row);
  });
}

export function deleteSavedPlace({ db, viewerId }: Caller, placeId: string): Promise<void> {
  return deleteOwnRow(db, 'savedPlaces', { id: placeId, ownerId: viewerId });
}
