import type { CareInput } from '@kennel/domain/care/schemas';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Caller } from '../../services.ts';
import type { TargetIds } from './views.ts';

export function getTargetIds({ dogIds }: CareInput): TargetIds {
  return dogIds ? uniq(dogIds) : [null];
}

/** The foreign key on `(dog_id, owner_id)` turns another owner's dog into a 404. */
export async function setTargets(
  { db, viewerId }: Caller,
  entryId: string,
  entry: CareInput,
): Promise<void> {
  await db.deleteFrom('careTargets').where('entryId', '=', entryId).execute();
  await db
    .insertInto('careTargets')
    .values({ entryId, ownerId: viewerId, dogId: sql`unnest(${getTargetIds(entry)}::uuid[])` })
    .execute();
}
