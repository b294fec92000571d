import type { Expression } from 'kysely';
import type { Caller } from '../../../services.ts';

/** Queries keyed by the name of their JSON file, which is that of their table. */
export type RecordQueries = Record<string, Expression<object>>;

const TABLES_BY_OWNER = [
  'savedPlaces',
  'dogs',
  'dogGroups',
  'ancestors',
  'results',
  'careEntries',
  'careTargets',
  'breedingEvents',
] as const;

const TABLES_BY_DOG = [
  'aptitudeRatings',
  'dogGroupMembers',
  'litterPuppies',
  'breedingSettings',
  'teamDogShares',
] as const;

const TABLES_BY_OUTING = ['outingDogs', 'bagItems'] as const;

/** The records that belong to the caller alone, with all their columns. */
export function selectOwnRecords({ db, viewerId }: Caller): RecordQueries {
  const dogIds = db.selectFrom('dogs').select('id').where('ownerId', '=', viewerId);
  const outings = db.selectFrom('outings').where('authorId', '=', viewerId);

  const queries: RecordQueries = { outings: outings.selectAll().orderBy('date') };
  for (const table of TABLES_BY_OWNER) {
    queries[table] = db.selectFrom(table).selectAll().where('ownerId', '=', viewerId);
  }
  for (const table of TABLES_BY_DOG) {
    queries[table] = db.selectFrom(table).selectAll().where('dogId', 'in', dogIds);
  }
  for (const table of TABLES_BY_OUTING) {
    queries[table] = db.selectFrom(table).selectAll().where('outingId', 'in', outings.select('id'));
  }
  return queries;
}
