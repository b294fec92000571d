import type { DayRange } from '@kennel/domain/calendar';
import { GONE_STATUSES } from '@kennel/domain/dogs/status';
import { getSeasonRange } from '@kennel/domain/season';
import type { SeasonScope } from '@kennel/domain/seasons/schemas';
import { FORM_SCORE_COUNT } from '@kennel/domain/seasons/scores';
import type { PackDogFigures } from '@kennel/domain/seasons/views';
import { sortByName } from '@kennel/domain/text';
import { type RawBuilder, sql } from 'kysely';
import { canSeeDogInOuting, getOutingDogDisplay } from '../../access/outings.ts';
import { requireTeam } from '../../access/teams.ts';
import type { Caller } from '../../services.ts';
import { FROM_DOG_OUTINGS, isInRange, selectCountedOutings } from './counted-outings.ts';
import { selectRowById } from './row-lookup.ts';

/** The latest scores of a row of `dogs`, oldest first. */
function selectRecentScores(range: DayRange): RawBuilder<number[]> {
  // The index orders by day. Only the rows that it keeps are joined, to order one day's outings.
  return sql`array(
    select score from (
      select score, outing_date, (select created_at from outings where id = outing_id) as created_at
      from (
        select outing_id, outing_date, score ${FROM_DOG_OUTINGS}
          and ${isInRange('outingDate', range)} and score is not null
        order by outing_date desc fetch first ${sql.lit(FORM_SCORE_COUNT)} rows with ties) latest_days
      order by outing_date desc, created_at desc limit ${FORM_SCORE_COUNT}) latest
    order by outing_date, created_at)`;
}

/** Every outing of an own dog gives its date and score. Only a visible one gives its best dog. */
function selectOwnPack({ viewerId }: Caller, range: DayRange): RawBuilder<PackDogFigures> {
  return sql`
    select dogs.id as dog_id, dogs.name, totals.outing_count, totals.mean_score,
      (select count(*)::int from outings
        where best_dog_id = dogs.id and ${isInRange('date', range)} and status <> 'draft'
          and ${canSeeDogInOuting(viewerId)}) as best_dog_count,
      ${selectRecentScores(range)} as recent_scores,
      (select max(outing_date) ${FROM_DOG_OUTINGS} and outing_date <= ${range.to}) as last_out_on
    from dogs, lateral (
      select count(*)::int as outing_count, sum(score)::float8 / count(score) as mean_score
      ${FROM_DOG_OUTINGS} and ${isInRange('outingDate', range)}) totals
    where dogs.owner_id = ${viewerId}
      and (totals.outing_count > 0 or dogs.status in ('hunting', 'resting'))`;
}

/** The dogs shared with the team, and any other that its outings name. */
function selectTeamPack(
  caller: Caller,
  teamId: string,
  range: DayRange,
): RawBuilder<PackDogFigures> {
  const { viewerId } = caller;
  const teamOutings = selectCountedOutings(caller, teamId, range).select([
    'id',
    'authorId',
    'bestDogId',
    'createdAt',
  ]);

  // Whether a dog is named depends on the outing's author and team alone, so it is decided once
  // per author rather than once per outing. `is true` keeps that test a hash lookup.
  return sql`
    with scores as (
      select dog_id, score, outing_date, author_id, best_dog_id, created_at
      from ${teamOutings} outings join outing_dogs on outing_dogs.outing_id = outings.id
    ), named as (
      select dog_id, author_id
      from (select distinct dog_id, author_id, ${teamId}::uuid as team_id from scores) outings,
        lateral ${selectRowById('dogs', 'outings.dogId')}
      where ${getOutingDogDisplay(viewerId)} = 'named'
    ), totals as (
      select dog_id, (select name from dogs where id = dog_id), count(*)::int as outing_count,
        sum(score)::float8 / count(score) as mean_score,
        count(*) filter (where dog_id = best_dog_id)::int as best_dog_count,
        (array_remove(array_agg(score order by outing_date, created_at), null))
          [count(score) - ${FORM_SCORE_COUNT} + 1:] as recent_scores,
        max(outing_date) as last_out_on
      from scores where ((dog_id, author_id) in (select * from named)) is true
      group by dog_id
    )
    select * from totals
    union all
    select dogs.id, dogs.name, 0, null, 0, '{}', null
    from team_dog_shares share, lateral ${selectRowById('dogs', 'share.dogId')}
    where share.team_id = ${teamId} and dogs.status <> all(${GONE_STATUSES})
      and dogs.id not in (select dog_id from totals)`;
}

/** By name. Once a season is over, the dogs that did not run in it are left out. */
export async function listPackFigures(
  caller: Caller,
  { season, teamId }: SeasonScope,
): Promise<PackDogFigures[]> {
  const { db, viewerId, today } = caller;
  if (teamId) await requireTeam(db, viewerId, teamId, 'member');
  const range = getSeasonRange(season);
  const query = teamId ? selectTeamPack(caller, teamId, range) : selectOwnPack(caller, range);
  const { rows } = await query.execute(db);
  const isOver = range.to < today;
  return sortByName(isOver ? rows.filter(({ outingCount }) => outingCount > 0) : rows);
}
