import type { SeasonRatingsView } from '@kennel/domain/dogs/views';
import type { OwnPedigreeView } from '@kennel/domain/pedigree/views';
import type { DogSeasonFigures } from '@kennel/domain/seasons/views';
import type { Selectable } from 'kysely';
import { requireDog } from '../../../access/dogs.ts';
import { requireHunter } from '../../../access/users.ts';
import type { CareEntries, Dogs, Results } from '../../../db/schema.ts';
import type { Caller } from '../../../services.ts';
import { listRatings } from '../../dogs/aptitudes.ts';
import { getAncestorPedigree } from '../../pedigree/read-pedigree.ts';
import { listDogSeasons } from '../dog-figures.ts';

/** Every list is newest first. Private fields are included: the pages decide what is printed. */
export interface DogSheet {
  dog: Selectable<Dogs>;
  ownerName: string | null;
  photoKey: string | undefined;
  latestRatings: SeasonRatingsView | undefined;
  seasons: DogSeasonFigures[];
  pedigree: OwnPedigreeView;
  results: Selectable<Results>[];
  careEntries: Selectable<CareEntries>[];
}

export async function loadDogSheet(caller: Caller, dogId: string): Promise<DogSheet> {
  const { db, viewerId } = caller;
  const dog = await requireDog(db, viewerId, dogId, 'own');
  const photo = await db
    .selectFrom('media')
    .select('storageKey')
    .where((eb) => eb.and({ dogId, kind: 'photo', isReady: true }))
    .executeTakeFirst();
  const results = await db
    .selectFrom('results')
    .selectAll()
    .where('dogId', '=', dogId)
    .orderBy('date', 'desc')
    .execute();
  const careEntries = await db
    .selectFrom('careEntries')
    .innerJoin('careTargets', 'careTargets.entryId', 'careEntries.id')
    .selectAll('careEntries')
    .where('careTargets.ownerId', '=', viewerId)
    .where('careTargets.dogId', '=', dogId)
    .orderBy('doneOn', 'desc')
    .execute();
  return {
    dog,
    ownerName: (await requireHunter(db, viewerId, viewerId)).displayName,
    photoKey: photo?.storageKey,
    latestRatings: (await listRatings(caller, dogId)).items[0],
    seasons: await listDogSeasons(caller, dogId),
    pedigree: await getAncestorPedigree(caller, dogId),
    results,
    careEntries,
  };
}
