import { randomUUID } from 'node:crypto';
import { findMember, type Lineage, type ParentLinks } from '@kennel/domain/pedigree/lineage';
import type { EditScope, SlotInput } from '@kennel/domain/pedigree/schemas';
import {
  getChildSlot,
  getParentKey,
  getSlotSex,
  resolveSlots,
} from '@kennel/domain/pedigree/slots';
import { type AncestorRow, requireAncestor } from '../../access/ancestors.ts';
import { requireDog } from '../../access/dogs.ts';
import { runWithAccountLock } from '../../db/locks.ts';
import type { Caller } from '../../services.ts';
import { saveAncestor } from './ancestors.ts';
import { requireWithinScope } from './edit-scope.ts';
import {
  insertAncestors,
  linkParents,
  loadLineage,
  prunePlaceholders,
  requireParent,
} from './graph.ts';

/** A slot in the pedigree of the dog or ancestor `id`. */
interface SlotAddress extends EditScope {
  id: string;
  slot: number;
}

type Occupants = Map<number, AncestorRow>;

async function loadOccupants({ db, viewerId }: Caller, rootId: string): Promise<Occupants> {
  const root = await requireAncestor(db, viewerId, rootId);
  return resolveSlots(await loadLineage(db, [rootId]), root);
}

/** Returns the id of the ancestor that `input` designates, saving it first if given by name. */
async function resolveSlotInput(
  caller: Caller,
  address: SlotAddress,
  { name, ancestorId, dogId, ...details }: SlotInput,
  occupant: AncestorRow | undefined,
): Promise<string> {
  const sex = getSlotSex(address.slot);
  // Reusing the record keeps a placeholder's ancestors, and makes a retry harmless.
  const isReusable = occupant?.dogId === null && (occupant.name ?? name) === name;
  const id = ancestorId ?? dogId ?? (isReusable ? occupant.id : randomUUID());
  if (name) await saveAncestor(caller, id, { ...details, name, sex }, address);
  else await requireParent(caller, id, sex);
  return id;
}

/** Returns the links that put `parentId` in `slot`, with a placeholder for each gap on the way. */
async function createSlotLinks(
  caller: Caller,
  occupants: Occupants,
  slot: number,
  parentId: string | null,
): Promise<ParentLinks[]> {
  const childSlot = getChildSlot(slot);
  const child = occupants.get(childSlot);
  const link = { [getParentKey(slot)]: parentId };
  if (child) return [{ ...child, ...link }];

  const id = randomUUID();
  await insertAncestors(caller, [{ id, name: null, sex: getSlotSex(childSlot) }]);
  const descendantLinks = await createSlotLinks(caller, occupants, childSlot, id);
  return [{ id, sireId: null, damId: null, ...link }, ...descendantLinks];
}

/** The ancestors entered above a placeholder fill the gaps of the record that replaces it. */
function mergePlaceholder(
  lineage: Lineage<AncestorRow>,
  placeholderId: string | null,
  replacementId: string | null,
): ParentLinks[] {
  const placeholder = findMember(lineage, placeholderId);
  const replacement = findMember(lineage, replacementId);
  if (placeholder?.name !== null || !replacement) return [];
  const sireId = replacement.sireId ?? placeholder.sireId;
  const damId = replacement.damId ?? placeholder.damId;
  const isChanged = sireId !== replacement.sireId || damId !== replacement.damId;
  return [
    ...(isChanged ? [{ id: replacement.id, sireId, damId }] : []),
    ...mergePlaceholder(lineage, placeholder.sireId, replacement.sireId),
    ...mergePlaceholder(lineage, placeholder.damId, replacement.damId),
  ];
}

async function replaceOccupant(
  caller: Caller,
  address: SlotAddress,
  input: SlotInput | null,
): Promise<void> {
  const occupants = await loadOccupants(caller, address.id);
  const occupant = occupants.get(address.slot);
  const previousId = occupant?.id ?? null;
  const nextId = input && (await resolveSlotInput(caller, address, input, occupant));
  if (nextId === previousId) return;

  const slotLinks = await createSlotLinks(caller, occupants, address.slot, nextId);
  await linkParents(caller, slotLinks);
  const occupantIds = [previousId, nextId].filter((id) => id !== null);
  const lineage = await loadLineage(caller.db, occupantIds);
  const mergedLinks = mergePlaceholder(lineage, previousId, nextId);
  await linkParents(caller, mergedLinks);

  const changedIds = [...slotLinks, ...mergedLinks].map(({ id }) => id);
  await requireWithinScope(caller.db, changedIds, address);
  await prunePlaceholders(caller);
}

/** Fills a slot, or empties it when `input` is null. The previous occupant stays known. */
export function setSlot(
  caller: Caller,
  address: SlotAddress,
  input: SlotInput | null,
): Promise<void> {
  return runWithAccountLock(caller, (transaction) => replaceOccupant(transaction, address, input));
}

export async function setDogSlot(
  caller: Caller,
  address: SlotAddress,
  input: SlotInput | null,
): Promise<void> {
  await requireDog(caller.db, caller.viewerId, address.id, 'own');
  await setSlot(caller, address, input);
}
