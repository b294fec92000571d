import { countDaysBetween, type Day } from '../calendar.ts';
import { normalizeSearchText } from '../text.ts';
import type { OutingContent } from './content.ts';

const MAX_WEATHER_AGE_DAYS = 5;
const DEFAULT_START = '08:00';
const DEFAULT_END = '17:00';

const TIME_FIELDS = ['date', 'start', 'end'] as const;

export function canGetWeather(
  { date, lat }: Pick<OutingContent, 'date' | 'lat'>,
  today: Day,
): boolean {
  return lat !== null && countDaysBetween(date, today) <= MAX_WEATHER_AGE_DAYS;
}

/** Adding a missing place, or the commune of a typed name, does not move the outing. */
function isSamePlace(previous: OutingContent, next: OutingContent): boolean {
  if (previous.lat !== null) return previous.lat === next.lat && previous.lon === next.lon;
  if (previous.placeName === null) return true;
  return normalizeSearchText(previous.placeName) === normalizeSearchText(next.placeName ?? '');
}

export function invalidatesWeather(previous: OutingContent, next: OutingContent): boolean {
  const isSameTime = TIME_FIELDS.every((field) => previous[field] === next[field]);
  return !isSameTime || !isSamePlace(previous, next);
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
