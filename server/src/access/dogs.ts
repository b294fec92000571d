import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Dogs } from '../db/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { isActiveMember } from './teams.ts';

/** Who sees the profile of a row of `dogs`: its owner, and the teams it is shared with. */
export function canSeeDog(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(dogs.owner_id = ${viewerId} or exists (
    select from team_dog_shares share
    where share.dog_id = dogs.id and ${isActiveMember(viewerId, 'share.teamId')}))`;
}

/** `own` guards every change, and every read of chip, certificate, results, care or breeding. */
export function requireDog(
  db: Database,
  viewerId: string,
  dogId: string,
  permission: 'see' | 'own',
): Promise<Selectable<Dogs>> {
  return db
    .selectFrom('dogs')
    .selectAll()
    .where('id', '=', dogId)
    .where((eb) => (permission === 'own' ? eb('ownerId', '=', viewerId) : canSeeDog(viewerId)))
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function requireOwnDogs(
  db: Database,
  viewerId: string,
  dogIds: string[],
): Promise<void> {
  const ownDogs = await db
    .selectFrom('dogs')
    .select('id')
    .where('ownerId', '=', viewerId)
    .where(sql<boolean>`id = any(${dogIds})`)
    .execute();
  if (ownDogs.length < new Set(dogIds).size) throw createNotFoundError();
}
