import { addDays, addMonths, countDaysBetween, type Day } from '../calendar.ts';

const MEAN_DAYS_PER_MONTH = 365.25 / 12;
const DAYS_PER_WEEK = 7;

export interface Interval {
  count: number;
  unit: 'days' | 'weeks' | 'months';
}

export const STANDARD_INTERVALS: Interval[] = [1, 3, 6, 12].map((count) => ({
  count,
  unit: 'months',
}));

export function addInterval(day: Day, { count, unit }: Interval): Day {
  if (unit === 'months') return addMonths(day, count);
  return addDays(day, unit === 'weeks' ? count * DAYS_PER_WEEK : count);
}

/** Uses the largest unit that fits exactly, so that "3 months" repeats as 3 months, not 90 days. */
export function getInterval(from: Day, to: Day | null): Interval | null {
  if (to === null || to <= from) return null;
  const dayCount = countDaysBetween(from, to);
  const monthCount = Math.round(dayCount / MEAN_DAYS_PER_MONTH);
  if (addMonths(from, monthCount) === to) return { count: monthCount, unit: 'months' };
  if (dayCount % DAYS_PER_WEEK === 0) return { count: dayCount / DAYS_PER_WEEK, unit: 'weeks' };
  return { count: dayCount, unit: 'days' };
}
