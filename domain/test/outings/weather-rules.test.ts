import { expect, test } from 'vitest';
import { getWeatherHours } from '../../src/outings/weather-rules.ts';

test.each([
  ['08:30', '13:00', '08:30', '13:00'],
  [null, null, '08:00', '17:00'],
  ['14:00', null, '14:00', '17:00'],
  ['19:00', null, '19:00', '19:00'],
  [null, '11:00', '08:00', '11:00'],
  [null, '07:00', '07:00', '07:00'],
])('an outing from %s to %s has the weather of %s to %s', (start, end, from, to) => {
  expect(getWeatherHours(start, end)).toEqual({ from, to });
});
