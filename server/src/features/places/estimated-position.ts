import type { Place } from '@kennel/domain/places/views';
import type { Services } from '../../services.ts';

type RecordedPlace = Pick<Place, 'commune' | 'lat' | 'lon'> & { placeName: string | null };

/** Whether the coordinates are those that the gazetteer only estimates for the place's commune. */
export async function hasEstimatedPosition(
  { placeIndex }: Services,
  { placeName, commune, lat, lon }: RecordedPlace,
): Promise<boolean> {
  if (lat === null || lon === null) return false;
  // A merged village is listed under its own name, and a user's wood only under its commune's.
  for (const name of [placeName, commune]) {
    const matches = await placeIndex.searchPlaces(name ?? '', { lat, lon });
    const match = matches.find((candidate) => candidate.lat === lat && candidate.lon === lon);
    if (match) return match.approximate;
  }
  return false;
}
