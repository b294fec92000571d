import type { Day } from '@kennel/domain/calendar';
import { type DayStyle, formatDayInStyle } from '@kennel/domain/day-styles';

function isInAnotherYear(day: Day): boolean {
  return !day.startsWith(String(new Date().getFullYear()));
}

/** A line must not break between the day and its month. */
function joinDayToMonth(text: string): string {
  return text.replace(/(\d|1er) /, '$1\u00a0');
}

export function formatDay(locale: string, day: Day, style: DayStyle = 'long'): string {
  return joinDayToMonth(formatDayInStyle(locale, day, style, isInAnotherYear(day)));
}

/** Hermes has no `formatRange`. */
export function formatDayRange(
  locale: string,
  from: Day,
  to: Day,
  style: 'short' | 'long' = 'long',
): string {
  const end = formatDay(locale, to, style);
  if (from === to) return end;
  const start = formatDayInStyle(locale, from, style, from.slice(0, 4) !== to.slice(0, 4));
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${isSameMonth ? start.split(/\s/)[0] : joinDayToMonth(start)} – ${end}`;
}
