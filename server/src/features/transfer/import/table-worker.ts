import type { Day } from '@kennel/domain/calendar';
import { type DogTable, readDogTable } from '@kennel/domain/transfer/read-table';
import type { ImportOptions } from '@kennel/domain/transfer/schemas';
import type { Sheet } from '@kennel/domain/transfer/sheet';
import { readCsv } from '../spreadsheet/read-csv.ts';
import { readWorkbook } from '../spreadsheet/read-workbook.ts';
import { SpreadsheetError, type SpreadsheetProblem } from '../spreadsheet/spreadsheet-error.ts';

const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 500;
const MAX_CELL_COUNT = 300_000;
// Far above any field's limit, so a truncated value is still reported as too long.
const MAX_CELL_LENGTH = 300;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export interface TableRequest {
  bytes: Uint8Array;
  options: ImportOptions;
  today: Day;
}

export type TableResult = { table: DogTable } | { problem: SpreadsheetProblem };

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const isWorkbook = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  return isWorkbook ? readWorkbook(bytes) : [{ name: '', rows: readCsv(bytes, MAX_ROW_COUNT) }];
}

function checkSize(sheets: Sheet[]): void {
  const cellCounts = sheets.flatMap(({ rows }) => rows.map(({ cells }) => cells.length));
  const isTooLarge =
    cellCounts.length > MAX_ROW_COUNT ||
    cellCounts.some((cellCount) => cellCount > MAX_COLUMN_COUNT) ||
    cellCounts.reduce((total, cellCount) => total + cellCount, 0) > MAX_CELL_COUNT;
  if (isTooLarge) throw new SpreadsheetError({ kind: 'too_large' });
}

function truncateCells({ name, rows }: Sheet): Sheet {
  const truncateCell = (cell: string): string => cell.trim().slice(0, MAX_CELL_LENGTH);
  return { name, rows: rows.map((row) => ({ ...row, cells: row.cells.map(truncateCell) })) };
}

/** Returns a refusal rather than throwing it, since an error loses its class between threads. */
export default async function parseTable(request: TableRequest): Promise<TableResult> {
  try {
    const sheets = await readSheets(request.bytes);
    checkSize(sheets);
    return { table: readDogTable(sheets.map(truncateCells), request.options, request.today) };
  } catch (error) {
    if (error instanceof SpreadsheetError) return { problem: error.problem };
    throw error;
  }
}
