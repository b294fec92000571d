import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getToday,
  isDay,
  isTimeZone,
} from '../src/calendar.ts';
import { getSeason, getSeasonRange } from '../src/season.ts';
import { toInstant } from '../src/zoned-time.ts';
import { dayArbitrary } from './arbitraries.ts';

const dayCountArbitrary = fc.integer({ min: -2000, max: 2000 });

test('at 22:30 UTC on 30 June, Paris is already on 1 July of the new season', () => {
  const today = getToday(new Date('2027-06-30T22:30Z'), 'Europe/Paris');
  expect([today, getSeason(today)]).toEqual(['2027-07-01', 2027]);
});

test('at 02:00 UTC, Martinique is still on the previous day', () => {
  expect(getToday(new Date('2027-07-01T02:00Z'), 'America/Martinique')).toBe('2027-06-30');
});

test.each(['2027', '2027-1-8', '2027-02-29', '2027-13-01', '0001-01-01', '2027-01-08T10:00'])(
  '%s is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('29 February is a day in a leap year', () => {
  expect(isDay('2028-02-29')).toBe(true);
});

test.each([
  ['2026-07-09', '2027-01-08', 5],
  ['2026-07-08', '2027-01-08', 6],
  ['2026-08-31', '2027-03-01', 6],
])('from %s to %s there are %i whole months', (from, to, monthCount) => {
  expect(countMonthsBetween(from, to)).toBe(monthCount);
});

test('adding days agrees with UTC arithmetic across clock changes', () => {
  fc.assert(
    fc.property(dayArbitrary, dayCountArbitrary, (day, dayCount) => {
      const expected = new Date(Date.parse(day) + dayCount * 86_400_000).toISOString().slice(0, 10);
      expect(addDays(day, dayCount)).toBe(expected);
    }),
  );
});

test('counting days is the inverse of adding them', () => {
  fc.assert(
    fc.property(dayArbitrary, dayCountArbitrary, (day, dayCount) => {
      expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
    }),
  );
});

test('adding a month clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('every day lies in the range of its season', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      const { from, to } = getSeasonRange(getSeason(day));
      expect(from <= day && day <= to).toBe(true);
    }),
  );
});

test('the season changes between 30 June and 1 July', () => {
  expect(['2027-06-30', '2027-07-01'].map(getSeason)).toEqual([2026, 2027]);
});

test.each([
  ['2027-03-27', 'Europe/Paris', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', 'Europe/Paris', '2027-03-28T06:00:00.000Z'],
  ['2027-03-28', 'Asia/Kathmandu', '2027-03-28T02:15:00.000Z'],
])('08:00 on %s in %s is %s', (day, timeZone, expected) => {
  expect(toInstant(day, '08:00', timeZone).toISOString()).toBe(expected);
});

test('only a known name is a time zone', () => {
  expect(['Europe/Paris', 'Europe/Chambord', ''].map(isTimeZone)).toEqual([true, false, false]);
});
