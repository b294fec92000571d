import fc from 'fast-check';
import { EVENT_KINDS, type EventKind } from '../../src/breeding/events.ts';

/** Adds days in UTC, independently of the calendar module. */
export function shiftDay(day: string, dayCount: number) {
  return new Date(Date.parse(day) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

export function createEvents(kind: EventKind, ...dates: string[]) {
  return dates.map((date) => ({ kind, date }));
}

export const eventsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(...EVENT_KINDS),
    date: fc.nat(700).map((offset) => shiftDay('2025-01-01', offset)),
  }),
);
