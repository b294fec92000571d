import type { BagItem } from '@kennel/domain/outings/schemas';
import type { OutingDogView } from '@kennel/domain/outings/views';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { canSeeOuting, getOutingDogDisplay } from '../../access/outings.ts';
import type { Database } from '../../db/database.ts';
import type { DB, Outings, Users } from '../../db/schema.ts';
import { type OutingMediaRow, selectDogMediaId, selectOutingMedia } from '../media/views.ts';

export interface OutingDogRow {
  display: OutingDogView['display'];
  dogId: string;
  name: string | null;
  breed: string | null;
  photoId: string | null;
  score: number | null;
}

const EXCERPT_LENGTH = sql.lit(280);

const OVERVIEW_COLUMNS = [
  'id',
  'kind',
  'date',
  'placeName',
  'game',
  'visibility',
  'hidePlace',
  'hideBag',
] as const;

const SUMMARY_COLUMNS = [
  'teamId',
  'status',
  'huntName',
  'startTime',
  'endTime',
  'timeZone',
  'commune',
  'department',
  'lat',
  'lon',
  'weather',
  'animalsStarted',
  'bestDogId',
  'publishedAt',
  'createdAt',
] as const;

const DETAIL_COLUMNS = ['story', 'privateNotes', 'revision', 'draftId', 'takenDownAt'] as const;

type Columns<Names extends readonly (keyof Outings)[]> = Pick<Selectable<Outings>, Names[number]>;

/** Holds hidden fields too: only the mappers of `views.ts` may turn it into a response. */
export interface OverviewRow extends Columns<typeof OVERVIEW_COLUMNS> {
  author: Pick<Selectable<Users>, 'id' | 'handle' | 'displayName'>;
  teamName: string | null;
  bag: BagItem[];
  media: OutingMediaRow[];
}

export type OutingRow = OverviewRow & Columns<typeof SUMMARY_COLUMNS>;

export interface FeedCardRow extends OverviewRow {
  storyExcerpt: string | null;
  dogCount: number;
  bestDog: OutingDogRow | null;
}

export type OutingCardRow = FeedCardRow & OutingRow;

export interface OutingDetailRow extends OutingRow, Columns<typeof DETAIL_COLUMNS> {
  dogs: OutingDogRow[];
}

type OutingQuery<Row> = SelectQueryBuilder<DB, 'outings', Row>;

const FROM_OUTING_DOGS = sql`
  from outing_dogs left join dogs on dogs.id = outing_dogs.dog_id
  where outing_dogs.outing_id = outings.id`;

function buildDogJson(viewerId: string): RawBuilder<OutingDogRow> {
  return sql`json_build_object(
    'display', ${getOutingDogDisplay(viewerId)}, 'dogId', outing_dogs.dog_id,
    'name', dogs.name, 'breed', dogs.breed, 'photoId', ${selectDogMediaId('photo')},
    'score', outing_dogs.score)`;
}

function selectVisibleOutings(db: Database, viewerId: string): OutingQuery<OverviewRow> {
  return db
    .selectFrom('outings')
    .select(OVERVIEW_COLUMNS)
    .select([
      sql<OverviewRow['author']>`(
        select json_build_object('id', id, 'handle', handle, 'displayName', display_name)
        from users where id = outings.author_id)`.as('author'),
      sql<string | null>`(select name from teams where id = outings.team_id)`.as('teamName'),
      sql<BagItem[]>`to_json(array(
        select json_build_object('species', species, 'count', count)
        from bag_items where outing_id = outings.id order by row_index))`.as('bag'),
      selectOutingMedia().as('media'),
    ])
    .where(canSeeOuting(viewerId));
}

/** Selects the outings that `viewerId` may see, for `toFeedCard`. Add a filter and an order. */
export function selectFeedCards(db: Database, viewerId: string): OutingQuery<FeedCardRow> {
  return selectVisibleOutings(db, viewerId).select([
    sql<string | null>`case when length(story) > ${EXCERPT_LENGTH}
      then left(story, ${EXCERPT_LENGTH}) || '…' else story end`.as('storyExcerpt'),
    sql<number>`(select count(*)::int from outing_dogs where outing_id = outings.id)`.as(
      'dogCount',
    ),
    sql<OutingDogRow | null>`(
      select ${buildDogJson(viewerId)} ${FROM_OUTING_DOGS}
      and outing_dogs.dog_id = outings.best_dog_id)`.as('bestDog'),
  ]);
}

/** The same, for `toOutingCard`. */
export function selectOutingCards(db: Database, viewerId: string): OutingQuery<OutingCardRow> {
  return selectFeedCards(db, viewerId).select(SUMMARY_COLUMNS);
}

/** Selects the outings that `viewerId` may see, with their dogs as displayed to `audienceId`. */
export function selectOutingDetails(
  db: Database,
  viewerId: string,
  audienceId = viewerId,
): OutingQuery<OutingDetailRow> {
  return selectVisibleOutings(db, viewerId)
    .select([...SUMMARY_COLUMNS, ...DETAIL_COLUMNS])
    .select(
      sql<OutingDogRow[]>`to_json(array(
      select ${buildDogJson(audienceId)} ${FROM_OUTING_DOGS}
      order by outing_dogs.selection_index))`.as('dogs'),
    );
}
