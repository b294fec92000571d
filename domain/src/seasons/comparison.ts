import type { Day } from '../calendar.ts';
import { countAnimals } from './totals.ts';
import type { PeriodTotals, SeasonReview } from './views.ts';

/** September to February, counted from July. A chart always spans them. */
const USUAL_MONTH_INDEXES = [2, 7];

interface MonthComparison {
  firstDay: Day;
  value: number;
  /** The value for the same month of the season before. */
  previousValue: number;
}

interface MetricComparison {
  metric: 'outings' | 'hours' | 'started' | 'bag';
  value: number;
  previousValue: number;
}

export function countOutings({ outingCount }: PeriodTotals): number {
  return outingCount;
}

export function countHours({ minuteCount }: PeriodTotals): number {
  return Math.round(minuteCount / 60);
}

/** Leaves out a metric that is 0 in both seasons, since many hunters never record it. */
export function compareSeasons({ current, previous }: SeasonReview): MetricComparison[] {
  const comparisons: MetricComparison[] = [
    { metric: 'outings', value: current.outingCount, previousValue: previous.outingCount },
    { metric: 'hours', value: countHours(current), previousValue: countHours(previous) },
    { metric: 'started', value: current.startedCount, previousValue: previous.startedCount },
    { metric: 'bag', value: countAnimals(current.bag), previousValue: countAnimals(previous.bag) },
  ];
  return comparisons.filter(({ value, previousValue }) => value > 0 || previousValue > 0);
}

/** Leaves out the summer and spring months at either end in which neither season has an outing. */
export function compareMonths(
  { current, previous }: SeasonReview,
  getValue: (month: PeriodTotals) => number,
): MonthComparison[] {
  const shownIndexes = [current, previous]
    .flatMap(({ months }) => months.flatMap((month, index) => (month.outingCount > 0 ? index : [])))
    .concat(USUAL_MONTH_INDEXES);
  const previousValues = previous.months.map(getValue);
  return current.months
    .map((month, index) => ({
      firstDay: month.firstDay,
      value: getValue(month),
      previousValue: previousValues[index] ?? 0,
    }))
    .slice(Math.min(...shownIndexes), Math.max(...shownIndexes) + 1);
}
