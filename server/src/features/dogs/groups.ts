import type { DogGroupInput } from '@kennel/domain/dogs/schemas';
import type { DogGroupView } from '@kennel/domain/dogs/views';
import type { Page } from '@kennel/domain/paging';
import { uniq } from 'es-toolkit';
import { type SelectQueryBuilder, sql } from 'kysely';
import { requireOwnDogs } from '../../access/dogs.ts';
import { deleteOwnRow, upsertOwnRow } from '../../access/own-rows.ts';
import { requireWithinLimit } from '../../count-limits.ts';
import { runWithAccountLock } from '../../db/locks.ts';
import type { DB } from '../../db/schema.ts';
import { createSinglePage } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';

function selectGroups({ db, viewerId }: Caller): SelectQueryBuilder<DB, 'dogGroups', DogGroupView> {
  const dogIds = sql<string[]>`array(
    select dog_id from dog_group_members where group_id = dog_groups.id order by dog_id)`;
  return db
    .selectFrom('dogGroups')
    .select(['id', 'name', dogIds.as('dogIds')])
    .where('ownerId', '=', viewerId);
}

/** An account's groups fit one page. */
export async function listGroups(caller: Caller): Promise<Page<DogGroupView>> {
  return createSinglePage(await selectGroups(caller).orderBy('name').execute());
}

async function replaceMembers(
  { db, viewerId }: Caller,
  groupId: string,
  dogIds: string[],
): Promise<void> {
  await requireOwnDogs(db, viewerId, dogIds);
  await db.deleteFrom('dogGroupMembers').where('groupId', '=', groupId).execute();
  const members = uniq(dogIds).map((dogId) => ({ groupId, dogId, ownerId: viewerId }));
  if (members.length > 0) await db.insertInto('dogGroupMembers').values(members).execute();
}

export function saveGroup(
  caller: Caller,
  groupId: string,
  { name, dogIds }: DogGroupInput,
): Promise<DogGroupView> {
  return runWithAccountLock(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    await upsertOwnRow(db, 'dogGroups', { id: groupId, ownerId: viewerId }, { name });
    await requireWithinLimit('too_many_groups', selectGroups(transaction));
    if (dogIds) await replaceMembers(transaction, groupId, dogIds);
    return selectGroups(transaction).where('id', '=', groupId).executeTakeFirstOrThrow();
  });
}

export function deleteGroup({ db, viewerId }: Caller, groupId: string): Promise<void> {
  return deleteOwnRow(db, 'dogGroups', { id: groupId, ownerId: viewerId });
}
