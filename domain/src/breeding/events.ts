import { countDaysBetween, type Day } from '../calendar.ts';

/** In the order in which they occur in a cycle. */
export const EVENT_KINDS = ['heat', 'mating', 'whelping'] as const;

export type EventKind = (typeof EVENT_KINDS)[number];

export interface BreedingEvent {
  kind: EventKind;
  date: Day;
}

/** No pregnancy lasts this long, even counted from the start of the heat. */
export const MAX_DAYS_TO_WHELPING = 90;

/** Returns the dates of the events of one kind, oldest first. */
export function getEventDates(events: readonly BreedingEvent[], kind: EventKind): Day[] {
  return events
    .filter((event) => event.kind === kind)
    .map(({ date }) => date)
    .sort();
}

/** Returns the sire of the matings before a whelping, or null unless they name exactly one. */
export function findLitterSireId(
  events: readonly (BreedingEvent & { sireId: string | null })[],
  whelpingDate: Day,
): string | null {
  const matings = events.filter(({ kind, date }) => {
    const dayCount = countDaysBetween(date, whelpingDate);
    return kind === 'mating' && dayCount >= 0 && dayCount <= MAX_DAYS_TO_WHELPING;
  });
  const [sireId, otherSireId] = new Set(matings.flatMap((mating) => mating.sireId ?? []));
  return sireId && !otherSireId ? sireId : null;
}
