import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import type { Language } from '@kennel/domain/language';
import { OUTING_LABELS } from '@kennel/domain/outings/labels';
import { OUTING_TEXTS } from '@kennel/domain/outings/text';
import type { Weather } from '@kennel/domain/weather';
import { WEATHER_LABELS } from '@kennel/domain/weather-labels';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/database.ts';
import type { DB } from '../../../db/schema.ts';
import type { Caller } from '../../../services.ts';
import { type OutingRow, selectOutingCards, selectOutingDetails } from '../../outings/select.ts';
import { CSV_LABELS } from './csv-labels.ts';
import { type CsvColumn, formatCsvTable } from './csv-table.ts';
import { readBatches } from './read-batches.ts';

interface OutingLine<Outing = OutingRow> {
  outing: Outing;
}

/** Yields one line for each item that `listItems` finds in the caller's finished outings. */
async function* readOutingLines<Outing, Item>(
  { db, viewerId }: Caller,
  selectOutings: (db: Database, viewerId: string) => SelectQueryBuilder<DB, 'outings', Outing>,
  listItems: (outing: Outing) => Item[],
): AsyncGenerator<(Item & OutingLine<Outing>)[]> {
  const query = selectOutings(db, viewerId)
    .where('authorId', '=', viewerId)
    .where('status', '<>', 'draft')
    .orderBy('date')
    .orderBy('createdAt');
  for await (const outings of readBatches(db, query)) {
    yield outings.flatMap((outing) => listItems(outing).map((item) => ({ ...item, outing })));
  }
}

function listCommonColumns(language: Language): CsvColumn<OutingLine>[] {
  const { fields, kinds } = OUTING_LABELS[language];
  const { getSpeciesLabel } = OUTING_TEXTS[language];
  return [
    [fields.date, ({ outing }) => ({ temporal: outing.date })],
    [fields.kind, ({ outing }) => kinds[outing.kind]],
    [fields.game, ({ outing }) => outing.game && getSpeciesLabel(outing.game)],
    [fields.place, ({ outing }) => outing.placeName],
  ];
}

export function formatOutingsCsv(caller: Caller): AsyncIterable<string> {
  const { language } = caller;
  const labels = CSV_LABELS[language];
  const { fields, bestDog: bestDogLabel } = OUTING_LABELS[language];
  const { conditions, sources } = WEATHER_LABELS[language];
  const { formatBag, getDogLabel } = OUTING_TEXTS[language];
  const lines = readOutingLines(caller, selectOutingDetails, ({ weather, dogs, bestDogId }) => [
    { weather: weather as Weather | null, bestDog: dogs.find(({ dogId }) => dogId === bestDogId) },
  ]);
  return formatCsvTable(lines, [
    ...listCommonColumns(language),
    [labels.commune, ({ outing }) => outing.commune],
    [labels.department, ({ outing }) => outing.department],
    [labels.latitude, ({ outing }) => outing.lat],
    [labels.longitude, ({ outing }) => outing.lon],
    [labels.start, ({ outing }) => ({ temporal: outing.startTime })],
    [labels.end, ({ outing }) => ({ temporal: outing.endTime })],
    [labels.team, ({ outing }) => outing.teamName],
    [fields.huntName, ({ outing }) => outing.huntName],
    [fields.animalsStarted, ({ outing }) => outing.animalsStarted],
    [fields.bag, ({ outing }) => formatBag(outing.bag)],
    [fields.dogs, ({ outing }) => outing.dogs.map(getDogLabel).join(', ')],
    [bestDogLabel, ({ bestDog }) => bestDog && getDogLabel(bestDog)],
    [labels.weather, ({ weather }) => weather && conditions[weather.condition]],
    [labels.temperature, ({ weather }) => weather?.tempC],
    [labels.wind, ({ weather }) => weather?.windKph],
    [labels.weatherSource, ({ weather }) => weather && sources[weather.source]],
    [fields.story, ({ outing }) => outing.story],
    [fields.privateNotes, ({ outing }) => outing.privateNotes],
  ]);
}

export function formatScoresCsv(caller: Caller): AsyncIterable<string> {
  const { language } = caller;
  const lines = readOutingLines(caller, selectOutingDetails, ({ dogs }) => dogs);
  return formatCsvTable(lines, [
    ...listCommonColumns(language),
    [DOG_LABELS[language].dog, OUTING_TEXTS[language].getDogLabel],
    [CSV_LABELS[language].score, ({ score }) => score],
  ]);
}

export function formatBagCsv(caller: Caller): AsyncIterable<string> {
  const { language } = caller;
  const labels = CSV_LABELS[language];
  const lines = readOutingLines(caller, selectOutingCards, ({ bag }) => bag);
  return formatCsvTable(lines, [
    ...listCommonColumns(language),
    [labels.species, ({ species }) => OUTING_TEXTS[language].getSpeciesLabel(species)],
    [labels.count, ({ count }) => count],
  ]);
}
