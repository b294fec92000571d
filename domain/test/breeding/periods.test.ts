import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { BreedingEvent } from '../../src/breeding/events.ts';
import { computePeriods } from '../../src/breeding/periods.ts';
import { dayArbitrary } from '../arbitraries.ts';
import { createEvents, eventsArbitrary, shiftDay } from './events.ts';

function getPeriods(kind: string, events: BreedingEvent[]) {
  return computePeriods(events).filter((period) => period.kind === kind);
}

function createSeries(firstDay: string, gaps: number[]) {
  let lastDay = firstDay;
  const days = [firstDay, ...gaps.map((gap) => (lastDay = shiftDay(lastDay, gap)))];
  return { days, lastDay };
}

test('the favourable period is 10 to 14 days after a heat, with an alert on its first day', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      expect(getPeriods('mating', createEvents('heat', day))).toMatchObject([
        { from: shiftDay(day, 10), to: shiftDay(day, 14), alert: { date: shiftDay(day, 10) } },
      ]);
    }),
  );
});

test('matings within 21 days of each other make one window with one alert', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.array(fc.nat(21)), (firstDay, gaps) => {
      const { days, lastDay } = createSeries(firstDay, gaps);
      expect(getPeriods('whelping', createEvents('mating', ...days))).toMatchObject([
        {
          from: shiftDay(firstDay, 58),
          to: shiftDay(lastDay, 68),
          alert: { date: shiftDay(firstDay, 51) },
        },
      ]);
    }),
  );
});

test('matings 22 days apart make two windows', () => {
  const events = createEvents('mating', '2027-04-01', '2027-04-23');

  expect(getPeriods('whelping', events)).toHaveLength(2);
});

test('after a single heat the next is in 180 days, with an alert 14 days before', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      expect(getPeriods('next_heat', createEvents('heat', day))).toMatchObject([
        { from: shiftDay(day, 180), alert: { date: shiftDay(day, 166) } },
      ]);
    }),
  );
});

test('the next heat follows the last by the mean interval, rounded to the nearest day', () => {
  const gapsArbitrary = fc.array(fc.integer({ min: 21, max: 500 }), { minLength: 1 });
  fc.assert(
    fc.property(dayArbitrary, gapsArbitrary, (firstDay, gaps) => {
      const { days, lastDay } = createSeries(firstDay, gaps);
      const meanGap = gaps.reduce((sum, gap) => sum + gap) / gaps.length;
      expect(getPeriods('next_heat', createEvents('heat', ...days))).toMatchObject([
        { from: shiftDay(lastDay, Math.round(meanGap)) },
      ]);
    }),
  );
});

test('the order of entry does not change the periods', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(computePeriods([...events].reverse())).toEqual(computePeriods(events));
    }),
  );
});

test('events entered twice count once', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(computePeriods([...events, ...events])).toEqual(computePeriods(events));
    }),
  );
});

test('a heat entered again two days later is the same heat', () => {
  expect(computePeriods(createEvents('heat', '2027-03-01', '2027-03-03'))).toEqual(
    computePeriods(createEvents('heat', '2027-03-01')),
  );
});

test('a whelping ends the window on its date and keeps the past alert', () => {
  const events = [
    ...createEvents('mating', '2027-04-01'),
    ...createEvents('whelping', '2027-06-02'),
  ];

  expect(getPeriods('whelping', events)).toMatchObject([
    { from: '2027-05-29', to: '2027-06-02', alert: { date: '2027-05-22' } },
  ]);
});

test('a whelping before the alert cancels it', () => {
  const events = [
    ...createEvents('mating', '2027-04-01'),
    ...createEvents('whelping', '2027-05-20'),
  ];

  expect(getPeriods('whelping', events)).toMatchObject([{ to: '2027-05-20', alert: null }]);
});

test('an earlier litter does not close a new window', () => {
  const events = [
    ...createEvents('whelping', '2026-06-02'),
    ...createEvents('mating', '2027-04-01'),
  ];

  expect(getPeriods('whelping', events)).toMatchObject([{ from: '2027-05-29', to: '2027-06-08' }]);
});
