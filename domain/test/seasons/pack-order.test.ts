import { expect, test } from 'vitest';
import { sortPack } from '../../src/seasons/pack-order.ts';

const DOGS = [
  {
    name: 'Aubade',
    outingCount: 0,
    meanScore: null,
    bestDogCount: 0,
    recentScores: [],
    lastOutOn: null,
  },
  {
    name: 'Sonate',
    outingCount: 9,
    meanScore: 2,
    bestDogCount: 0,
    recentScores: [5],
    lastOutOn: '2026-10-01',
  },
  {
    name: 'Tambour',
    outingCount: 7,
    meanScore: 4,
    bestDogCount: 3,
    recentScores: [0],
    lastOutOn: '2027-01-07',
  },
].map((dog) => ({ ...dog, dogId: dog.name }));

test.each([
  ['name', true, ['Tambour', 'Sonate', 'Aubade']],
  ['outings', false, ['Aubade', 'Tambour', 'Sonate']],
  ['mean', true, ['Tambour', 'Sonate', 'Aubade']],
  ['mean', false, ['Sonate', 'Tambour', 'Aubade']],
  ['bestDog', true, ['Tambour', 'Aubade', 'Sonate']],
  ['form', false, ['Tambour', 'Sonate', 'Aubade']],
  ['lastOut', true, ['Sonate', 'Tambour', 'Aubade']],
] as const)('by %s (descending: %s), the order is %j', (column, isDescending, expected) => {
  expect(sortPack(DOGS, { column, isDescending }).map(({ name }) => name)).toEqual(expected);
});
