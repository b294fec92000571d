import { getParents, type Lineage, type Parents, sortParentsFirst } from './lineage.ts';

interface Animal {
  parents: Animal[];
  inbreeding: number;
  /** The Mendelian sampling variance: the part of its genes that its parents do not explain. */
  variance: number;
  /** Accumulators of `computeKinship`: its expected share of each mate's genes. */
  sireShare: number;
  damShare: number;
}

function computeKinship(childrenFirst: Animal[], [sire, dam]: Animal[]): number {
  if (!sire || !dam) return 0;
  sire.sireShare = 1;
  dam.damShare = 1;
  let relationship = 0;
  for (const animal of childrenFirst) {
    const { sireShare, damShare } = animal;
    if (sireShare === 0 && damShare === 0) continue;
    relationship += sireShare * damShare * animal.variance;
    for (const parent of animal.parents) {
      parent.sireShare += sireShare / 2;
      parent.damShare += damShare / 2;
    }
    animal.sireShare = 0;
    animal.damShare = 0;
  }
  return relationship / 2;
}

/**
 * Returns Wright's coefficient, from 0 to 1, for a puppy of `mates`.
 * It decomposes the relationship matrix as Meuwissen and Luo (1992) do, in quadratic time and
 * linear memory. Counting paths gives the same value in exponential time.
 */
export function computeInbreeding(lineage: Lineage, mates: Parents): number {
  const animalsById = new Map<string, Animal>();
  const childrenFirst: Animal[] = [];
  for (const member of sortParentsFirst(lineage)) {
    const parents = getParents(animalsById, member);
    const animal = {
      parents,
      inbreeding: computeKinship(childrenFirst, parents),
      variance: parents.reduce((rest, parent) => rest - (1 + parent.inbreeding) / 4, 1),
      sireShare: 0,
      damShare: 0,
    };
    animalsById.set(member.id, animal);
    childrenFirst.unshift(animal);
  }
  // Rounding can pass 1 after hundreds of generations.
  return Math.min(1, computeKinship(childrenFirst, getParents(animalsById, mates)));
}
