import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAwaitedPeriod, groupCycles, suggestEventKind } from '../../src/breeding/cycles.ts';
import { type BreedingEvent, findLitterSireId } from '../../src/breeding/events.ts';
import { findMissedHeat } from '../../src/breeding/heats.ts';
import { computePeriods } from '../../src/breeding/periods.ts';
import { createEvents, eventsArbitrary, shiftDay } from './events.ts';

const HEAT = { kind: 'heat', date: '2027-03-01' } as const;
const MATING = { kind: 'mating', date: '2027-03-13' } as const;
const WHELPING = { kind: 'whelping', date: '2027-05-14' } as const;

test('every event and every period is in exactly one cycle', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const cycles = groupCycles(events);
      expect(cycles.flatMap((cycle) => cycle.events)).toHaveLength(events.length);
      expect(cycles.flatMap((cycle) => cycle.periods)).toHaveLength(computePeriods(events).length);
    }),
  );
});

test('each heat starts a cycle that holds its mating and whelping', () => {
  const nextHeat = { kind: 'heat', date: '2027-09-10' } as const;

  expect(groupCycles([WHELPING, nextHeat, HEAT, MATING]).map(({ events }) => events)).toEqual([
    [nextHeat],
    [HEAT, MATING, WHELPING],
  ]);
});

test('a mating months after the last recorded heat starts its own cycle', () => {
  const cycles = groupCycles([HEAT, ...createEvents('mating', '2027-10-01')]);

  expect(cycles.map(({ start }) => start)).toEqual(['2027-10-01', '2027-03-01']);
});

test.each<[string, string, string, BreedingEvent[]]>([
  ['in heat', 'mating', '2027-03-05', [HEAT]],
  ['not mated in time', 'next_heat', '2027-03-16', [HEAT]],
  ['mated', 'whelping', '2027-03-14', [HEAT, MATING]],
  ['past her window', 'next_heat', '2027-05-21', [HEAT, MATING]],
  ['with a litter', 'next_heat', '2027-05-14', [HEAT, MATING, WHELPING]],
])('a female %s awaits the %s period', (_state, expectedKind, today, events) => {
  const awaitedKinds = groupCycles(events).map((cycle) => findAwaitedPeriod(cycle, today)?.kind);

  expect(awaitedKinds).toEqual([expectedKind]);
});

test.each([
  ['2027-03-15', 'mating'],
  ['2027-05-12', 'whelping'],
  ['2027-08-20', 'heat'],
])('on %s, the event suggested for a mated female is a %s', (today, expectedKind) => {
  const kinds = groupCycles([HEAT, MATING]).map((cycle) => suggestEventKind(cycle, today));

  expect(kinds).toEqual([expectedKind]);
});

test.each([
  [288, false],
  [289, true],
])('after an interval of 180 days, one of %i days suggests a missed heat: %s', (gap, expected) => {
  const heats = [0, 180, 180 + gap].map((offset) => shiftDay('2025-01-01', offset));

  expect(findMissedHeat(heats, null) !== null).toBe(expected);
});

test('a single interval never suggests a missed heat', () => {
  expect(findMissedHeat(['2024-01-01', '2026-01-01'], null)).toBeNull();
});

test('a litter has no default sire after matings with two males', () => {
  const matings = [
    { ...MATING, sireId: 'first' },
    { ...MATING, sireId: 'second' },
  ];

  expect(findLitterSireId(matings, WHELPING.date)).toBeNull();
});

test('a litter does not take the sire of an earlier cycle', () => {
  expect(findLitterSireId([{ ...MATING, sireId: 'first' }], '2027-11-20')).toBeNull();
});
