import { normalizeSearchText } from '@kennel/domain/text';
import type { SheetRow } from '@kennel/domain/transfer/sheet';
import { dropWhile, mapValues } from 'es-toolkit';
import { CommandError } from '../command.ts';

const HEADING_PATTERNS = {
  code: /\binsee\b|^(code|code commune|commune code|codgeo)$/,
  latitude: /^(latitude|lat)\b/,
  longitude: /^(longitude|long|lon|lng)\b/,
};
const NUMERIC_CELL = /^\s*-?\d[\d.,ab]*\s*$/i;

export interface Table {
  columnIndexes: Record<keyof typeof HEADING_PATTERNS, number>;
  columnCount: number;
  dataRows: SheetRow[];
}

function findColumnIndexes({ cells }: SheetRow, pattern: RegExp): number[] {
  return cells.flatMap((cell, index) => (pattern.test(normalizeSearchText(cell)) ? index : []));
}

function isHeadingRow(row: SheetRow): boolean {
  return Object.values(HEADING_PATTERNS).every(
    (pattern) => findColumnIndexes(row, pattern).length > 0,
  );
}

function isDataRow({ cells }: SheetRow): boolean {
  return cells.filter((cell) => NUMERIC_CELL.test(cell)).length > 1;
}

function requireColumnIndex(headingRow: SheetRow, pattern: RegExp, columnName: string): number {
  const [index, ...otherIndexes] = findColumnIndexes(headingRow, pattern);
  if (index !== undefined && otherIndexes.length === 0) return index;
  throw new CommandError(`Line ${headingRow.line}: keep only one ${columnName} column.`);
}

/** Skips the title. Without headings, the columns are the code, the latitude and the longitude. */
export function findTable(rows: SheetRow[]): Table {
  const headingRow = rows.find(isHeadingRow);
  if (headingRow) {
    return {
      columnIndexes: mapValues(HEADING_PATTERNS, (pattern, columnName) =>
        requireColumnIndex(headingRow, pattern, columnName),
      ),
      columnCount: headingRow.cells.length,
      // Sorting a whole sheet leaves data above the headings.
      dataRows: rows.filter((row) => row.line > headingRow.line || isDataRow(row)),
    };
  }
  return {
    columnIndexes: { code: 0, latitude: 1, longitude: 2 },
    columnCount: 3,
    // Five digits in a lone cell are a code, on a line that has lost its delimiters.
    dataRows: dropWhile(rows, ({ cells }) => cells.length === 1 && !/\d{5}/.test(cells.join())),
  };
}
