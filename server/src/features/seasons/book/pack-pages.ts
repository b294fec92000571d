import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { formatMeanScore } from '@kennel/domain/seasons/format';
import { SEASON_LABELS } from '@kennel/domain/seasons/labels';
import { BEST_MEAN_FIRST, FIGURE_COLUMNS, sortPack } from '@kennel/domain/seasons/pack-order';
import type { PrintOptions, SeasonScope } from '@kennel/domain/seasons/schemas';
import { computeMeanScore } from '@kennel/domain/seasons/scores';
import type { PackDogFigures } from '@kennel/domain/seasons/views';
import { keyBy } from 'es-toolkit';
import type { Caller } from '../../../services.ts';
import { type Identifiers, listPrintedIdentifiers } from '../identifiers.ts';
import { listPackFigures } from '../pack-figures.ts';
import { formatTableDay, joinLabelledValues } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { type TableColumn, writeTable } from '../pdf/table.ts';
import { TEXT_STYLES } from '../pdf/theme.ts';

/** With less space left below the summary, the table starts on a new page. */
const MIN_FIRST_PAGE_HEIGHT = 240;

interface BookDog extends PackDogFigures {
  /** Undefined for a teammate's dog. */
  identifiers: Identifiers | undefined;
}

/** The dogs that ran in the season, best mean first. */
export async function loadBookPack(caller: Caller, scope: SeasonScope): Promise<BookDog[]> {
  const dogs = await listPackFigures(caller, scope);
  const ownDogs = await caller.db
    .selectFrom('dogs')
    .select(['id', 'chip', 'tattoo'])
    .where('ownerId', '=', caller.viewerId)
    .execute();
  const identifiersByDogId = keyBy(ownDogs, ({ id }) => id);
  return sortPack(dogs, BEST_MEAN_FIRST)
    .filter(({ outingCount }) => outingCount > 0)
    .map((dog) => ({ ...dog, identifiers: identifiersByDogId[dog.dogId] }));
}

export async function writePack(
  pdf: PdfWriter,
  dogs: BookDog[],
  options: PrintOptions,
): Promise<void> {
  if (dogs.length === 0) return;
  const { language } = pdf;
  const labels = SEASON_LABELS[language];
  const format = NUMBER_FORMATS[language];
  const columns: TableColumn[] = [
    { heading: labels.columns.name, weight: 2, isStrong: true },
    ...FIGURE_COLUMNS.map((column): TableColumn => ({
      heading: labels.columns[column],
      weight: 1,
      align: 'right',
      isStrong: column === BEST_MEAN_FIRST.column,
    })),
  ];
  const rows = dogs.map(({ identifiers, ...dog }) => ({
    cells: [
      dog.name,
      format.formatNumber(dog.outingCount),
      formatMeanScore(format, dog.meanScore),
      dog.bestDogCount > 0 ? `× ${dog.bestDogCount}` : null,
      formatMeanScore(format, computeMeanScore(dog.recentScores)),
      formatTableDay(language, dog.lastOutOn),
    ],
    note:
      identifiers &&
      joinLabelledValues(language, listPrintedIdentifiers(language, identifiers, options)),
  }));

  pdf.writeHeading(labels.pack, MIN_FIRST_PAGE_HEIGHT);
  await writeTable(pdf, columns, rows);
  pdf.y += 8;
  pdf.writeParagraph(labels.packNote, TEXT_STYLES.caption);
}
