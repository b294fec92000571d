import { type Sheet, toSheetRow } from '@kennel/domain/transfer/sheet';
import readXlsxFile from 'read-excel-file/universal';
import { applyDisplayedValues } from './displayed-values.ts';
import { SpreadsheetError } from './spreadsheet-error.ts';
import { packWorkbook, unpackWorkbook } from './workbook-archive.ts';
import { checkDimensions } from './workbook-dimensions.ts';

// A 15-digit number that Excel once saved in a CSV has only six significant digits left.
const ROUNDED_CHIP = /^\d{6}0{9}$/;

function formatNumberCell(storedText: string): string {
  const digits = /^\d+$/.test(storedText) ? storedText : String(Number(storedText));
  return ROUNDED_CHIP.test(digits) ? Number(digits).toExponential().toUpperCase() : digits;
}

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // Excel displays hash signs for a number too large for its date format.
  return Number.isNaN(value.getTime()) ? '####' : value.toISOString().slice(0, 10);
}

/** Returns every sheet with its cells as text, or throws a `SpreadsheetError`. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = applyDisplayedValues(await unpackWorkbook(bytes));
    checkDimensions(parts);
    // The reader has no limits of its own, so it gets only the parts that were checked.
    const sheets = await readXlsxFile(await packWorkbook(parts), { parseNumber: formatNumberCell });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) => toSheetRow(index + 1, cells.map(formatCell)) ?? []),
    }));
  } catch (error) {
    throw error instanceof SpreadsheetError ? error : new SpreadsheetError({ kind: 'unreadable' });
  }
}
