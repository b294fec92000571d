import { addMonths, type Day } from '../calendar.ts';
import { countMinutesBetween } from '../clock-time.ts';
import { groupBy, sumBy } from '../collections.ts';
import type { BagItem } from '../outings/schemas.ts';
import { getSeasonRange } from '../season.ts';
import { sortByName } from '../text.ts';
import type { PeriodTotals, PlaceTotals, SeasonTotals } from './views.ts';

/** An outing as the viewer may count it: a hidden place is null, and a hidden bag is empty. */
export interface CountedOuting {
  date: Day;
  start: string | null;
  end: string | null;
  placeName: string | null;
  commune: string | null;
  department: string | null;
  bag: BagItem[];
  animalsStarted: number | null;
  isPartlyHidden: boolean;
}

export function countAnimals(bag: readonly BagItem[]): number {
  return sumBy(bag, ({ count }) => count);
}

/** Species typed in different cases are one species, as in the filter of the outings list. */
export function getSpeciesKey(species: string): string {
  return species.toLowerCase();
}

export function countSpecies(bag: readonly BagItem[], species: string): number {
  return countAnimals(bag.filter((item) => getSpeciesKey(item.species) === getSpeciesKey(species)));
}

function mergeBags(outings: CountedOuting[]): BagItem[] {
  const items = outings.flatMap(({ bag }) => bag).filter(({ count }) => count > 0);
  return [...groupBy(items, ({ species }) => getSpeciesKey(species)).values()]
    .map((group) => ({ species: group[0].species, count: countAnimals(group) }))
    .sort((first, second) => second.count - first.count);
}

function computePeriodTotals(outings: CountedOuting[]): PeriodTotals {
  return {
    outingCount: outings.length,
    minuteCount: sumBy(outings, ({ start, end }) =>
      start && end ? countMinutesBetween(start, end) : 0,
    ),
    bag: mergeBags(outings),
  };
}

function computePlaceTotals(outings: CountedOuting[]): PlaceTotals[] {
  const outingsByPlace = groupBy(outings, ({ placeName, commune, department }) =>
    JSON.stringify([placeName?.toLowerCase(), commune, department]),
  );
  const places = [...outingsByPlace.values()].flatMap((group) => {
    const [{ placeName: name, commune, department }] = group;
    if (name === null) return [];
    return { name, commune, department, outingCount: group.length, bag: mergeBags(group) };
  });
  return sortByName(places).sort((first, second) => second.outingCount - first.outingCount);
}

/** Outings of other seasons are ignored. */
export function computeSeasonTotals(season: number, allOutings: CountedOuting[]): SeasonTotals {
  const { from, to } = getSeasonRange(season);
  const outings = allOutings.filter(({ date }) => date >= from && date <= to);
  const outingsByMonth = groupBy(outings, ({ date }) => `${date.slice(0, 7)}-01`);
  return {
    season,
    ...computePeriodTotals(outings),
    startedCount: sumBy(outings, ({ animalsStarted }) => animalsStarted ?? 0),
    months: Array.from({ length: 12 }, (_, monthIndex) => {
      const firstDay = addMonths(from, monthIndex);
      return { firstDay, ...computePeriodTotals(outingsByMonth.get(firstDay) ?? []) };
    }),
    places: computePlaceTotals(outings),
    partlyHiddenCount: outings.filter(({ isPartlyHidden }) => isPartlyHidden).length,
  };
}
