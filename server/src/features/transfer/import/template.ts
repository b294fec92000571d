import type { Language } from '@kennel/domain/language';
import { OUTING_LABELS } from '@kennel/domain/outings/labels';
import { getFieldLabel, IMPORT_FIELDS } from '@kennel/domain/transfer/fields';
import writeXlsxFile, { type Row } from 'write-excel-file/node';

const TEMPLATE_FIELDS = IMPORT_FIELDS.filter(
  (field) => field !== 'restingUntil' && field !== 'reference',
);
const EMPTY_ROW_COUNT = 200;
const COLUMN_WIDTH = 20;

/** A workbook rather than a CSV: its cells are formatted as text, so Excel rounds no chip. */
export function createTemplate(language: Language): Promise<ArrayBuffer> {
  const header: Row = TEMPLATE_FIELDS.map((field) => ({
    value: getFieldLabel(field, language),
    fontWeight: 'bold',
  }));
  const emptyRow: Row = TEMPLATE_FIELDS.map(() => ({ type: String, format: '@' }));
  return writeXlsxFile([header, ...Array.from({ length: EMPTY_ROW_COUNT }, () => emptyRow)], {
    sheet: OUTING_LABELS[language].fields.dogs,
    columns: TEMPLATE_FIELDS.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toArrayBuffer();
}
