import { findRepeatedAncestorIds } from '@kennel/domain/pedigree/ancestry';
import type { Lineage } from '@kennel/domain/pedigree/lineage';
import { resolveSlots, SLOTS } from '@kennel/domain/pedigree/slots';
import type {
  InbreedingView,
  OwnPedigreeView,
  OwnSlotView,
  PedigreeView,
} from '@kennel/domain/pedigree/views';
import type { AncestorRow } from '../../access/ancestors.ts';

function toSlotViews(lineage: Lineage<AncestorRow>, root: AncestorRow): OwnSlotView[] {
  const occupants = resolveSlots(lineage, root);
  const repeatedIds = findRepeatedAncestorIds(lineage, root.id);
  return SLOTS.flatMap((slot) => {
    const occupant = occupants.get(slot);
    if (!occupant?.name) return [];
    return {
      slot,
      name: occupant.name,
      studbookNo: occupant.studbookNo,
      ancestorId: occupant.id,
      dogId: occupant.dogId,
      isRepeated: repeatedIds.has(occupant.id),
    };
  });
}

export function toOwnPedigreeView(
  lineage: Lineage<AncestorRow>,
  root: AncestorRow,
  inbreeding: InbreedingView,
): OwnPedigreeView {
  return { isOwn: true, slots: toSlotViews(lineage, root), ...inbreeding };
}

export function toSharedPedigreeView(
  lineage: Lineage<AncestorRow>,
  root: AncestorRow,
): PedigreeView {
  const slots = toSlotViews(lineage, root).map(({ slot, name, studbookNo }) => ({
    slot,
    name,
    studbookNo,
  }));
  return { isOwn: false, slots, inbreeding: null };
}
