import type { Day } from '@kennel/domain/calendar';
import { type DogTable, readDogTable } from '@kennel/domain/transfer/read-table';
import type { ImportOptions } from '@kennel/domain/transfer/schemas';
import type { Sheet, SheetRow } from '@kennel/domain/transfer/sheet';
import { readCsv } from '../spreadsheet/read-csv.ts';
import { readWorkbook } from '../spreadsheet/read-workbook.ts';
import { SpreadsheetError, type SpreadsheetProblem } from '../spreadsheet/spreadsheet-error.ts';

const MAX_ROW_COUNT = 10_000;
const MAX_COLUMN_COUNT = 500;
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

function truncateCells(row: SheetRow): SheetRow {
  return { ...row, cells: row.cells.map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH)) };
}

function applyLimits({ name, rows }: Sheet): Sheet {
  if (rows.length > MAX_ROW_COUNT || rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    throw new SpreadsheetError({ kind: 'too_large' });
  }
  return { name, rows: rows.map(truncateCells) };
}

/** Returns a refusal rather than throwing it, since an error loses its class between threads. */
export default async function parseTable(request: TableRequest): Promise<TableResult> {
  try {
    const sheets = (await readSheets(request.bytes)).map(applyLimits);
    return { table: readDogTable(sheets, request.options, request.today) };
  } catch (error) {
    if (error instanceof SpreadsheetError) return { problem: error.problem };
    throw error;
  }
}
