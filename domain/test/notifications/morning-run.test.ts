import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getMorningRun } from '../../src/notifications/morning-run.ts';
import { toInstant } from '../../src/zoned-time.ts';
import { dayArbitrary } from '../arbitraries.ts';

const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

test('nothing is gathered at 07:54, in any zone', () => {
  fc.assert(
    fc.property(dayArbitrary, timeZoneArbitrary, (day, timeZone) => {
      expect(getMorningRun(toInstant(day, '07:54', timeZone), timeZone)).toBeNull();
    }),
  );
});

test.each([
  ['07:55', '08:00'],
  ['09:10', '09:10'],
  ['23:55', '23:55'],
])('a run at %s sends at %s on the same day, in any zone', (runTime, sendTime) => {
  fc.assert(
    fc.property(dayArbitrary, timeZoneArbitrary, (day, timeZone) => {
      const morningRun = getMorningRun(toInstant(day, runTime, timeZone), timeZone);
      expect(morningRun?.today).toBe(day);
      expect(morningRun?.sendAt.toLocaleString('sv', { timeZone })).toBe(`${day} ${sendTime}:00`);
    }),
  );
});
