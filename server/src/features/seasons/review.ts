import type { Day, DayRange } from '@kennel/domain/calendar';
import type { BagItem } from '@kennel/domain/outings/schemas';
import { getSeason, getSeasonRange } from '@kennel/domain/season';
import type { SeasonScope } from '@kennel/domain/seasons/schemas';
import { computeSeasonTotals, type CountedOuting } from '@kennel/domain/seasons/totals';
import type { SeasonReview } from '@kennel/domain/seasons/views';
import { sql } from 'kysely';
import { canSeeOuting, canSeeOutingPart } from '../../access/outings.ts';
import { requireTeam } from '../../access/teams.ts';
import type { Caller } from '../../services.ts';
import { FROM_DOG_OUTINGS, selectCountedOutings } from './counted-outings.ts';

function listCountedOutings(
  caller: Caller,
  teamId: string | undefined,
  range: DayRange,
): Promise<CountedOuting[]> {
  const showsPlace = canSeeOutingPart(caller.viewerId, 'place');
  const showsBag = canSeeOutingPart(caller.viewerId, 'bag');
  return selectCountedOutings(caller, teamId, range)
    .select([
      'date',
      'startTime as start',
      'endTime as end',
      sql<string | null>`case when ${showsPlace} then place_name end`.as('placeName'),
      sql<string | null>`case when ${showsPlace} then commune end`.as('commune'),
      sql<string | null>`case when ${showsPlace} then department end`.as('department'),
      sql<number | null>`case when ${showsBag} then animals_started end`.as('animalsStarted'),
      sql<BagItem[]>`to_json(array(
        select json_build_object('species', species, 'count', count)
        from bag_items where outing_id = outings.id and ${showsBag} order by row_index))`.as('bag'),
      sql<boolean>`not (${showsPlace} and ${showsBag})`.as('isPartlyHidden'),
    ])
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
}

async function findFirstSeason(
  { db, viewerId }: Caller,
  teamId: string | undefined,
): Promise<number | null> {
  const firstDayQuery = teamId
    ? sql<Day | null>`(
        select date from outings
        where team_id = ${teamId} and status <> 'draft' and ${canSeeOuting(viewerId)}
        order by date limit 1)`
    : sql<Day | null>`least(
        (select min(date) from outings where author_id = ${viewerId} and status <> 'draft'),
        (select min((select min(outing_date) ${FROM_DOG_OUTINGS}))
          from dogs where owner_id = ${viewerId}))`;
  const { firstDay } = await db
    .selectNoFrom(firstDayQuery.as('firstDay'))
    .executeTakeFirstOrThrow();
  return firstDay === null ? null : getSeason(firstDay);
}

export async function getSeasonReview(
  caller: Caller,
  { season, teamId }: SeasonScope,
): Promise<SeasonReview> {
  if (teamId) await requireTeam(caller.db, caller.viewerId, teamId, 'member');
  const bothSeasons = { from: getSeasonRange(season - 1).from, to: getSeasonRange(season).to };
  const outings = await listCountedOutings(caller, teamId, bothSeasons);
  return {
    current: computeSeasonTotals(season, outings),
    previous: computeSeasonTotals(season - 1, outings),
    firstSeason: await findFirstSeason(caller, teamId),
  };
}
