import type { BreedingEventView, BreedingView } from '@kennel/domain/breeding/views';
import type { InbreedingView } from '@kennel/domain/pedigree/views';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { requireDog } from '../../access/dogs.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { loadLineage, requireParent } from '../pedigree/graph.ts';
import { getInbreeding } from '../pedigree/inbreeding.ts';
import { toBreedingView } from './views.ts';

export async function requireOwnFemale({ db, viewerId }: Caller, dogId: string): Promise<void> {
  const { sex } = await requireDog(db, viewerId, dogId, 'own');
  if (sex !== 'f')
    throw new ApiError(400, 'not_a_female', `The dog has sex "${sex}", expected "f".`);
}

export function loadEvents(db: Database, dogId: string): Promise<BreedingEventView[]> {
  return db
    .selectFrom('breedingEvents as event')
    .leftJoin('ancestors as sire', 'sire.id', 'event.sireId')
    .select(['event.id', 'event.kind', 'event.date', 'event.sireId', 'sire.name as sireName'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('litterPuppies')
          .innerJoin('dogs', 'dogs.id', 'litterPuppies.dogId')
          .select(['dogs.id', 'dogs.name', 'dogs.sex'])
          .whereRef('litterPuppies.eventId', '=', 'event.id')
          .orderBy('dogs.name'),
      ).as('puppies'),
    )
    .where('event.dogId', '=', dogId)
    .orderBy('event.date')
    .orderBy('event.kind')
    .orderBy('event.id')
    .execute();
}

export async function getBreeding(caller: Caller, dogId: string): Promise<BreedingView> {
  await requireOwnFemale(caller, dogId);
  const settings = await caller.db
    .selectFrom('breedingSettings')
    .selectAll()
    .where('dogId', '=', dogId)
    .executeTakeFirst();
  return toBreedingView(await loadEvents(caller.db, dogId), settings);
}

/** Returns the inbreeding that the puppies of this pair would have. */
export async function getPlannedMating(
  caller: Caller,
  damId: string,
  sireId: string,
): Promise<InbreedingView> {
  await requireOwnFemale(caller, damId);
  await requireParent(caller, sireId, 'm');
  return getInbreeding(await loadLineage(caller.db, [sireId, damId]), { sireId, damId });
}
