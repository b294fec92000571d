import { addDays, countDaysBetween, type Day, type DayRange } from '../calendar.ts';
import { type BreedingEvent, getEventDates } from './events.ts';
import { getHeatStarts, predictNextHeat } from './heats.ts';

const FAVOURABLE_DAYS = { first: 10, last: 14 };
const GESTATION_DAYS = { min: 58, max: 68 };
const MAX_MATING_GAP_DAYS = 21;
const WHELPING_NOTICE_DAYS = 7;
const HEAT_NOTICE_DAYS = 14;

export interface Band extends DayRange {
  /** `mating` is the favourable period and `whelping` the whelping window. */
  kind: 'heat' | 'mating' | 'whelping' | 'next_heat';
}

/** Announces, on `date`, that an event of this `kind` is near. */
export type BreedingAlert = BreedingEvent;

export interface Period extends Band {
  /** The day that determines its cycle. */
  anchorDate: Day;
  alert: BreedingAlert | null;
}

function createHeatPeriods(start: Day): Period[] {
  const from = addDays(start, FAVOURABLE_DAYS.first);
  const to = addDays(start, FAVOURABLE_DAYS.last);
  return [
    { kind: 'heat', from: start, to: addDays(from, -1), anchorDate: start, alert: null },
    { kind: 'mating', from, to, anchorDate: start, alert: { kind: 'mating', date: from } },
  ];
}

/** Returns the first and last date of each run of matings. */
function groupMatings(dates: Day[]): DayRange[] {
  const groups: DayRange[] = [];
  for (const date of dates) {
    const group = groups.at(-1);
    if (group && countDaysBetween(group.to, date) <= MAX_MATING_GAP_DAYS) group.to = date;
    else groups.push({ from: date, to: date });
  }
  return groups;
}

/** A whelping ends the window on its date, and cancels an alert that has not come yet. */
function createWhelpingPeriod(matings: DayRange, whelpingDates: Day[]): Period {
  const closingDate = whelpingDates.find((date) => date >= matings.from);
  const clampDay = (day: Day): Day => (closingDate && closingDate < day ? closingDate : day);
  const from = addDays(matings.from, GESTATION_DAYS.min);
  const alertDate = addDays(from, -WHELPING_NOTICE_DAYS);
  return {
    kind: 'whelping',
    from: clampDay(from),
    to: clampDay(addDays(matings.to, GESTATION_DAYS.max)),
    anchorDate: matings.from,
    alert: closingDate && closingDate <= alertDate ? null : { kind: 'whelping', date: alertDate },
  };
}

function createNextHeatPeriod(date: Day): Period {
  const alert: BreedingAlert = { kind: 'heat', date: addDays(date, -HEAT_NOTICE_DAYS) };
  return { kind: 'next_heat', from: date, to: date, anchorDate: date, alert };
}

/** Returns every period of a female, past ones included, in date order. */
export function computePeriods(events: readonly BreedingEvent[]): Period[] {
  const heatStarts = getHeatStarts(events);
  const whelpingDates = getEventDates(events, 'whelping');
  const nextHeat = predictNextHeat(heatStarts);
  return [
    ...heatStarts.flatMap(createHeatPeriods),
    ...groupMatings(getEventDates(events, 'mating')).map((matings) =>
      createWhelpingPeriod(matings, whelpingDates),
    ),
    ...(nextHeat ? [createNextHeatPeriod(nextHeat)] : []),
  ].sort((first, second) => first.from.localeCompare(second.from));
}

export function getAlerts(periods: Period[]): BreedingAlert[] {
  return periods.flatMap(({ alert }) => alert ?? []);
}
