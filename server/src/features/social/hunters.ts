import { normalizeHandle } from '@kennel/domain/accounts/schemas';
import { PAGE_SIZE } from '@kennel/domain/paging';
import type { HunterView } from '@kennel/domain/social/views';
import { normalizeSearchText } from '@kennel/domain/text';
import { uniqBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import { canSeeHunter } from '../../access/users.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { type HunterRow, toHunterView } from './views.ts';

const MAX_CODE_POINT = '\u{10FFFF}';

type HunterQuery = SelectQueryBuilder<DB, 'users', HunterRow>;

/** Selects users with the follows between each and the viewer. It applies no access rule. */
export function selectHunters({ db, viewerId }: Caller): HunterQuery {
  return db
    .selectFrom('users')
    .select((eb) => [
      'users.id',
      'users.handle',
      'users.displayName',
      eb
        .selectFrom('follows')
        .select('status')
        .where('followerId', '=', viewerId)
        .whereRef('followeeId', '=', 'users.id')
        .as('outgoingFollow'),
      eb
        .selectFrom('follows')
        .select('status')
        .whereRef('followerId', '=', 'users.id')
        .where('followeeId', '=', viewerId)
        .as('incomingFollow'),
    ]);
}

function selectVisibleHunters(caller: Caller): HunterQuery {
  return selectHunters(caller).where(canSeeHunter(caller.viewerId, 'users.id'));
}

export async function getHunter(caller: Caller, hunterId: string): Promise<HunterView> {
  const hunter = await selectVisibleHunters(caller)
    .where('users.id', '=', hunterId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toHunterView(hunter);
}

/** Returns the hunter whose handle is `query`, then those with a word that starts with it. */
export async function searchHunters(caller: Caller, query: string): Promise<HunterView[]> {
  const otherHunters = selectVisibleHunters(caller).where('users.id', '<>', caller.viewerId);
  const handle = normalizeHandle(query);
  const handleMatches = await otherHunters.where('users.handle', '=', handle).execute();

  const prefix = normalizeSearchText(query);
  if (prefix === '') return handleMatches.map(toHunterView);
  const prefixMatches = await otherHunters
    .innerJoin('userSearchKeys', 'userSearchKeys.userId', 'users.id')
    .where('searchKey', '>=', prefix)
    .where('searchKey', '<', prefix + MAX_CODE_POINT)
    .orderBy('searchKey')
    .orderBy('userSearchKeys.userId')
    .limit(PAGE_SIZE)
    .execute();
  return uniqBy([...handleMatches, ...prefixMatches], ({ id }) => id).map(toHunterView);
}
