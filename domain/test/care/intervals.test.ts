import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/calendar.ts';
import { addInterval, getInterval, STANDARD_INTERVALS } from '../../src/care/intervals.ts';
import { getUrgency } from '../../src/care/urgency.ts';
import { dayArbitrary } from '../arbitraries.ts';

test('adding the interval between two days to the first gives the second', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: 1, max: 1200 }), (from, dayCount) => {
      const to = addDays(from, dayCount);
      const interval = getInterval(from, to);
      expect(interval && addInterval(from, interval)).toBe(to);
    }),
  );
});

test('an interval in months is recognised whatever the lengths of the months', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.constantFrom(...STANDARD_INTERVALS), (from, interval) => {
      expect(getInterval(from, addInterval(from, interval))).toEqual(interval);
    }),
  );
});

test.each([
  ['2027-01-31', '2027-02-28', { count: 1, unit: 'months' }],
  ['2027-01-08', '2027-01-22', { count: 2, unit: 'weeks' }],
  ['2027-01-08', '2027-01-18', { count: 10, unit: 'days' }],
  ['2027-01-08', '2027-01-08', null],
  ['2027-01-08', null, null],
])('the interval from %s to %s is %j', (from, to, expected) => {
  expect(getInterval(from, to)).toEqual(expected);
});

test.each([
  ['2027-01-07', 'overdue'],
  ['2027-01-08', 'thisWeek'],
  ['2027-01-14', 'thisWeek'],
  ['2027-01-15', 'later'],
])('on 8 January, a reminder due on %s is %s', (dueOn, expected) => {
  expect(getUrgency(dueOn, '2027-01-08')).toBe(expected);
});
