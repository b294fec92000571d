import { GONE_STATUSES } from '@kennel/domain/dogs/status';
import type { DogView } from '@kennel/domain/dogs/views';
import { createRawTextSchema, uuidSchema } from '@kennel/domain/fields';
import { LIMITS } from '@kennel/domain/limits';
import type { Page, PageQuery } from '@kennel/domain/paging';
import { type } from 'arktype';
import { type SelectQueryBuilder, sql } from 'kysely';
import { canSeeDog } from '../../access/dogs.ts';
import { isActiveMember } from '../../access/teams.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import {
  createPage,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  type SortOrder,
  toOrderBy,
} from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { selectDogMediaId } from '../media/views.ts';
import { type DogRow, toDogView } from './views.ts';

const NAME_ORDER: SortOrder<DogRow> = {
  columns: [sql`dogs.name`, sql`dogs.id`],
  direction: 'asc',
  keySchema: type([createRawTextSchema(LIMITS.nameLength), uuidSchema]),
  getKey: ({ name, id }) => [name, id],
};

function selectVisibleDogs({
  db,
  viewerId,
}: Caller): SelectQueryBuilder<DB, 'dogs' | 'users', DogRow> {
  return db
    .selectFrom('dogs')
    .innerJoin('users', 'users.id', 'dogs.ownerId')
    .selectAll('dogs')
    .select([
      'users.displayName as ownerName',
      selectDogMediaId('photo').as('photoId'),
      selectDogMediaId('certificate').as('certificateId'),
      sql<string[]>`array(
        select share.team_id from team_dog_shares share
        where share.dog_id = dogs.id and ${isActiveMember(viewerId, 'share.teamId')}
        order by share.team_id)`.as('teamIds'),
      sql<DogRow['staminaBySeason']>`(
        select json_object_agg(season, stamina) from aptitude_ratings
        where dog_id = dogs.id and stamina is not null)`.as('staminaBySeason'),
    ])
    .where(canSeeDog(viewerId));
}

export async function getDog(caller: Caller, dogId: string): Promise<DogView> {
  const dog = await selectVisibleDogs(caller)
    .where('dogs.id', '=', dogId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toDogView(caller, dog);
}

/** Lists, by name, the viewer's dogs and those that teammates share and still have. */
export async function listDogs(caller: Caller, { cursor }: PageQuery): Promise<Page<DogView>> {
  const { viewerId } = caller;
  const isInRange = isAfterCursor(NAME_ORDER, cursor);
  // Each branch starts from an index; `canSeeDog` alone would be tested on every dog in the table.
  const pageDogIds = sql<string>`(select id from (
    (select dogs.name, dogs.id from dogs
      where dogs.owner_id = ${viewerId} and ${isInRange}
      order by name, id limit ${PAGE_QUERY_LIMIT})
    union
    select dogs.name, dogs.id from team_members member
      join team_dog_shares share using (team_id)
      join dogs on dogs.id = share.dog_id
      where member.user_id = ${viewerId} and member.status = 'active'
        and dogs.status <> all(${GONE_STATUSES}) and ${isInRange}
    order by name, id limit ${PAGE_QUERY_LIMIT}) page)`;

  const dogs = await selectVisibleDogs(caller)
    .where('dogs.id', 'in', pageDogIds)
    .orderBy(toOrderBy(NAME_ORDER))
    .execute();
  return createPage(dogs, NAME_ORDER, (dog) => toDogView(caller, dog));
}
