import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import type { Language } from '@kennel/domain/language';
import { OUTING_LABELS } from '@kennel/domain/outings/labels';
import { OUTING_TEXTS } from '@kennel/domain/outings/text';
import type { Weather } from '@kennel/domain/weather';
import { WEATHER_LABELS } from '@kennel/domain/weather-labels';
import { getOutingDogDisplay } from '../../../access/outings.ts';
import type { JsonObject } from '../../../db/schema.ts';
import type { Caller } from '../../../services.ts';
import {
  buildDogNameJson,
  type OutingQuery,
  type OverviewRow,
  selectOutingCards,
  selectOutingDogs,
} from '../../outings/select.ts';
import { CSV_LABELS } from './csv-labels.ts';
import { type CsvColumn, formatCsvTable } from './csv-table.ts';
import { readBatches } from './read-batches.ts';

const COMMON_COLUMNS = ['date', 'kind', 'game', 'placeName'] as const;

type CommonRow = Pick<OverviewRow, (typeof COMMON_COLUMNS)[number]>;

/** Keeps the finished outings of `authorId`, oldest first. */
function filterOwnOutings<Row>(query: OutingQuery<Row>, authorId: string): OutingQuery<Row> {
  return query
    .where('outings.authorId', '=', authorId)
    .where('outings.status', '<>', 'draft')
    .orderBy('outings.date')
    .orderBy('outings.createdAt')
    .orderBy('outings.id');
}

function listCommonColumns(language: Language): CsvColumn<CommonRow>[] {
  const { fields, kinds } = OUTING_LABELS[language];
  const { getSpeciesLabel } = OUTING_TEXTS[language];
  return [
    [fields.date, (outing) => ({ temporal: outing.date })],
    [fields.kind, (outing) => kinds[outing.kind]],
    [fields.game, (outing) => outing.game && getSpeciesLabel(outing.game)],
    [fields.place, (outing) => outing.placeName],
  ];
}

export function formatOutingsCsv({ db, viewerId, language }: Caller): AsyncIterable<string> {
  const labels = CSV_LABELS[language];
  const { fields, bestDog: bestDogLabel } = OUTING_LABELS[language];
  const { conditions, sources } = WEATHER_LABELS[language];
  const { formatBag, getDogLabel } = OUTING_TEXTS[language];
  const query = filterOwnOutings(selectOutingCards(db, viewerId), viewerId)
    .select(['story', 'privateNotes', selectOutingDogs(buildDogNameJson(viewerId)).as('dogs')])
    .$narrowType<{ weather: (Weather & JsonObject) | null }>();
  return formatCsvTable(readBatches(db, query), [
    ...listCommonColumns(language),
    [labels.commune, (outing) => outing.commune],
    [labels.department, (outing) => outing.department],
    [labels.latitude, (outing) => outing.lat],
    [labels.longitude, (outing) => outing.lon],
    [labels.start, (outing) => ({ temporal: outing.startTime })],
    [labels.end, (outing) => ({ temporal: outing.endTime })],
    [labels.team, (outing) => outing.teamName],
    [fields.huntName, (outing) => outing.huntName],
    [fields.animalsStarted, (outing) => outing.animalsStarted],
    [fields.bag, (outing) => formatBag(outing.bag)],
    [fields.dogs, (outing) => outing.dogs.map(getDogLabel).join(', ')],
    [bestDogLabel, ({ bestDog }) => bestDog && getDogLabel(bestDog)],
    [labels.weather, ({ weather }) => weather && conditions[weather.condition]],
    [labels.temperature, ({ weather }) => weather?.tempC],
    [labels.wind, ({ weather }) => weather?.windKph],
    [labels.weatherSource, ({ weather }) => weather && sources[weather.source]],
    [fields.story, (outing) => outing.story],
    [fields.privateNotes, (outing) => outing.privateNotes],
  ]);
}

export function formatScoresCsv({ db, viewerId, language }: Caller): AsyncIterable<string> {
  const query = filterOwnOutings(db.selectFrom('outings'), viewerId)
    .innerJoin('outingDogs', 'outingDogs.outingId', 'outings.id')
    .leftJoin('dogs', 'dogs.id', 'outingDogs.dogId')
    .select([...COMMON_COLUMNS, getOutingDogDisplay(viewerId).as('display'), 'name', 'score'])
    .orderBy('selectionIndex');
  return formatCsvTable(readBatches(db, query), [
    ...listCommonColumns(language),
    [DOG_LABELS[language].dog, OUTING_TEXTS[language].getDogLabel],
    [CSV_LABELS[language].score, ({ score }) => score],
  ]);
}

export function formatBagCsv({ db, viewerId, language }: Caller): AsyncIterable<string> {
  const labels = CSV_LABELS[language];
  const query = filterOwnOutings(db.selectFrom('outings'), viewerId)
    .innerJoin('bagItems', 'bagItems.outingId', 'outings.id')
    .select([...COMMON_COLUMNS, 'species', 'count'])
    .orderBy('rowIndex');
  return formatCsvTable(readBatches(db, query), [
    ...listCommonColumns(language),
    [labels.species, ({ species }) => OUTING_TEXTS[language].getSpeciesLabel(species)],
    [labels.count, ({ count }) => count],
  ]);
}
