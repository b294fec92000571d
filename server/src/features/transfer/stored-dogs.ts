import type { ParentLinks } from '@kennel/domain/pedigree/lineage';
import type { KnownDog } from '@kennel/domain/transfer/known-dogs';
import type { NotNull } from 'kysely';
import type { Caller } from '../../services.ts';

interface StoredDog extends KnownDog, ParentLinks {
  /** Null for a plain ancestor. */
  dogId: string | null;
}

/** Loads the caller's dogs and named ancestors, oldest first. */
export function loadStoredDogs({ db, viewerId }: Caller): Promise<StoredDog[]> {
  return db
    .selectFrom('ancestors')
    .leftJoin('dogs', 'dogs.id', 'ancestors.dogId')
    .select(['ancestors.id', 'ancestors.name', 'ancestors.sex', 'ancestors.studbookNo'])
    .select(['dogId', 'sireId', 'damId', 'birthDate', 'chip', 'tattoo'])
    .where('ancestors.ownerId', '=', viewerId)
    .where('ancestors.name', 'is not', null)
    .orderBy('birthDate')
    .orderBy('ancestors.id')
    .$narrowType<{ name: NotNull }>()
    .execute();
}
