import { CARE_LABELS, CARE_TYPE_LABELS } from '@kennel/domain/care/labels';
import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import { RESULT_LABELS } from '@kennel/domain/results/labels';
import type { PrintOptions } from '@kennel/domain/seasons/schemas';
import { formatTableDay } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { type TableColumn, writeTable } from '../pdf/table.ts';
import type { DogSheet } from './load-sheet.ts';

export async function writeResults(
  pdf: PdfWriter,
  results: DogSheet['results'],
  options: PrintOptions,
): Promise<void> {
  const { language } = pdf;
  const heading = DOG_LABELS[language].tabs.results;
  const { fields, kinds } = RESULT_LABELS[language];
  const columns: TableColumn[] = [
    { heading: fields.date, weight: 7 },
    { heading: fields.event, weight: 16, isStrong: true },
    { heading: fields.kind, weight: 9.5 },
    { heading: fields.grade, weight: 8 },
    { heading: fields.points, weight: 3.5, align: 'right' },
    { heading: fields.placing, weight: 5.5, align: 'right' },
  ];
  const rows = results.map(({ date, event, kind, grade, points, placing, judgeNotes }) => ({
    cells: [
      formatTableDay(language, date),
      event,
      kinds[kind],
      grade,
      String(points ?? ''),
      String(placing ?? ''),
    ],
    note: options.privateNotes ? judgeNotes : null,
  }));
  pdf.writeHeading(heading);
  await writeTable(pdf, columns, rows);
}

/** Costs are never printed. */
export async function writeCare(
  pdf: PdfWriter,
  entries: DogSheet['careEntries'],
  options: PrintOptions,
): Promise<void> {
  const { language } = pdf;
  const heading = DOG_LABELS[language].tabs.care;
  const { fields } = CARE_LABELS[language];
  const columns: TableColumn[] = [
    { heading: fields.doneOn, weight: 7 },
    { heading: fields.type, weight: 10, isStrong: true },
    { heading: `${fields.product} / ${fields.reason}`, weight: 16 },
    { heading: fields.batch, weight: 9 },
    { heading: fields.nextOn, weight: 8, align: 'right' },
  ];
  const rows = entries.map(({ doneOn, type, product, batch, nextOn, notes }) => ({
    cells: [
      formatTableDay(language, doneOn),
      CARE_TYPE_LABELS[language][type],
      product,
      batch,
      formatTableDay(language, nextOn),
    ],
    note: options.privateNotes ? notes : null,
  }));
  pdf.writeHeading(heading);
  await writeTable(pdf, columns, rows);
}
