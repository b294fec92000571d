import type { Coordinates } from './views.ts';

export const KILOMETRES_PER_DEGREE = 111.2;

/** An equirectangular approximation, which is accurate enough within one country. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);
  return (
    KILOMETRES_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * longitudeScale)
  );
}
