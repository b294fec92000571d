import type { OwnPedigreeView, PedigreeView } from '@kennel/domain/pedigree/views';
import { requireAncestor } from '../../access/ancestors.ts';
import { requireDog } from '../../access/dogs.ts';
import type { Caller } from '../../services.ts';
import { loadLineage } from './graph.ts';
import { toOwnPedigreeView, toSharedPedigreeView } from './views.ts';

export async function getDogPedigree(
  { db, viewerId }: Caller,
  dogId: string,
): Promise<PedigreeView> {
  const { ownerId } = await requireDog(db, viewerId, dogId, 'see');
  const root = await requireAncestor(db, ownerId, dogId);
  const toView = ownerId === viewerId ? toOwnPedigreeView : toSharedPedigreeView;
  return toView(await loadLineage(db, [dogId]), root);
}

export async function getAncestorPedigree(
  { db, viewerId }: Caller,
  ancestorId: string,
): Promise<OwnPedigreeView> {
  const root = await requireAncestor(db, viewerId, ancestorId);
  return toOwnPedigreeView(await loadLineage(db, [ancestorId]), root);
}
