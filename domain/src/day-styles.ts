import type { Day } from './calendar.ts';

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

export function formatDayInStyle(
  locale: string,
  day: Day,
  style: DayStyle,
  hasYear = false,
): string {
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
