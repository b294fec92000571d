import { addDays, type Day, isDay } from '../calendar.ts';
import { normalizeSearchText } from '../text.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = [
  ['janvier', 'january'],
  ['fevrier', 'february'],
  ['mars', 'march'],
  ['avril', 'april'],
  ['mai', 'may'],
  ['juin', 'june'],
  ['juillet', 'july'],
  ['aout', 'august'],
  ['septembre', 'september'],
  ['octobre', 'october'],
  ['novembre', 'november'],
  ['decembre', 'december'],
];

// Any other UTC time may fall on another local day, so it is not accepted.
const TIME_SUFFIX = /[T ](\d{1,2}:[\d:.]+ ?([AP]M|[+-]\d\d:?\d\d)?|00:[0:.]+Z)$/i;
const FILLER_WORD =
  /^(le|er|the|of|st|nd|rd|th|(lun|mar|mercre|jeu|vendre|same)di|dimanche|(mon|tues|wednes|thurs|fri|satur|sun)day)$/;

const SERIAL_EPOCH = '1899-12-30';
// Excludes numbers such as 40421, which could be 04/04/21 without its zero and slashes.
const SERIAL_NUMBER = /^[34](?!0[1-9]|1[0-2])\d{4}$/;
// A year or an age typed in a date cell is stored as a day before this one.
const FIRST_PLAUSIBLE_DAY = '1906-01-01';

/** Returns the number of the only month whose name starts with `token`, else `token` itself. */
function toMonthNumber(token: string): string {
  const [month, otherMonth] = MONTH_NAMES.flatMap((names, index) =>
    token.length >= 3 && names.some((name) => name.startsWith(token)) ? [index + 1] : [],
  );
  return month && !otherMonth ? String(month) : token;
}

function splitDate(text: string): string[] {
  const unseparated =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  if (unseparated) return unseparated.slice(1);
  const tokens = normalizeSearchText(text).match(/\d+|[^\d ]+/g) ?? [];
  return tokens.filter((token) => !FILLER_WORD.test(token));
}

/** Returns the year, the month and the day. */
function sortParts([first = '', second = '', third = '']: string[], order: DateOrder): string[] {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  const startsWithMonth = /\D/.test(first) || (order === 'monthFirst' && !/\D/.test(second));
  return startsWithMonth ? [third, first, second] : [third, second, first];
}

function expandYear(year: string, today: Day): string {
  if (year.length !== 2) return year;
  const nextYear = Number(today.slice(0, 4)) + 1;
  return Number(`20${year}`) <= nextYear ? `20${year}` : `19${year}`;
}

/** Returns null unless `text` is a whole, valid date. `order` applies to numeric dates only. */
export function parseDate(text: string, order: DateOrder, today: Day): Day | null {
  const dateText = text.normalize('NFKC').replace(TIME_SUFFIX, '');
  if (SERIAL_NUMBER.test(dateText)) return addDays(SERIAL_EPOCH, Number(dateText));

  const parts = splitDate(dateText);
  if (parts.length !== 3) return null;
  const [year = '', month = '', dayOfMonth = ''] = sortParts(parts, order);
  const day = [expandYear(year, today), toMonthNumber(month), dayOfMonth]
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return isDay(day) && day >= FIRST_PLAUSIBLE_DAY ? day : null;
}

/** A file is month-first only if one of its dates needs that order and none needs the other. */
export function detectDateOrder(texts: string[], today: Day): DateOrder {
  const isRuledOut = (order: DateOrder, otherOrder: DateOrder): boolean =>
    texts.some((text) => !parseDate(text, order, today) && parseDate(text, otherOrder, today));
  const isMonthFirst =
    isRuledOut('dayFirst', 'monthFirst') && !isRuledOut('monthFirst', 'dayFirst');
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}
