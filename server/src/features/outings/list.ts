import { groupBy } from '@kennel/domain/collections';
import { daySchema, uuidSchema } from '@kennel/domain/fields';
import type { OutingListQuery } from '@kennel/domain/outings/schemas';
import type { OutingCardView, OutingFilterOptions, OutingView } from '@kennel/domain/outings/views';
import type { Page } from '@kennel/domain/paging';
import { getSeason, getSeasonRange } from '@kennel/domain/season';
import { getSpeciesKey } from '@kennel/domain/seasons/totals';
import { type } from 'arktype';
import { uniqBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { canSeeOuting, getOutingDogDisplay } from '../../access/outings.ts';
import {
  createPage,
  createSinglePage,
  cursorInstantSchema,
  isAfterCursor,
  PAGE_QUERY_LIMIT,
  type SortOrder,
  toOrderBy,
} from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { type OutingRow, selectOutingCards, selectOutingDetails } from './select.ts';
import { toOutingCard, toOutingView } from './views.ts';

const LATEST_OUTING_COUNT = 5;

const NEWEST_FIRST: SortOrder<OutingRow> = {
  columns: [sql`date`, sql`created_at`, sql`id`],
  direction: 'desc',
  keySchema: type([daySchema, cursorInstantSchema, uuidSchema]),
  getKey: ({ date, createdAt, id }) => [date, createdAt, id],
};

/**
 * The viewer's own outings and those of their teams. Each source is read from its own index and
 * stops at `limit`, so the cost does not depend on the size of the table.
 */
function selectLogbook(
  viewerId: string,
  conditions: RawBuilder<unknown>[],
  limit: number | null,
): RawBuilder<{ date: string; game: string | null }> {
  const selectNewest = (source: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select id, date, created_at, game from outings
    where ${sql.join([source, canSeeOuting(viewerId), ...conditions], sql` and `)}
    order by ${toOrderBy(NEWEST_FIRST)} limit ${limit})`;
  return sql`
    ${selectNewest(sql`outings.author_id = ${viewerId}`)}
    union
    select signed.* from team_members viewer_team,
      lateral ${selectNewest(sql`outings.team_id = viewer_team.team_id`)} signed
    where viewer_team.user_id = ${viewerId} and viewer_team.status = 'active'
    order by ${toOrderBy(NEWEST_FIRST)} limit ${limit}`;
}

function isInPage(page: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`outings.id = any(array(select id from (${page}) page))`;
}

function buildConditions(viewerId: string, query: OutingListQuery): RawBuilder<unknown>[] {
  const conditions: RawBuilder<unknown>[] = [isAfterCursor(NEWEST_FIRST, query.cursor)];
  if (query.game) conditions.push(sql`lower(game) = lower(${query.game})`);
  if (query.season) {
    const { from, to } = getSeasonRange(query.season);
    conditions.push(sql`date between ${from} and ${to}`);
  }
  if (query.dogId) {
    // Matching a dog that is not named would reveal which dog it is.
    conditions.push(sql`exists (
      select from outing_dogs join dogs on dogs.id = outing_dogs.dog_id
      where outing_dogs.outing_id = outings.id and outing_dogs.dog_id = ${query.dogId}
        and ${getOutingDogDisplay(viewerId)} = 'named')`);
  }
  return conditions;
}

export async function listOutings(
  caller: Caller,
  query: OutingListQuery,
): Promise<Page<OutingCardView>> {
  const { db, viewerId } = caller;
  const page = selectLogbook(viewerId, buildConditions(viewerId, query), PAGE_QUERY_LIMIT);
  const rows = await selectOutingCards(db, viewerId)
    .where(isInPage(page))
    .orderBy(toOrderBy(NEWEST_FIRST))
    .execute();
  return createPage(rows, NEWEST_FIRST, (row) => toOutingCard(caller, row));
}

/** The first outings of `listOutings`, in full. */
export async function listLatestOutings(caller: Caller): Promise<Page<OutingView>> {
  const { db, viewerId } = caller;
  const rows = await selectOutingDetails(db, viewerId)
    .where(isInPage(selectLogbook(viewerId, [], LATEST_OUTING_COUNT)))
    .orderBy(toOrderBy(NEWEST_FIRST))
    .execute();
  return createSinglePage(rows.map((row) => toOutingView(caller, row)));
}

export async function getFilterOptions({ db, viewerId }: Caller): Promise<OutingFilterOptions> {
  const { rows } = await selectLogbook(viewerId, [sql`status <> 'draft'`], null).execute(db);
  const outingsBySeason = groupBy(rows, ({ date }) => getSeason(date));
  const games = rows.flatMap(({ game }) => game ?? []);
  return {
    seasons: [...outingsBySeason].map(([season, { length }]) => ({ season, outingCount: length })),
    games: uniqBy(games, getSpeciesKey),
  };
}
