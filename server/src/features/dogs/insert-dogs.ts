import { type Insertable, sql } from 'kysely';
import { requireWithinLimit } from '../../count-limits.ts';
import type { Dogs } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';

/**
 * Outings and pedigrees keep the id of a deleted dog, which other users may have seen. A new dog
 * with that id would give its owner the dates and scores of those outings.
 */
async function requireUnusedIds({ db, viewerId }: Caller, dogIds: string[]): Promise<void> {
  const { rows: usedIds } = await sql`
    select new_id from unnest(${dogIds}::uuid[]) new_id
    where exists (select from outing_dogs where dog_id = new_id)
      or exists (select from ancestors where id = new_id and owner_id <> ${viewerId})`.execute(db);
  if (usedIds.length > 0) throw createNotFoundError();
}

/** Adds `dogs` to the caller's pack, overwriting none. Call it in `runWithAccountLock`. */
export async function insertDogs(
  caller: Caller,
  dogs: Omit<Insertable<Dogs>, 'ownerId'>[],
): Promise<void> {
  const { db, viewerId } = caller;
  const dogIds = dogs.map(({ id }) => id);
  await requireUnusedIds(caller, dogIds);
  const insertedDogs = await db
    .insertInto('dogs')
    .values(dogs.map((dog) => ({ ...dog, ownerId: viewerId })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  if (insertedDogs.length < dogs.length) throw createNotFoundError();
  await requireWithinLimit('too_many_dogs', db.selectFrom('dogs').where('ownerId', '=', viewerId));
}
