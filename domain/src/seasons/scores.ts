import { groupBy, sumBy } from '../collections.ts';
import { getSpeciesKey } from './totals.ts';
import type { DogOutingView } from './views.ts';

/** A dog's form is the mean of this many latest scores. */
export const FORM_SCORE_COUNT = 5;

interface GameFigures {
  game: string;
  outingCount: number;
  meanScore: number | null;
}

/** A null score is an unscored outing, which stays out of the mean. */
export function computeMeanScore(scores: readonly (number | null)[]): number | null {
  const givenScores = scores.filter((score) => score !== null);
  if (givenScores.length === 0) return null;
  return sumBy(givenScores, (score) => score) / givenScores.length;
}

/** The form after each of `scores`, which are oldest first. */
export function computeFormHistory(scores: readonly number[]): number[] {
  return scores.flatMap((_, index) => {
    const firstIndex = Math.max(0, index + 1 - FORM_SCORE_COUNT);
    return computeMeanScore(scores.slice(firstIndex, index + 1)) ?? [];
  });
}

/** Most hunted game first. */
export function computeGameFigures(dogOutings: readonly DogOutingView[]): GameFigures[] {
  const scoredGames = dogOutings.flatMap(({ outing, score }) =>
    outing?.game ? { game: outing.game, score } : [],
  );
  return [...groupBy(scoredGames, ({ game }) => getSpeciesKey(game)).values()]
    .map((group) => ({
      game: group[0].game,
      outingCount: group.length,
      meanScore: computeMeanScore(group.map(({ score }) => score)),
    }))
    .sort((first, second) => second.outingCount - first.outingCount);
}
