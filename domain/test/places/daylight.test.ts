import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeDaylight } from '../../src/places/daylight.ts';
import { dayArbitrary } from '../arbitraries.ts';

const getMinutesBetween = (a: string | null, b: string | null) =>
  Math.abs(Date.parse(String(a)) - Date.parse(String(b))) / 60_000;

test('midsummer in Paris agrees with published times within two minutes', () => {
  const { sunrise, sunset } = computeDaylight('2003-06-21', { lat: 48.8, lon: 2.333 });

  expect(getMinutesBetween(sunrise, '2003-06-21T03:47Z')).toBeLessThan(2);
  expect(getMinutesBetween(sunset, '2003-06-21T19:57Z')).toBeLessThan(2);
});

test('a polar night has neither sunrise nor sunset', () => {
  expect(computeDaylight('2026-12-21', { lat: 69.65, lon: 18.96 })).toEqual({
    sunrise: null,
    sunset: null,
  });
});

test('in New Caledonia the sun rises on the previous UTC day', () => {
  expect(computeDaylight('2027-01-08', { lat: -22.27, lon: 166.45 }).sunrise).toMatch(
    /^2027-01-07T18:/,
  );
});

test('anywhere in mainland France the sun rises and sets on the given day, around noon', () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({ min: 41, max: 51 }),
    lon: fc.integer({ min: -5, max: 10 }),
  });
  fc.assert(
    fc.property(dayArbitrary, positionArbitrary, (day, position) => {
      const { sunrise, sunset } = computeDaylight(day, position);
      const sequence = [`${day}T02`, sunrise, `${day}T12`, sunset, `${day}T22`];
      expect([...sequence].sort()).toEqual(sequence);
    }),
  );
});
