import { countDaysBetween, type Day } from '../calendar.ts';
import type { OutingContent } from './content.ts';

const MAX_WEATHER_AGE_DAYS = 5;
const DEFAULT_START = '08:00';
const DEFAULT_END = '17:00';

const WEATHER_FIELDS = ['date', 'start', 'end', 'lat', 'lon'] as const;

export function canGetWeather(
  { date, lat }: Pick<OutingContent, 'date' | 'lat'>,
  today: Day,
): boolean {
  return lat !== null && countDaysBetween(date, today) <= MAX_WEATHER_AGE_DAYS;
}

export function invalidatesWeather(previous: OutingContent, next: OutingContent): boolean {
  return WEATHER_FIELDS.some((field) => previous[field] !== next[field]);
}

/** The hours that the weather describes. A missing time defaults to that of a usual hunting day. */
export function getWeatherHours(
  start: string | null,
  end: string | null,
): { from: string; to: string } {
  const from = start ?? (end !== null && end < DEFAULT_START ? end : DEFAULT_START);
  const to = end ?? (from > DEFAULT_END ? from : DEFAULT_END);
  return { from, to };
}
