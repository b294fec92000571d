import type { OutingContent } from '@kennel/domain/outings/content';
import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import { lockKey } from '../../db/locks.ts';
import type { Outings } from '../../db/schema.ts';
import type { Caller } from '../../services.ts';
import type { OutingDetailRow } from './select.ts';

/** The columns that the server computes. One left undefined keeps its value. */
export type DerivedColumns = Pick<
  Insertable<Outings>,
  'status' | 'revision' | 'draftId' | 'bestDogId' | 'weather' | 'publishedAt'
>;

/** Serializes the writes to `outingId` until the transaction ends, whether or not its row exists. */
export function lockOutingId(db: Database, outingId: string): Promise<void> {
  return lockKey(db, `outing:${outingId}`);
}

export function toContent(outing: OutingDetailRow): OutingContent {
  return {
    date: outing.date,
    start: outing.startTime,
    end: outing.endTime,
    kind: outing.kind,
    huntName: outing.huntName,
    placeName: outing.placeName,
    commune: outing.commune,
    department: outing.department,
    lat: outing.lat,
    lon: outing.lon,
    game: outing.game,
    bag: outing.bag,
    animalsStarted: outing.animalsStarted,
    dogs: outing.dogs.map(({ dogId, score }) => ({ dogId, score })),
    story: outing.story,
    privateNotes: outing.privateNotes,
    teamId: outing.teamId,
    visibility: outing.visibility,
    hidePlace: outing.hidePlace,
    hideBag: outing.hideBag,
  };
}

/** Inserts or replaces the outing, its dogs and its bag. Checks nothing, and needs a transaction. */
export async function writeOuting(
  { db, viewerId, timeZone }: Caller,
  outingId: string,
  { dogs, bag, start, end, ...fields }: OutingContent,
  derivedColumns: DerivedColumns,
): Promise<void> {
  const columns = { ...fields, startTime: start, endTime: end, ...derivedColumns };
  await db
    .with('oldDogs', (query) => query.deleteFrom('outingDogs').where('outingId', '=', outingId))
    .with('oldBag', (query) => query.deleteFrom('bagItems').where('outingId', '=', outingId))
    .insertInto('outings')
    .values({ ...columns, id: outingId, authorId: viewerId, timeZone })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();

  const outingColumns = { outingId, outingDate: fields.date, isDraft: columns.status === 'draft' };
  const dogRows = dogs.map((dog, selectionIndex) => ({ ...dog, ...outingColumns, selectionIndex }));
  if (dogRows.length > 0) await db.insertInto('outingDogs').values(dogRows).execute();
  const bagRows = bag.map((item, rowIndex) => ({ ...item, outingId, rowIndex }));
  if (bagRows.length > 0) await db.insertInto('bagItems').values(bagRows).execute();
}
