import { expect, test } from 'vitest';
import { findRepeatedAncestorIds, summarizeInbreeding } from '../../src/pedigree/ancestry.ts';
import { hasLoop } from '../../src/pedigree/lineage.ts';
import { createLineage } from './lineages.ts';

const MATES = { sireId: 'sire', damId: 'dam' };

const halfSiblingLineage = createLineage({
  puppy: ['sire', 'dam'],
  sire: ['Néron', 'Olive'],
  dam: ['Néron', 'Ombre'],
  Néron: ['Jupiter', 'Java'],
});

test('generations are counted to the most distant ancestor and to the first gap', () => {
  expect(summarizeInbreeding(halfSiblingLineage, MATES)).toMatchObject({
    generationCount: 3,
    completeGenerationCount: 2,
  });
});

test('a placeholder leaves its generation incomplete', () => {
  const lineage = createLineage({ '?sire': ['a', 'b'], dam: ['c', 'd'] });

  expect(summarizeInbreeding(lineage, { sireId: '?sire', damId: 'dam' })).toMatchObject({
    generationCount: 2,
    completeGenerationCount: 0,
  });
});

test('the parents of a common ancestor are not listed as common ancestors', () => {
  expect(summarizeInbreeding(halfSiblingLineage, MATES).commonAncestorNames).toEqual(['Néron']);
});

test('a sire mated to his daughter is the common ancestor', () => {
  const lineage = createLineage({ dam: ['sire'], sire: ['a', 'b'] });

  expect(summarizeInbreeding(lineage, MATES).commonAncestorNames).toEqual(['sire']);
});

test('an ancestor reached twice is repeated, and so are its own ancestors', () => {
  expect(findRepeatedAncestorIds(halfSiblingLineage, 'puppy')).toEqual(
    new Set(['Néron', 'Jupiter', 'Java']),
  );
});

test('a repeated ancestor is not a loop', () => {
  expect(hasLoop(halfSiblingLineage)).toBe(false);
});

test('a dog among its own ancestors is a loop', () => {
  expect(hasLoop(createLineage({ a: ['b', 'x'], b: ['c'], c: ['a'] }))).toBe(true);
});
