import type { Place } from '../places/views.ts';
import type { OutingContent } from './content.ts';
import type { OutingSuggestions } from './views.ts';

type PlaceFields = Pick<OutingContent, 'placeName' | 'commune' | 'department' | 'lat' | 'lon'>;

export type RecentValues = Omit<OutingSuggestions, 'lastOuting'>;

const MAX_VALUE_COUNT = 12;

export function toPlace({ placeName, commune, department, lat, lon }: PlaceFields): Place | null {
  return placeName === null ? null : { name: placeName, commune, department, lat, lon };
}

export function toPlaceFields(place: Place | null): PlaceFields {
  const { name = null, commune = null, department = null, lat = null, lon = null } = place ?? {};
  return { placeName: name, commune, department, lat, lon };
}

/** Distinguishes places that share a name. */
export function getPlaceKey({ name, lat, lon }: Place): string {
  return `${lat},${lon},${name}`;
}

function takeDistinct<Value>(values: Value[], getKey: (value: Value) => string): Value[] {
  const valuesByKey = new Map(values.map((value) => [getKey(value), value]));
  return [...valuesByKey.values()].slice(0, MAX_VALUE_COUNT);
}

/** Lists the distinct values of `outings`, which are newest first, followed by `olderValues`. */
export function collectRecentValues(
  outings: (PlaceFields & Pick<OutingContent, 'game' | 'huntName'>)[],
  olderValues: RecentValues = { places: [], games: [], huntNames: [] },
): RecentValues {
  const places = [...outings.flatMap((outing) => toPlace(outing) ?? []), ...olderValues.places];
  const games = [...outings.flatMap(({ game }) => game ?? []), ...olderValues.games];
  const huntNames = [
    ...outings.flatMap(({ huntName }) => huntName ?? []),
    ...olderValues.huntNames,
  ];
  // A name typed offline has no coordinates; the located place of that name replaces it.
  const locatedNames = new Set(places.filter(({ lat }) => lat !== null).map(({ name }) => name));
  const offeredPlaces = places.filter(({ name, lat }) => lat !== null || !locatedNames.has(name));
  return {
    places: takeDistinct(offeredPlaces, getPlaceKey),
    games: takeDistinct(games, String),
    huntNames: takeDistinct(huntNames, String),
  };
}
