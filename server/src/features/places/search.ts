import { getPlaceKey } from '@kennel/domain/outings/recent-values';
import type { Page } from '@kennel/domain/paging';
import type { PlaceQuery } from '@kennel/domain/places/schemas';
import { matchesPlaceName } from '@kennel/domain/places/search-key';
import type { Coordinates, Place, PlaceMatch } from '@kennel/domain/places/views';
import { uniqWith } from 'es-toolkit';
import { createSinglePage } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { toPlace } from './views.ts';

const RECENT_OUTING_COUNT = 300;
const OWN_RESULT_LIMIT = 20;

/** Returns the located places of recent outings, the most used first. */
function listPastPlaces({ db, viewerId }: Caller): Promise<Place[]> {
  const recentOutings = db
    .selectFrom('outings')
    .select(['placeName as name', 'commune', 'department', 'lat', 'lon'])
    .where('authorId', '=', viewerId)
    .orderBy('date', 'desc')
    .limit(RECENT_OUTING_COUNT);
  return db
    .selectFrom(recentOutings.as('recent'))
    .selectAll()
    .where('name', 'is not', null)
    .where('lat', 'is not', null)
    .groupBy(['name', 'commune', 'department', 'lat', 'lon'])
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy('name')
    .$narrowType<{ name: string }>()
    .execute();
}

function findFirstCoordinates(
  candidates: Partial<Pick<Place, 'lat' | 'lon'>>[],
): Coordinates | null {
  for (const { lat, lon } of candidates) {
    if (typeof lat === 'number' && typeof lon === 'number') return { lat, lon };
  }
  return null;
}

function isSamePlace(first: Place, second: Place): boolean {
  return getPlaceKey(first) === getPlaceKey(second);
}

/** Returns the user's own places, then communes near the given position or near their usual place. */
export async function searchPlaces(caller: Caller, query: PlaceQuery): Promise<Page<PlaceMatch>> {
  const text = query.q ?? '';
  const [pastPlaces, savedPlaces] = await Promise.all([
    listPastPlaces(caller),
    caller.db
      .selectFrom('savedPlaces')
      .selectAll()
      .where('ownerId', '=', caller.viewerId)
      .orderBy('searchName')
      .execute(),
  ]);
  const communes = await caller.placeIndex.searchPlaces(
    text,
    findFirstCoordinates([query, ...pastPlaces, ...savedPlaces]),
  );

  const ownMatches = [...savedPlaces, ...pastPlaces]
    .filter(({ name, commune }) => matchesPlaceName(`${name} ${commune ?? ''}`, text))
    .slice(0, OWN_RESULT_LIMIT)
    .map((place): PlaceMatch => {
      const commune = communes.find((candidate) => isSamePlace(candidate, place));
      return {
        ...toPlace(place),
        departmentName: null,
        approximate: false,
        ...commune,
        source: 'own',
      };
    });
  const matches = [...ownMatches, ...communes];
  return createSinglePage(uniqWith(matches, isSamePlace));
}
