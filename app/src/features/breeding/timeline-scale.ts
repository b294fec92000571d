import { addMonths, countDaysBetween, type Day } from '@kennel/domain/calendar';

const MIN_MONTH_COUNT = 2;
const MAX_LABEL_COUNT = 7;

export interface TimelineScale {
  /** The first day of each labelled month. Labels are evenly spaced. */
  labelledMonths: Day[];
  includes: (day: Day) => boolean;
  /** The distance from the left edge to the start of `day`, plus `extraDays`. */
  getOffset: (day: Day, extraDays?: number) => `${number}%`;
  getWidth: (from: Day, to: Day) => `${number}%`;
}

function getMonthIndex(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
}

/** Spans whole months, from that of `firstDay` to that of `lastDay`. */
export function createTimelineScale(firstDay: Day, lastDay: Day): TimelineScale {
  const start = `${firstDay.slice(0, 7)}-01`;
  const monthCount = Math.max(MIN_MONTH_COUNT, getMonthIndex(lastDay) - getMonthIndex(start) + 1);
  const monthsPerLabel = Math.ceil(monthCount / MAX_LABEL_COUNT);
  const labelCount = Math.ceil(monthCount / monthsPerLabel);
  const end = addMonths(start, labelCount * monthsPerLabel);
  const percentPerDay = 100 / countDaysBetween(start, end);
  return {
    labelledMonths: Array.from({ length: labelCount }, (_value, index) =>
      addMonths(start, index * monthsPerLabel),
    ),
    includes: (day) => day >= start && day < end,
    getOffset: (day, extraDays = 0) =>
      `${(countDaysBetween(start, day) + extraDays) * percentPerDay}%`,
    getWidth: (from, to) => `${(countDaysBetween(from, to) + 1) * percentPerDay}%`,
  };
}
