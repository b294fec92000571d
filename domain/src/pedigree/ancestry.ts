import { computeInbreeding } from './inbreeding.ts';
import { collectAncestors, getParents, sortParentsFirst } from './lineage.ts';
import type { Lineage, ParentLinks, Parents } from './lineage.ts';
import type { InbreedingView } from './views.ts';

interface Ancestor extends ParentLinks {
  /** Null for a placeholder: an unknown dog that links a known ancestor to its descendant. */
  name: string | null;
}

type Generations = Pick<InbreedingView, 'generationCount' | 'completeGenerationCount'>;

function countGenerations(lineage: Lineage<Ancestor>, mates: Parents): Generations {
  // Each value counts the member itself as a generation.
  const generationsById = new Map<string, Generations>();

  function countAbove(child: Parents): Generations {
    const [first, second] = getParents(generationsById, child);
    return {
      generationCount: Math.max(first?.generationCount ?? 0, second?.generationCount ?? 0),
      completeGenerationCount: Math.min(
        first?.completeGenerationCount ?? 0,
        second?.completeGenerationCount ?? 0,
      ),
    };
  }

  for (const member of sortParentsFirst(lineage)) {
    const { generationCount, completeGenerationCount } = countAbove(member);
    generationsById.set(member.id, {
      generationCount: generationCount + 1,
      completeGenerationCount: member.name === null ? 0 : completeGenerationCount + 1,
    });
  }
  return countAbove(mates);
}

/** Omits an ancestor that is shared only because its child is. */
function findCommonAncestorNames(lineage: Lineage<Ancestor>, mates: Parents): string[] {
  const sireSide = collectAncestors(lineage, mates.sireId);
  const damSide = collectAncestors(lineage, mates.damId);
  const isCommon = (member: Ancestor): boolean => sireSide.has(member) && damSide.has(member);
  const oneSidedMembers = [...sireSide, ...damSide].filter((member) => !isCommon(member));
  const commonAncestors = [mates, ...oneSidedMembers]
    .flatMap((child) => getParents(lineage, child))
    .filter(isCommon);
  return [...new Set(commonAncestors)].flatMap(({ name }) => name ?? []);
}

export function summarizeInbreeding(lineage: Lineage<Ancestor>, mates: Parents): InbreedingView {
  return {
    inbreeding: computeInbreeding(lineage, mates),
    ...countGenerations(lineage, mates),
    commonAncestorNames: findCommonAncestorNames(lineage, mates),
  };
}

/** Returns the ancestors that `rootId` reaches by more than one path, in any generation. */
export function findRepeatedAncestorIds(lineage: Lineage, rootId: string): Set<string> {
  const reachedIds = new Set([rootId]);
  const repeatedIds = new Set<string>();
  for (const member of sortParentsFirst(lineage).reverse()) {
    if (!reachedIds.has(member.id)) continue;
    for (const parent of getParents(lineage, member)) {
      if (reachedIds.has(parent.id) || repeatedIds.has(member.id)) repeatedIds.add(parent.id);
      reachedIds.add(parent.id);
    }
  }
  return repeatedIds;
}
