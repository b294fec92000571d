import type { Day } from '@kennel/domain/calendar';
import type { CareInput } from '@kennel/domain/care/schemas';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import type { Caller } from '../../services.ts';

type Rest = Pick<CareInput, 'dogIds' | 'restingUntil'>;

/** The dogs that `rest` prescribes a rest for, and that `otherRest` does not to the same day. */
function getChangedDogIds(rest: Rest, otherRest: Rest): string[] {
  const unchangedIds = rest.restingUntil === otherRest.restingUntil ? otherRest.dogIds : null;
  return difference(rest.dogIds ?? [], unchangedIds ?? []);
}

/**
 * Applies the stored change of a vet visit's rest to its dogs. It never shortens a rest that was
 * set elsewhere, and leaves a retired or gone dog as it is.
 */
export async function updateRest(
  { db, viewerId, today }: Caller,
  previous: Rest,
  next: Rest,
): Promise<void> {
  const ownDogs = db.updateTable('dogs').where('ownerId', '=', viewerId);

  const releasedIds = getChangedDogIds(previous, next);
  if (previous.restingUntil && releasedIds.length > 0) {
    // A longer rest of another visit is no longer in force, since the dog's rest ends earlier.
    const remainingRestEnd = sql<Day | null>`(
      select max(entry.resting_until)
      from care_targets target join care_entries entry on entry.id = target.entry_id
      where target.owner_id = dogs.owner_id and target.dog_id = dogs.id
        and entry.resting_until between ${today} and ${previous.restingUntil})`;
    await ownDogs
      .set({
        status: sql`case when ${remainingRestEnd} is null then 'hunting' else status end`,
        restingUntil: remainingRestEnd,
      })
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
