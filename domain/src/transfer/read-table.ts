import type { Day } from '../calendar.ts';
import { readCellText } from './cell-text.ts';
import { detectDateOrder } from './dates.ts';
import { getCell, isDogRow, type Layout, resolveDittoMarks } from './dog-rows.ts';
import { REQUIRED_FIELDS } from './fields.ts';
import { assignColumns, findHeader, findSheetIndex, inferColumns } from './header.ts';
import { readRow } from './read-row.ts';
import type { ImportOptions } from './schemas.ts';
import { isFilled, type Sheet, type SheetRow } from './sheet.ts';
import type { ColumnView, DogRow, TableView } from './views.ts';

export interface DogTable extends TableView {
  rows: DogRow[];
}

const MAX_EXCERPT_LENGTH = 200;
const DATE_FIELDS = ['birthDate', 'restingUntil'] as const;

function selectDogRows(rows: SheetRow[], layout: Layout): SheetRow[] {
  // Dogs cannot be told from notes until the name and the sex have a column.
  const isAssigned = REQUIRED_FIELDS.every((field) => layout.columns.includes(field));
  const headerLine = layout.header?.line ?? 0;
  return rows.filter((row) => (isAssigned ? isDogRow(row, layout) : row.line > headerLine));
}

function describeColumns(dogRows: SheetRow[], { header, columns }: Layout): ColumnView[] {
  const headings = header?.cells ?? [];
  const columnCount = Math.max(headings.length, ...dogRows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const readText = (cells: string[] = []): string | null => readCellText(cells[index] ?? '');
    return {
      heading: readText(headings),
      example: readText(dogRows.find(({ cells }) => readText(cells))?.cells),
      field: columns[index] ?? null,
    };
  });
}

function describeIgnoredRow({ line, cells }: SheetRow): TableView['ignoredRows'][number] {
  return { line, text: cells.filter(isFilled).join(' · ').slice(0, MAX_EXCERPT_LENGTH) };
}

/** Finds the table of dogs in a file's sheets, and reads each of its rows. */
export function readDogTable(allSheets: Sheet[], options: ImportOptions, today: Day): DogTable {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  const sheetIndex = options.sheetIndex ?? findSheetIndex(sheets);
  const sheet = sheets[sheetIndex] ?? { name: '', rows: [] };
  const header = findHeader(sheet);
  const columns = options.columns ?? (header ? assignColumns(header) : inferColumns(sheet, today));
  const layout = { header, columns };

  const otherRows = sheet.rows.filter((row) => row !== header);
  const dogRows = resolveDittoMarks(selectDogRows(otherRows, layout), layout);
  // Excluded rows count too: leaving one out must not change how the other dates are read.
  const dateTexts = dogRows.flatMap((row) =>
    DATE_FIELDS.flatMap((field) => readCellText(getCell(row, layout.columns, field)) ?? []),
  );
  const dateOrder = detectDateOrder(dateTexts, today);

  const excludedLines = new Set(options.excludedLines);
  const includedRows = dogRows.filter(({ line }) => !excludedLines.has(line));
  const includedLines = new Set(includedRows.map(({ line }) => line));
  return {
    rows: includedRows.map((row) => readRow(row, { ...layout, dateOrder, today })),
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex,
    columns: describeColumns(dogRows, layout),
    ignoredRows: otherRows.filter(({ line }) => !includedLines.has(line)).map(describeIgnoredRow),
    dateOrder,
  };
}
