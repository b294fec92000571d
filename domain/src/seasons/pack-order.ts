import { computeMeanScore } from './scores.ts';
import type { PackDogFigures } from './views.ts';

export const FIGURE_COLUMNS = ['outings', 'mean', 'bestDog', 'form', 'lastOut'] as const;

export type FigureColumn = (typeof FIGURE_COLUMNS)[number];

export interface PackOrder {
  column: 'name' | FigureColumn;
  isDescending: boolean;
}

export const BEST_MEAN_FIRST: PackOrder = { column: 'mean', isDescending: true };

const SORT_VALUE_GETTERS: Record<FigureColumn, (dog: PackDogFigures) => number | null> = {
  outings: (dog) => dog.outingCount,
  mean: (dog) => dog.meanScore,
  bestDog: (dog) => dog.bestDogCount,
  form: (dog) => computeMeanScore(dog.recentScores),
  // Negated, since the column holds the time since that day.
  lastOut: (dog) => (dog.lastOutOn === null ? null : -Date.parse(dog.lastOutOn)),
};

/** Dogs with no value come last in both directions, and ties stay in name order. */
export function sortPack(
  dogsByName: PackDogFigures[],
  { column, isDescending }: PackOrder,
): PackDogFigures[] {
  if (column === 'name') return isDescending ? [...dogsByName].reverse() : dogsByName;

  const getSortValue = SORT_VALUE_GETTERS[column];
  return dogsByName
    .map((dog) => ({ dog, value: getSortValue(dog) }))
    .sort(({ value: first }, { value: second }) => {
      if (first === null || second === null)
        return Number(first === null) - Number(second === null);
      return isDescending ? second - first : first - second;
    })
    .map(({ dog }) => dog);
}
