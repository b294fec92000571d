import { addDays, countDaysBetween, type Day, type DayRange } from '../calendar.ts';
import { type BreedingEvent, getEventDates } from './events.ts';

const HEAT_DURATION_DAYS = 21;
const DEFAULT_INTERVAL_DAYS = 180;
const MISSED_HEAT_RATIO = 1.6;

/** Oldest first. An entry dated during a heat is that heat entered again, and counts once. */
export function getHeatStarts(events: readonly BreedingEvent[]): Day[] {
  const starts: Day[] = [];
  for (const date of getEventDates(events, 'heat')) {
    const lastStart = starts.at(-1);
    if (!lastStart || countDaysBetween(lastStart, date) >= HEAT_DURATION_DAYS) starts.push(date);
  }
  return starts;
}

export function predictNextHeat(heatStarts: Day[]): Day | null {
  const [firstStart] = heatStarts;
  const lastStart = heatStarts.at(-1);
  if (!firstStart || !lastStart) return null;
  if (heatStarts.length === 1) return addDays(lastStart, DEFAULT_INTERVAL_DAYS);
  const meanInterval = countDaysBetween(firstStart, lastStart) / (heatStarts.length - 1);
  return addDays(lastStart, Math.round(meanInterval));
}

function getMedian(values: number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Returns the first interval ending after `checkedUntil` that is long enough to hide a heat. */
export function findMissedHeat(heatStarts: Day[], checkedUntil: Day | null): DayRange | null {
  const intervals = heatStarts.flatMap((from, index) => {
    const to = heatStarts[index + 1];
    return to ? [{ from, to }] : [];
  });
  const lengths = intervals.map(({ from, to }) => countDaysBetween(from, to));
  const longInterval = intervals.find(({ from, to }, index) => {
    if (checkedUntil !== null && to <= checkedUntil) return false;
    const median = getMedian(lengths.filter((_length, otherIndex) => otherIndex !== index));
    return median !== null && countDaysBetween(from, to) > MISSED_HEAT_RATIO * median;
  });
  return longInterval ?? null;
}
