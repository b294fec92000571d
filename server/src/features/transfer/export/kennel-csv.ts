import { BREEDING_KIND_LABELS } from '@kennel/domain/breeding/labels';
import { CARE_LABELS, CARE_TYPE_LABELS } from '@kennel/domain/care/labels';
import { APTITUDES, type Ratings } from '@kennel/domain/dogs/aptitudes';
import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import { PEDIGREE_LABELS } from '@kennel/domain/pedigree/labels';
import { RESULT_LABELS } from '@kennel/domain/results/labels';
import { sql } from 'kysely';
import type { Caller } from '../../../services.ts';
import { toEuros } from '../../care/views.ts';
import { CSV_LABELS } from './csv-labels.ts';
import { type CsvColumn, formatCsvTable } from './csv-table.ts';
import { readBatches } from './read-batches.ts';

export function formatAptitudesCsv({ db, viewerId, language }: Caller): AsyncIterable<string> {
  const labels = DOG_LABELS[language];
  const query = db
    .selectFrom('aptitudeRatings')
    .innerJoin('dogs', 'dogs.id', 'aptitudeRatings.dogId')
    .select(['name', 'season', ...APTITUDES])
    .where('dogs.ownerId', '=', viewerId)
    .orderBy('name')
    .orderBy('season');
  return formatCsvTable(readBatches(db, query), [
    [labels.dog, (row) => row.name],
    [CSV_LABELS[language].season, (row) => row.season],
    ...APTITUDES.map((name): CsvColumn<Ratings> => [labels.aptitudes[name], (row) => row[name]]),
  ]);
}

export function formatResultsCsv({ db, viewerId, language }: Caller): AsyncIterable<string> {
  const { fields, kinds } = RESULT_LABELS[language];
  const query = db
    .selectFrom('results')
    .innerJoin('dogs', 'dogs.id', 'results.dogId')
    .selectAll('results')
    .select('dogs.name')
    .where('results.ownerId', '=', viewerId)
    .orderBy('date');
  return formatCsvTable(readBatches(db, query), [
    [fields.date, (row) => ({ temporal: row.date })],
    [DOG_LABELS[language].dog, (row) => row.name],
    [fields.kind, (row) => kinds[row.kind]],
    [fields.event, (row) => row.event],
    [fields.points, (row) => row.points],
    [fields.placing, (row) => row.placing],
    [fields.grade, (row) => row.grade],
    [fields.judgeNotes, (row) => row.judgeNotes],
  ]);
}

export function formatCareCsv({ db, viewerId, language }: Caller): AsyncIterable<string> {
  const { fields } = CARE_LABELS[language];
  const dogNames = sql<string | null>`(
    select string_agg(dogs.name, ', ' order by dogs.name)
    from care_targets join dogs on dogs.id = care_targets.dog_id
    where care_targets.entry_id = care_entries.id)`;
  const query = db
    .selectFrom('careEntries')
    .selectAll()
    .select(dogNames.as('dogNames'))
    .where('ownerId', '=', viewerId)
    .orderBy('doneOn');
  return formatCsvTable(readBatches(db, query), [
    [fields.doneOn, (row) => ({ temporal: row.doneOn })],
    [fields.type, (row) => CARE_TYPE_LABELS[language][row.type]],
    [fields.dogs, (row) => row.dogNames],
    [fields.product, (row) => row.product],
    [fields.batch, (row) => row.batch],
    [fields.cost, (row) => toEuros(row.costCents)],
    [fields.quantityKg, (row) => row.quantityKg],
    [fields.nextOn, (row) => ({ temporal: row.nextOn })],
    [fields.restingUntil, (row) => ({ temporal: row.restingUntil })],
    [fields.notes, (row) => row.notes],
  ]);
}

export function formatBreedingCsv({ db, viewerId, language }: Caller): AsyncIterable<string> {
  const { fields } = RESULT_LABELS[language];
  const query = db
    .selectFrom('breedingEvents')
    .innerJoin('dogs', 'dogs.id', 'breedingEvents.dogId')
    .leftJoin('ancestors as sires', 'sires.id', 'breedingEvents.sireId')
    .select(['date', 'kind', 'dogs.name', 'sires.name as sireName'])
    .where('breedingEvents.ownerId', '=', viewerId)
    .orderBy('date');
  return formatCsvTable(readBatches(db, query), [
    [fields.date, (row) => ({ temporal: row.date })],
    [DOG_LABELS[language].dog, (row) => row.name],
    [fields.kind, (row) => BREEDING_KIND_LABELS[language][row.kind]],
    [PEDIGREE_LABELS[language].slots.slot1, (row) => row.sireName],
  ]);
}
