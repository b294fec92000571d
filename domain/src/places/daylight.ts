import { getTimes } from 'suncalc';
import type { Day } from '../calendar.ts';
import type { Coordinates } from './views.ts';

/** ISO instants in UTC; null during a polar day or night. */
export interface Daylight {
  sunrise: string | null;
  sunset: string | null;
}

const MILLISECONDS_PER_DEGREE = 240_000;

function formatInstant(instant: Date | null): string | null {
  return instant && `${instant.toISOString().slice(0, 19)}+00:00`;
}

export function computeDaylight(day: Day, { lat, lon }: Coordinates): Daylight {
  const solarNoon = new Date(Date.parse(`${day}T12:00Z`) - lon * MILLISECONDS_PER_DEGREE);
  const { sunrise, sunset } = getTimes(solarNoon, lat, lon);
  return { sunrise: formatInstant(sunrise), sunset: formatInstant(sunset) };
}
