import { groupBy } from '@kennel/domain/collections';
import { getSeason, getSeasonRange } from '@kennel/domain/season';
import { computeMeanScore } from '@kennel/domain/seasons/scores';
import type { DogOutingView, DogSeasonFigures } from '@kennel/domain/seasons/views';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { requireDog } from '../../access/dogs.ts';
import { canSeeDogInOuting, canSeeOutingPart } from '../../access/outings.ts';
import type { DB, Outings } from '../../db/schema.ts';
import type { Caller } from '../../services.ts';
import { isInRange } from './counted-outings.ts';
import { selectRowById } from './row-lookup.ts';

type JoinedTables = Omit<DB, 'outings'> & { outings: Selectable<Outings> };

const IS_BEST_DOG = sql`(outings.best_dog_id is not distinct from dogs.id)`;

/** Newest first: every outing for the dog's owner, and for a teammate those that name the dog. */
function selectDogOutings(
  { db, viewerId }: Caller,
  dogId: string,
): SelectQueryBuilder<JoinedTables, 'dogs' | 'outingDogs' | 'outings', object> {
  return db
    .selectFrom('dogs')
    .innerJoin('outingDogs', 'outingDogs.dogId', 'dogs.id')
    .crossJoinLateral(selectRowById('outings', 'outingDogs.outingId'))
    .where('dogs.id', '=', dogId)
    .where('isDraft', '=', false)
    .where((eb) => eb.or([eb('dogs.ownerId', '=', viewerId), canSeeDogInOuting(viewerId)]))
    .orderBy('outingDate', 'desc')
    .orderBy('outings.createdAt', 'desc');
}

/** The seasons in which the dog ran, newest first. */
export async function listDogSeasons(caller: Caller, dogId: string): Promise<DogSeasonFigures[]> {
  const { db, viewerId } = caller;
  await requireDog(db, viewerId, dogId, 'see');
  const isVisibleBestDog = sql<boolean>`${IS_BEST_DOG} and ${canSeeDogInOuting(viewerId)}`;
  const rows = await selectDogOutings(caller, dogId)
    .select(['date', 'score', isVisibleBestDog.as('isBestDog')])
    .execute();
  return [...groupBy(rows, ({ date }) => getSeason(date))].map(([season, outings]) => ({
    season,
    outingCount: outings.length,
    meanScore: computeMeanScore(outings.map(({ score }) => score)),
    bestDogCount: outings.filter(({ isBestDog }) => isBestDog).length,
  }));
}

/** Newest first. */
export async function listDogOutings(
  caller: Caller,
  dogId: string,
  season: number,
): Promise<DogOutingView[]> {
  const { db, viewerId } = caller;
  await requireDog(db, viewerId, dogId, 'see');
  const visibleOuting = sql<DogOutingView['outing']>`
    case when ${canSeeDogInOuting(viewerId)} then json_build_object(
      'id', outings.id, 'kind', kind, 'game', game, 'isBestDog', ${IS_BEST_DOG},
      'placeName', case when ${canSeeOutingPart(viewerId, 'place')} then place_name end) end`;
  return selectDogOutings(caller, dogId)
    .select(['date', 'score', visibleOuting.as('outing')])
    .where(isInRange('outingDate', getSeasonRange(season)))
    .execute();
}
