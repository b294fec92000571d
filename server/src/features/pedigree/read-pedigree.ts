import type { OwnPedigreeView, PedigreeView } from '@kennel/domain/pedigree/views';
import { requireAncestor } from '../../access/ancestors.ts';
import { requireDog } from '../../access/dogs.ts';
import type { Caller } from '../../services.ts';
import { loadLineage } from './graph.ts';
import { getInbreeding } from './inbreeding.ts';
import { toOwnPedigreeView, toSharedPedigreeView } from './views.ts';

export async function getAncestorPedigree(
  { db, viewerId }: Caller,
  ancestorId: string,
): Promise<OwnPedigreeView> {
  const root = await requireAncestor(db, viewerId, ancestorId);
  const lineage = await loadLineage(db, [ancestorId]);
  return toOwnPedigreeView(lineage, root, await getInbreeding(lineage, root));
}

export async function getDogPedigree(caller: Caller, dogId: string): Promise<PedigreeView> {
  const { db, viewerId } = caller;
  const { ownerId } = await requireDog(db, viewerId, dogId, 'see');
  if (ownerId === viewerId) return getAncestorPedigree(caller, dogId);
  const root = await requireAncestor(db, ownerId, dogId);
  return toSharedPedigreeView(await loadLineage(db, [dogId]), root);
}
