import type { Day } from '../calendar.ts';
import { readCellText } from './cell-text.ts';
import { parseDate } from './dates.ts';
import type { ColumnFields, ImportField } from './fields.ts';
import { recognizeHeading } from './headings.ts';
import { isFilled, type Sheet, type SheetRow } from './sheet.ts';
import { parseSex } from './values.ts';

// One is not enough: `Chien` and `Lice` are both headings and sexes.
const MIN_HEADING_COUNT = 2;
const MAX_HEADER_SEARCH_ROWS = 100;

function countHeadings({ cells }: SheetRow): number {
  return new Set(cells.map(recognizeHeading).filter(Boolean)).size;
}

function listHeadingCounts({ rows }: Sheet): number[] {
  return rows.slice(0, MAX_HEADER_SEARCH_ROWS).map(countHeadings);
}

function findIndexOfMax(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

function hasSex({ cells }: SheetRow): boolean {
  return cells.some((cell) => parseSex(cell) !== null);
}

/** Picks the sheet with the most known headings, preferring one that has a sex in it. */
export function findSheetIndex(sheets: Sheet[]): number {
  const sheetsWithSex = sheets.filter(({ rows }) => rows.some(hasSex));
  const candidates = sheetsWithSex.length > 0 ? sheetsWithSex : sheets;
  return findIndexOfMax(
    sheets.map((sheet) =>
      candidates.includes(sheet) ? Math.max(...listHeadingCounts(sheet)) : -1,
    ),
  );
}

/** Returns the row with the most known headings, else the row above the first dog, if any. */
export function findHeader(sheet: Sheet): SheetRow | undefined {
  const bestRow = sheet.rows[findIndexOfMax(listHeadingCounts(sheet))];
  if (bestRow && countHeadings(bestRow) >= MIN_HEADING_COUNT) return bestRow;

  const firstDogIndex = sheet.rows.findIndex(hasSex);
  if (firstDogIndex === -1) return bestRow;
  const rowAbove = sheet.rows[firstDogIndex - 1];
  const isTitle = rowAbove?.cells.filter(isFilled).length === 1;
  return isTitle ? undefined : rowAbove;
}

/** A field that fits several columns is assigned to none of them: the user chooses. */
function clearRepeatedFields(fields: ColumnFields): ColumnFields {
  return fields.map((field) =>
    fields.indexOf(field) === fields.lastIndexOf(field) ? field : null,
  );
}

export function assignColumns(header: SheetRow): ColumnFields {
  return clearRepeatedFields(header.cells.map(recognizeHeading));
}

function inferField(texts: string[], today: Day): ImportField | null {
  if (texts.length === 0) return null;
  if (texts.every(parseSex)) return 'sex';
  return texts.every((text) => parseDate(text, 'dayFirst', today)) ? 'birthDate' : 'name';
}

/** Finds the name, the sex and the birth date of a sheet with no header from their values. */
export function inferColumns({ rows }: Sheet, today: Day): ColumnFields {
  const dogRows = rows.filter(hasSex);
  const columnCount = Math.max(0, ...dogRows.map(({ cells }) => cells.length));
  const fields = Array.from({ length: columnCount }, (_, index) => {
    const texts = dogRows.flatMap(({ cells }) => readCellText(cells[index] ?? '') ?? []);
    return inferField(texts, today);
  });
  return clearRepeatedFields(fields);
}
