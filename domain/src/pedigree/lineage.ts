export interface Parents {
  sireId: string | null;
  damId: string | null;
}

export interface ParentLinks extends Parents {
  id: string;
}

/** Dogs and all their known ancestors, by id. */
export type Lineage<Member extends ParentLinks = ParentLinks> = ReadonlyMap<string, Member>;

export function findMember<Member>(
  members: ReadonlyMap<string, Member>,
  id: string | null | undefined,
): Member | undefined {
  return id ? members.get(id) : undefined;
}

export function getParents<Member>(
  members: ReadonlyMap<string, Member>,
  { sireId, damId }: Parents,
): Member[] {
  return [findMember(members, sireId), findMember(members, damId)].filter(
    (parent) => parent !== undefined,
  );
}

/** Returns the member `id` and all its ancestors, nearest first. */
export function collectAncestors<Member extends ParentLinks>(
  lineage: Lineage<Member>,
  id: string | null,
): Set<Member> {
  const root = findMember(lineage, id);
  const ancestors = new Set(root ? [root] : []);
  // Iterating a Set also visits the items added on the way.
  for (const member of ancestors) {
    for (const parent of getParents(lineage, member)) ancestors.add(parent);
  }
  return ancestors;
}

/** A topological sort. It omits members that are in a loop or descend from one. */
export function sortParentsFirst<Member extends ParentLinks>(lineage: Lineage<Member>): Member[] {
  const members = [...lineage.values()];
  const childrenByParent = new Map(members.map((member): [Member, Member[]] => [member, []]));
  for (const member of members) {
    for (const parent of getParents(lineage, member)) childrenByParent.get(parent)?.push(member);
  }

  const sorted = new Set(members.filter((member) => getParents(lineage, member).length === 0));
  for (const member of sorted) {
    for (const child of childrenByParent.get(member) ?? []) {
      if (getParents(lineage, child).every((parent) => sorted.has(parent))) sorted.add(child);
    }
  }
  return [...sorted];
}

export function hasLoop(lineage: Lineage): boolean {
  return sortParentsFirst(lineage).length < lineage.size;
}
