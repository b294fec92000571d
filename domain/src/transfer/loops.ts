import {
  getParents,
  type Lineage,
  type ParentLinks,
  sortParentsFirst,
} from '../pedigree/lineage.ts';

/** Returns the members that both descend from a loop and have one among their descendants. */
export function findLoopMembers<Member extends ParentLinks>(members: Member[]): Lineage<Member> {
  const remaining = new Map(members.map((member) => [member.id, member]));
  for (const { id } of sortParentsFirst(remaining)) remaining.delete(id);

  const childrenByParent = new Map(members.map((member) => [member, new Set<Member>()]));
  for (const member of remaining.values()) {
    for (const parent of getParents(remaining, member)) childrenByParent.get(parent)?.add(member);
  }
  const isChildless = (member: Member): boolean => childrenByParent.get(member)?.size === 0;

  // Iterating an array also visits the items pushed on the way.
  const childlessMembers = [...remaining.values()].filter(isChildless);
  for (const member of childlessMembers) {
    remaining.delete(member.id);
    for (const parent of getParents(remaining, member)) {
      childrenByParent.get(parent)?.delete(member);
      if (isChildless(parent)) childlessMembers.push(parent);
    }
  }
  return remaining;
}
