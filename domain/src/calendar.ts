import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Returns noon in the runtime's zone, which no daylight saving change moves to another day. */
export function toLocalDate(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

/** Returns the day of `date` in the runtime's zone. */
export function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function isDay(text: string): boolean {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(toLocalDate(text));
}

export function addDays(day: Day, dayCount: number): Day {
  return toDay(addDaysToDate(toLocalDate(day), dayCount));
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(day: Day, monthCount: number): Day {
  return toDay(addMonthsToDate(toLocalDate(day), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** Counts whole months. It parses no date, since lists call it for every dog of a pack. */
export function countMonthsBetween(from: Day, to: Day): number {
  const toMonthIndex = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const isLastMonthPartial = to.slice(8) < from.slice(8);
  return toMonthIndex(to) - toMonthIndex(from) - (isLastMonthPartial ? 1 : 0);
}

// Constructing an Intl formatter costs far more than using one.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

function getDayFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    dayFormatters.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormatters.set(cacheKey, formatter);
  return formatter;
}

export function getToday(now: Date, timeZone: string): Day {
  const [month, day, year] = getDayFormatter(timeZone).format(now).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    getDayFormatter(name);
    return true;
  } catch {
    return false;
  }
}
