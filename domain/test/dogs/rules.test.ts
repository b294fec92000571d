import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/calendar.ts';
import { getBirthInitial } from '../../src/dogs/birth-initial.ts';
import { dogInputSchema } from '../../src/dogs/schemas.ts';
import { getCurrentStatus } from '../../src/dogs/status.ts';

const TODAY = '2027-01-08';

test.each([
  [2015, 'L'],
  [2020, 'R'],
  [2024, 'V'],
  [2025, 'A'],
  [2027, 'C'],
])('dogs born in %i take the initial %s', (year, initial) => {
  expect(getBirthInitial(year)).toBe(initial);
});

test('a dog rests up to and including the last day of its rest', () => {
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 400 }), (dayOffset) => {
      const rest = { status: 'resting' as const, restingUntil: addDays(TODAY, dayOffset) };
      expect(getCurrentStatus(rest, TODAY).status).toBe(dayOffset >= 0 ? 'resting' : 'hunting');
    }),
    { examples: [[0], [-1]] },
  );
});

test('a retired dog does not hunt again when an earlier rest ends', () => {
  const dog = { status: 'retired' as const, restingUntil: '2026-12-01' };
  expect(getCurrentStatus(dog, TODAY)).toEqual({ status: 'retired', restingUntil: null });
});

test('spaces anywhere in a chip are ignored', () => {
  const digitAndSpace = fc.tuple(fc.nat(9), fc.constantFrom('', ' ', '\u00a0'));
  fc.assert(
    fc.property(fc.array(digitAndSpace, { minLength: 15, maxLength: 15 }), (parts) => {
      const dog = dogInputSchema.assert({ name: 'Tambour', sex: 'm', chip: parts.flat().join('') });
      expect(dog.chip).toBe(parts.map(([digit]) => digit).join(''));
    }),
  );
});
