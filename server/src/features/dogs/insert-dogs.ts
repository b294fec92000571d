import type { Insertable } from 'kysely';
import { requireWithinLimit } from '../../count-limits.ts';
import type { Dogs } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';

/** Adds `dogs` to the caller's pack, overwriting none. Call it in `runWithAccountLock`. */
export async function insertDogs(
  { db, viewerId }: Caller,
  dogs: Omit<Insertable<Dogs>, 'ownerId'>[],
): Promise<void> {
  const insertedDogs = await db
    .insertInto('dogs')
    .values(dogs.map((dog) => ({ ...dog, ownerId: viewerId })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  if (insertedDogs.length < dogs.length) throw createNotFoundError();
  await requireWithinLimit('too_many_dogs', db.selectFrom('dogs').where('ownerId', '=', viewerId));
}
