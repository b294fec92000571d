import type { CareInput } from '@kennel/domain/care/schemas';
import { difference } from 'es-toolkit';
import type { Caller } from '../../services.ts';

type Rest = Pick<CareInput, 'dogIds' | 'restingUntil'>;

/** The dogs that `rest` prescribes a rest for, and that `otherRest` does not to the same day. */
function getChangedDogIds(rest: Rest, otherRest: Rest): string[] {
  const unchangedIds = rest.restingUntil === otherRest.restingUntil ? otherRest.dogIds : null;
  return difference(rest.dogIds ?? [], unchangedIds ?? []);
}

/**
 * Applies the change of a vet visit's rest to its dogs. It never shortens a rest that was set
 * elsewhere, and leaves a retired or gone dog as it is.
 */
export async function updateRest(
  { db, viewerId, today }: Caller,
  previous: Rest,
  next: Rest,
): Promise<void> {
  const ownDogs = db.updateTable('dogs').where('ownerId', '=', viewerId);

  const releasedIds = getChangedDogIds(previous, next);
  if (previous.restingUntil && releasedIds.length > 0) {
    await ownDogs
      .set({ status: 'hunting', restingUntil: null })
      .where('id', 'in', releasedIds)
      .where('status', '=', 'resting')
      .where('restingUntil', '=', previous.restingUntil)
      .execute();
  }

  const { restingUntil } = next;
  const restedIds = getChangedDogIds(next, previous);
  if (restingUntil && restingUntil >= today && restedIds.length > 0) {
    await ownDogs
      .set({ status: 'resting', restingUntil })
      .where('id', 'in', restedIds)
      .where((eb) => eb('status', '=', 'hunting').or('restingUntil', '<', restingUntil))
      .execute();
  }
}
