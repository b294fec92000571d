import type { Day } from '@kennel/domain/calendar';

const dayStyles = {
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 7 January */
  long: { day: 'numeric', month: 'long' },
  /** Thursday 7 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 January 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short', year: undefined },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof dayStyles;

// Constructing an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(locale: string, day: Day, style: DayStyle, hasYear: boolean): string {
  const cacheKey = `${locale} ${style} ${hasYear}`;
  const year = hasYear ? 'numeric' : undefined;
  // `new Date(day)` is midnight UTC, so formatting in UTC gives that day in every zone.
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { timeZone: 'UTC', year, ...dayStyles[style] });
  formatters.set(cacheKey, formatter);
  const text = formatter.format(new Date(day));
  return locale.startsWith('fr') ? text.replace(/\b1(?=\s)/, '1er') : text;
}

function isInAnotherYear(day: Day): boolean {
  return !day.startsWith(String(new Date().getFullYear()));
}

export function formatDay(locale: string, day: Day, style: DayStyle = 'long'): string {
  return format(locale, day, style, isInAnotherYear(day));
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
  const start = format(locale, from, style, from.slice(0, 4) !== to.slice(0, 4));
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${isSameMonth ? start.split(/\s/)[0] : start} – ${end}`;
}
