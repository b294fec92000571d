import type { Puppy } from '@kennel/domain/breeding/schemas';
import type { BreedingEventView } from '@kennel/domain/breeding/views';
import type { Day } from '@kennel/domain/calendar';
import { LIMITS } from '@kennel/domain/limits';
import type { EditScope } from '@kennel/domain/pedigree/schemas';
import { createValidationError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { insertDogs } from '../dogs/insert-dogs.ts';
import { requireWithinScope } from '../pedigree/edit-scope.ts';
import { linkParents } from '../pedigree/graph.ts';

interface Litter {
  eventId: string;
  birthDate: Day;
  damId: string;
  sireId: string | null;
}

/** Returns the parents' breed, or null when they are known to differ. */
async function findBreed({ db }: Caller, { damId, sireId }: Litter): Promise<string | null> {
  const [first, second] = await db
    .selectFrom('dogs')
    .select('breed')
    .distinct()
    .where('id', 'in', sireId ? [damId, sireId] : [damId])
    .where('breed', 'is not', null)
    .execute();
  return first && !second ? first.breed : null;
}

async function insertPuppies(caller: Caller, litter: Litter, puppies: Puppy[]): Promise<void> {
  const { eventId, birthDate, sireId, damId } = litter;
  const breed = await findBreed(caller, litter);
  const dogs = puppies.map((puppy) => ({ ...puppy, birthDate, breed }));
  await insertDogs(caller, dogs);
  const memberships = puppies.map(({ id }) => ({ dogId: id, eventId }));
  await caller.db.insertInto('litterPuppies').values(memberships).execute();
  const links = puppies.map(({ id }) => ({ id, sireId, damId }));
  await linkParents(caller, links);
}

/** Passes a corrected date or sire on to the puppies that still have the previous one. */
export async function correctLitter(
  caller: Caller,
  { birthDate, sireId }: Litter,
  previous: BreedingEventView,
  scope: EditScope,
): Promise<void> {
  const puppyIds = previous.puppies.map(({ id }) => id);
  if (puppyIds.length === 0) return;
  await caller.db
    .updateTable('dogs')
    .set({ birthDate })
    .where('id', 'in', puppyIds)
    .where('birthDate', '=', previous.date)
    .execute();
  if (sireId === previous.sireId) return;

  const puppies = await caller.db
    .selectFrom('ancestors')
    .select(['id', 'damId'])
    .where('id', 'in', puppyIds)
    .where('sireId', 'is not distinct from', previous.sireId)
    .execute();
  const links = puppies.map((puppy) => ({ ...puppy, sireId }));
  await linkParents(caller, links);
  const changedIds = links.map(({ id }) => id);
  await requireWithinScope(caller.db, changedIds, scope);
}

/** Adds those of `puppies` that `previous`, the whelping before this edit, does not have. */
export async function addNewPuppies(
  caller: Caller,
  litter: Litter,
  puppies: Puppy[],
  previous: BreedingEventView | undefined,
): Promise<void> {
  const storedIds = new Set(previous?.puppies.map(({ id }) => id));
  const newPuppies = puppies.filter(({ id }) => !storedIds.has(id));
  const puppyCount = storedIds.size + newPuppies.length;
  if (puppyCount > LIMITS.puppiesPerLitter) {
    throw createValidationError({ puppies: { code: 'too_many', limit: LIMITS.puppiesPerLitter } });
  }
  if (puppyCount > 0 && litter.birthDate > caller.today) {
    throw createValidationError({ date: { code: 'date_in_future' } });
  }
  if (newPuppies.length > 0) await insertPuppies(caller, litter, newPuppies);
}
