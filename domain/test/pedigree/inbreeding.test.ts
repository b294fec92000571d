import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeInbreeding } from '../../src/pedigree/inbreeding.ts';
import type { Lineage, Parents } from '../../src/pedigree/lineage.ts';
import { createLineage, lineageArbitrary } from './lineages.ts';

const MATES = { sireId: 'm0', damId: 'f0' };

function listPaths(lineage: Lineage, id: string | null): string[][] {
  const member = id && lineage.get(id);
  if (!member) return [];
  const parentPaths = [...listPaths(lineage, member.sireId), ...listPaths(lineage, member.damId)];
  return [[member.id], ...parentPaths.map((path) => [member.id, ...path])];
}

/** Wright's definition: a sum over the pairs of paths that meet only at a common ancestor. */
function computeByPathCounting(lineage: Lineage, { sireId, damId }: Parents): number {
  let sum = 0;
  for (const sirePath of listPaths(lineage, sireId)) {
    for (const damPath of listPaths(lineage, damId)) {
      const ancestor = lineage.get(sirePath.at(-1) ?? '');
      const sharedIds = sirePath.filter((id) => damPath.includes(id));
      if (!ancestor || damPath.at(-1) !== ancestor.id || sharedIds.length > 1) continue;
      const dogCount = sirePath.length + damPath.length - 1;
      sum += 0.5 ** dogCount * (1 + computeByPathCounting(lineage, ancestor));
    }
  }
  return sum;
}

test.each<[string, number, Record<string, string[]>]>([
  ['unrelated dogs', 0, { m0: ['a', 'b'], f0: ['c', 'd'] }],
  ['full siblings', 0.25, { m0: ['a', 'b'], f0: ['a', 'b'] }],
  ['half siblings', 0.125, { m0: ['a', 'b'], f0: ['a', 'c'] }],
  ['first cousins', 0.0625, { m0: ['a'], f0: ['b'], a: ['c', 'd'], b: ['c', 'd'] }],
  ['a sire and his daughter', 0.25, { f0: ['m0'] }],
  ['an inbred sire and an unrelated dam', 0, { m0: ['a', 'b'], b: ['a'], f0: [] }],
  ['half siblings by an inbred sire', 0.15625, { m0: ['a'], f0: ['a'], a: ['b', 'c'], c: ['b'] }],
])('a puppy of %s has a coefficient of %d', (_mates, expected, parentsByChild) => {
  expect(computeInbreeding(createLineage(parentsByChild), MATES)).toBe(expected);
});

test('the coefficient equals the one found by counting paths', () => {
  fc.assert(
    fc.property(lineageArbitrary, (lineage) => {
      const expected = computeByPathCounting(lineage, MATES);
      expect(computeInbreeding(lineage, MATES)).toBeCloseTo(expected, 12);
    }),
  );
});

test('a puppy with an unknown parent has a coefficient of 0', () => {
  fc.assert(
    fc.property(lineageArbitrary, (lineage) => {
      expect(computeInbreeding(lineage, { sireId: 'm0', damId: null })).toBe(0);
    }),
  );
});

test('a thousand generations of full siblings approach 1', () => {
  const entries = Array.from({ length: 1000 }, (_value, index) =>
    ['m', 'f'].map((sex) => [`${sex}${index}`, [`m${index + 1}`, `f${index + 1}`]]),
  );
  const lineage = createLineage(Object.fromEntries(entries.flat()));

  expect(computeInbreeding(lineage, MATES)).toBeCloseTo(1, 9);
});
