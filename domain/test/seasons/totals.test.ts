import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/calendar.ts';
import { sumBy } from '../../src/collections.ts';
import { compareMonths, countOutings } from '../../src/seasons/comparison.ts';
import { formatPlace } from '../../src/seasons/format.ts';
import { computeSeasonTotals, type CountedOuting } from '../../src/seasons/totals.ts';

function createOuting(fields: Partial<CountedOuting>): CountedOuting {
  return {
    date: '2026-11-14',
    start: null,
    end: null,
    placeName: null,
    commune: null,
    department: null,
    bag: [],
    animalsStarted: null,
    isPartlyHidden: false,
    ...fields,
  };
}

test('the chart of months shows every outing of both seasons', () => {
  const outingArbitrary = fc
    .nat(729)
    .map((dayIndex) => createOuting({ date: addDays('2025-07-01', dayIndex) }));
  fc.assert(
    fc.property(fc.array(outingArbitrary), (outings) => {
      const current = computeSeasonTotals(2026, outings);
      const previous = computeSeasonTotals(2025, outings);

      const months = compareMonths({ current, previous, firstSeason: null }, countOutings);

      expect(sumBy(months, ({ value, previousValue }) => value + previousValue)).toBe(
        outings.length,
      );
    }),
  );
});

test('a species typed in two cases is one species', () => {
  const outings = ['Bécasse', 'bécasse'].map((species) =>
    createOuting({ bag: [{ species, count: 2 }] }),
  );

  expect(computeSeasonTotals(2026, outings).bag).toEqual([{ species: 'Bécasse', count: 4 }]);
});

test('namesakes in two departments are two places, the most visited first', () => {
  const outings = ['07', '48', '48'].map((department) =>
    createOuting({ placeName: 'Prunières', department }),
  );

  expect(computeSeasonTotals(2026, outings).places.map(formatPlace)).toEqual([
    'Prunières (48)',
    'Prunières (07)',
  ]);
});
