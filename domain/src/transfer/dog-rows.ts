import { normalizeSearchText } from '../text.ts';
import { readCellText } from './cell-text.ts';
import { type ColumnFields, IMPORT_FIELDS, type ImportField } from './fields.ts';
import { recognizeHeading } from './headings.ts';
import { isFilled, type SheetRow } from './sheet.ts';
import { parseSex } from './values.ts';

export interface Layout {
  header: SheetRow | undefined;
  columns: ColumnFields;
}

const SUMMARY_START =
  /^((sous |sub ?|grand )?tota(l|ls|ux)|somme|nombre|effectif|count|notes?|nb|remarques?|sources?|\d+ (chien|dog|hound)s?)\b/;
// No dog's name has a colon, a final full stop, a footnote mark or a date.
const NOTE_PATTERN = /:|\.$|^[*#(`]|\d\/\d|\b(19|20)\d\d\b/;

export function getCell({ cells }: SheetRow, columns: ColumnFields, field: ImportField): string {
  return cells[columns.indexOf(field)] ?? '';
}

/** False for a title, a repeated header, a total or a note. A doubtful row counts as a dog. */
export function isDogRow(row: SheetRow, { header, columns }: Layout): boolean {
  const sexCell = getCell(row, columns, 'sex');
  if (parseSex(sexCell)) return true;
  if ((header && row.line < header.line) || recognizeHeading(sexCell) === 'sex') return false;
  if (!IMPORT_FIELDS.some((field) => readCellText(getCell(row, columns, field)))) return false;

  const [firstCell = '', ...otherCells] = row.cells.filter(isFilled);
  const isNote = otherCells.length === 0 && NOTE_PATTERN.test(firstCell.trim());
  return !isNote && !SUMMARY_START.test(normalizeSearchText(firstCell));
}
