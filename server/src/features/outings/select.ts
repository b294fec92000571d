import type { BagItem } from '@kennel/domain/outings/schemas';
import type { OutingDogView } from '@kennel/domain/outings/views';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { canSeeOuting, getOutingDogDisplay } from '../../access/outings.ts';
import type { Database } from '../../db/database.ts';
import type { DB, Outings, Users } from '../../db/schema.ts';
import { type OutingMediaRow, selectDogMediaId, selectOutingMedia } from '../media/views.ts';

export type DogNameRow = Pick<OutingDogView, 'display' | 'name'>;

export interface OutingDogRow extends DogNameRow {
  dogId: string;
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

interface CardRow extends OverviewRow {
  storyExcerpt: string | null;
  dogCount: number;
}

export type FeedCardRow = CardRow & { bestDog: DogNameRow | null };
export type OutingCardRow = CardRow & OutingRow & { bestDog: OutingDogRow | null };

export interface OutingDetailRow extends OutingRow, Columns<typeof DETAIL_COLUMNS> {
  dogs: OutingDogRow[];
}

export type OutingQuery<Row> = SelectQueryBuilder<DB, 'outings', Row>;

const FROM_OUTING_DOGS = sql`
  from outing_dogs left join dogs on dogs.id = outing_dogs.dog_id
  where outing_dogs.outing_id = outings.id`;

export function buildDogNameJson(viewerId: string): RawBuilder<DogNameRow> {
  return sql`json_build_object('display', ${getOutingDogDisplay(viewerId)}, 'name', dogs.name)`;
}

function buildDogJson(viewerId: string): RawBuilder<OutingDogRow> {
  return sql`json_build_object(
    'display', ${getOutingDogDisplay(viewerId)}, 'dogId', outing_dogs.dog_id,
    'name', dogs.name, 'breed', dogs.breed, 'photoId', ${selectDogMediaId('photo')},
    'score', outing_dogs.score)`;
}

/** A column for a query on `outings`: its dogs, in selection order. */
export function selectOutingDogs<Dog>(dogJson: RawBuilder<Dog>): RawBuilder<Dog[]> {
  return sql`to_json(array(
    select ${dogJson} ${FROM_OUTING_DOGS} order by outing_dogs.selection_index))`;
}

function selectBestDog<Dog>(dogJson: RawBuilder<Dog>): RawBuilder<Dog | null> {
  return sql`(select ${dogJson} ${FROM_OUTING_DOGS} and outing_dogs.dog_id = outings.best_dog_id)`;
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

function selectCards(db: Database, viewerId: string): OutingQuery<CardRow> {
  return selectVisibleOutings(db, viewerId).select([
    sql<string | null>`case when length(story) > ${EXCERPT_LENGTH}
      then left(story, ${EXCERPT_LENGTH}) || '…' else story end`.as('storyExcerpt'),
    sql<number>`(select count(*)::int from outing_dogs where outing_id = outings.id)`.as(
      'dogCount',
    ),
  ]);
}

/** Selects the outings that `viewerId` may see, for `toFeedCard`. Add a filter and an order. */
export function selectFeedCards(db: Database, viewerId: string): OutingQuery<FeedCardRow> {
  return selectCards(db, viewerId).select(selectBestDog(buildDogNameJson(viewerId)).as('bestDog'));
}

/** The same, for `toOutingCard`. */
export function selectOutingCards(db: Database, viewerId: string): OutingQuery<OutingCardRow> {
  return selectCards(db, viewerId)
    .select(selectBestDog(buildDogJson(viewerId)).as('bestDog'))
    .select(SUMMARY_COLUMNS);
}

/** Selects the outings that `viewerId` may see, with their dogs as displayed to `audienceId`. */
export function selectOutingDetails(
  db: Database,
  viewerId: string,
  audienceId = viewerId,
): OutingQuery<OutingDetailRow> {
  return selectVisibleOutings(db, viewerId)
    .select([...SUMMARY_COLUMNS, ...DETAIL_COLUMNS])
    .select(selectOutingDogs(buildDogJson(audienceId)).as('dogs'));
}
