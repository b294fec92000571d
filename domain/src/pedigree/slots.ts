import type { Sex } from '../dogs/schemas.ts';
import { findMember, type Lineage, type ParentLinks, type Parents } from './lineage.ts';

/** 1–2 are the parents, 3–6 the grandparents and 7–14 the great-grandparents. */
export const SLOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14] as const;

export type Slot = (typeof SLOTS)[number];

/** The position of the dog whose pedigree it is. */
export const ROOT_SLOT = 0;

export function isSlot(value: number): value is Slot {
  return SLOTS.some((slot) => slot === value);
}

export function getSlotSex(slot: number): Sex {
  return slot % 2 === 1 ? 'm' : 'f';
}

/** The link that leads to `slot` from its child. */
export function getParentKey(slot: number): keyof Parents {
  return getSlotSex(slot) === 'm' ? 'sireId' : 'damId';
}

export function getChildSlot(slot: number): number {
  return Math.floor((slot - 1) / 2);
}

/** The sire's slot and the dam's, or none for a great-grandparent. */
export function getParentSlots(childSlot: number): Slot[] {
  return SLOTS.filter((slot) => getChildSlot(slot) === childSlot);
}

/** Maps each filled slot, `ROOT_SLOT` included, to its occupant. */
export function resolveSlots<Member extends ParentLinks>(
  lineage: Lineage<Member>,
  root: Member,
): Map<number, Member> {
  const occupants = new Map([[ROOT_SLOT, root]]);
  for (const slot of SLOTS) {
    const child = occupants.get(getChildSlot(slot));
    const occupant = findMember(lineage, child?.[getParentKey(slot)]);
    if (occupant) occupants.set(slot, occupant);
  }
  return occupants;
}
