import type { Day, DayRange } from './calendar.ts';

/** A season runs from 1 July to 30 June and is identified by its start year. */
export function getSeasonRange(season: number): DayRange {
  return { from: `${season}-07-01`, to: `${season + 1}-06-30` };
}

export function getSeason(day: Day): number {
  const year = Number(day.slice(0, 4));
  return day >= getSeasonRange(year).from ? year : year - 1;
}
