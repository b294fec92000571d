import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeFormHistory,
  computeGameFigures,
  computeMeanScore,
} from '../../src/seasons/scores.ts';
import type { DogOutingView } from '../../src/seasons/views.ts';

function createDogOuting(game: string | null, score: number | null): DogOutingView {
  const outing = { id: 'id', kind: 'hunt', game, placeName: null, isBestDog: false } as const;
  return { date: '2026-11-14', score, outing };
}

test('unscored outings never change a mean', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5)), (scores) => {
      expect(computeMeanScore([null, ...scores, null])).toBe(computeMeanScore(scores));
    }),
  );
});

test('a dog with no score has no mean, which is not 0', () => {
  expect(computeMeanScore([null])).toBeNull();
});

test('the form follows the last five scores', () => {
  expect(computeFormHistory([0, 4, 5, 3, 3, 5])).toEqual([0, 2, 3, 3, 3, 4]);
});

test('the mean by game counts only the outings whose game is known', () => {
  const hiddenOuting = { date: '2026-11-14', score: 0, outing: null };
  const dogOutings = [
    createDogOuting('fox', 1),
    createDogOuting('hare', 4),
    createDogOuting('hare', null),
    createDogOuting(null, 2),
    hiddenOuting,
  ];

  expect(computeGameFigures(dogOutings)).toEqual([
    { game: 'hare', outingCount: 2, meanScore: 4 },
    { game: 'fox', outingCount: 1, meanScore: 1 },
  ]);
});
