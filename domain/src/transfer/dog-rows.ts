import { normalizeSearchText } from '../text.ts';
import { isDittoMark, readCellText } from './cell-text.ts';
import { type ColumnFields, IMPORT_FIELDS, type ImportField } from './fields.ts';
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

/** A second table with other headings is not a repeat: its columns would be misread. */
function repeatsHeader(row: SheetRow, header: SheetRow): boolean {
  const toKey = ({ cells }: SheetRow): string => cells.map(normalizeSearchText).join();
  return toKey(row) === toKey(header);
}

/** False for a title, a repeated header, a total or a note. A doubtful row counts as a dog. */
export function isDogRow(row: SheetRow, { header, columns }: Layout): boolean {
  if (parseSex(getCell(row, columns, 'sex'))) return true;
  if (header && (row.line < header.line || repeatsHeader(row, header))) return false;
  if (!IMPORT_FIELDS.some((field) => readCellText(getCell(row, columns, field)))) return false;

  const [firstCell = '', ...otherCells] = row.cells.filter(isFilled);
  const isNote = otherCells.length === 0 && NOTE_PATTERN.test(firstCell.trim());
  return !isNote && !SUMMARY_START.test(normalizeSearchText(firstCell));
}

/** Replaces each ditto mark by the value of the dog above. "Idem" can be a dog's own name. */
export function resolveDittoMarks(dogRows: SheetRow[], { columns }: Layout): SheetRow[] {
  let cellsAbove: string[] = [];
  return dogRows.map((row) => {
    const cells = row.cells.map((cell, index) =>
      isDittoMark(cell) && columns[index] !== 'name' ? (cellsAbove[index] ?? '') : cell,
    );
    cellsAbove = cells;
    return { ...row, cells };
  });
}
