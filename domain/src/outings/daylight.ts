import { computeDaylight } from '../places/daylight.ts';
import type { OutingSummary, OutingView } from './views.ts';

/** Undefined when the place is hidden, and null when it has no coordinates. */
export function getOutingDaylight({
  date,
  lat,
  lon,
}: Pick<OutingSummary, 'date' | 'lat' | 'lon'>): OutingView['daylight'] {
  if (lat === undefined || lon === undefined) return undefined;
  return lat === null || lon === null ? null : computeDaylight(date, { lat, lon });
}
