import type { DogGroupInput } from '@kennel/domain/dogs/schemas';
import type { DogGroupView } from '@kennel/domain/dogs/views';
import { LIMITS } from '@kennel/domain/limits';
import type { Page } from '@kennel/domain/paging';
import { type SelectQueryBuilder, sql } from 'kysely';
import { runInTransaction } from '../../db/database.ts';
import { violatesConstraint } from '../../db/errors.ts';
import type { DB } from '../../db/schema.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { lockPack } from './save-dog.ts';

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
  return { items: await selectGroups(caller).orderBy('name').execute(), next: null };
}

async function requireGroupCapacity({ db, viewerId }: Caller, groupId: string): Promise<void> {
  const otherGroups = await db
    .selectFrom('dogGroups')
    .select('id')
    .where('ownerId', '=', viewerId)
    .where('id', '<>', groupId)
    .execute();
  const limit = LIMITS.groupsPerAccount;
  if (otherGroups.length >= limit) {
    throw new ApiError(409, 'too_many_groups', `An account holds at most ${limit} groups.`, {
      limit,
    });
  }
}

async function upsertGroup({ db, viewerId }: Caller, groupId: string, name: string): Promise<void> {
  try {
    await db
      .insertInto('dogGroups')
      .values({ id: groupId, ownerId: viewerId, name })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ name }).where('dogGroups.ownerId', '=', viewerId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(createNotFoundError);
  } catch (error) {
    if (!violatesConstraint(error, 'dog_groups_name_key')) throw error;
    throw createFieldError(409, 'name', 'group_name_taken', 'name belongs to another group.');
  }
}

async function replaceMembers(
  { db, viewerId }: Caller,
  groupId: string,
  dogIds: string[],
): Promise<void> {
  await db.deleteFrom('dogGroupMembers').where('groupId', '=', groupId).execute();
  const ownDogs = db
    .selectFrom('dogs')
    .select([sql`${groupId}::uuid`.as('groupId'), 'id', 'ownerId'])
    .where('ownerId', '=', viewerId)
    .where('id', '=', sql<string>`any(${dogIds})`);
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('dogGroupMembers')
    .columns(['groupId', 'dogId', 'ownerId'])
    .expression(ownDogs)
    .executeTakeFirstOrThrow();
  if (Number(numInsertedOrUpdatedRows) < new Set(dogIds).size) throw createNotFoundError();
}

export function saveGroup(
  caller: Caller,
  groupId: string,
  { name, dogIds }: DogGroupInput,
): Promise<DogGroupView> {
  return runInTransaction(caller, async (transaction) => {
    await lockPack(transaction);
    await requireGroupCapacity(transaction, groupId);
    await upsertGroup(transaction, groupId, name);
    if (dogIds) await replaceMembers(transaction, groupId, dogIds);
    return selectGroups(transaction).where('id', '=', groupId).executeTakeFirstOrThrow();
  });
}

export async function deleteGroup({ db, viewerId }: Caller, groupId: string): Promise<void> {
  await db
    .deleteFrom('dogGroups')
    .where('id', '=', groupId)
    .where('ownerId', '=', viewerId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
