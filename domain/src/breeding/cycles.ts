import { countDaysBetween, type Day } from '../calendar.ts';
import { type BreedingEvent, EVENT_KINDS, type EventKind, MAX_DAYS_TO_WHELPING } from './events.ts';
import { getHeatStarts } from './heats.ts';
import { computePeriods, type Period } from './periods.ts';

/** An event that follows the previous one by more than this belongs to an unrecorded heat. */
const MAX_GAP_DAYS = { mating: 45, whelping: MAX_DAYS_TO_WHELPING };

export interface Cycle<Event extends BreedingEvent = BreedingEvent> {
  start: Day;
  events: Event[];
  periods: Period[];
}

function compareEvents(first: BreedingEvent, second: BreedingEvent): number {
  return (
    first.date.localeCompare(second.date) ||
    EVENT_KINDS.indexOf(first.kind) - EVENT_KINDS.indexOf(second.kind)
  );
}

function belongsToCycle({ kind, date }: BreedingEvent, cycle: Cycle, heatStarts: Day[]): boolean {
  if (kind === 'heat') return date === cycle.start || !heatStarts.includes(date);
  return countDaysBetween(cycle.events.at(-1)?.date ?? cycle.start, date) <= MAX_GAP_DAYS[kind];
}

/** Groups a female's events and periods into cycles, newest first. */
export function groupCycles<Event extends BreedingEvent>(events: readonly Event[]): Cycle<Event>[] {
  const heatStarts = getHeatStarts(events);
  const cycles: Cycle<Event>[] = [];
  for (const event of [...events].sort(compareEvents)) {
    const [cycle] = cycles;
    if (cycle && belongsToCycle(event, cycle, heatStarts)) cycle.events.push(event);
    else cycles.unshift({ start: event.date, events: [event], periods: [] });
  }
  for (const period of computePeriods(events)) {
    cycles.find(({ start }) => start <= period.anchorDate)?.periods.push(period);
  }
  return cycles;
}

/** Returns the period that the owner is waiting for. A next heat stays so once it is overdue. */
export function findAwaitedPeriod({ events, periods }: Cycle, today: Day): Period | undefined {
  const hasWhelped = events.some(({ kind, date }) => kind === 'whelping' && date <= today);
  const openPeriods = hasWhelped ? [] : periods.filter(({ to }) => to >= today);
  return (
    openPeriods.find(({ kind }) => kind === 'whelping') ??
    openPeriods.find(({ kind }) => kind === 'mating') ??
    periods.find(({ kind }) => kind === 'next_heat')
  );
}

/** Returns the kind of event that the owner is most likely to record next. */
export function suggestEventKind(cycle: Cycle, today: Day): EventKind {
  const alert = findAwaitedPeriod(cycle, today)?.alert;
  if (alert?.kind === 'whelping' && today < alert.date) return 'mating';
  return alert?.kind ?? 'heat';
}
