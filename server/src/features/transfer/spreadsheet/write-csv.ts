import { escapeCellText } from '@kennel/domain/transfer/cell-text';
import Papa from 'papaparse';

/** A string stays text. `temporal` holds a day or a time, which the spreadsheet should convert. */
export type CsvValue = string | number | { temporal: string | null } | null | undefined;

/** Without it, Excel reads a file as Windows-1252. */
export const BYTE_ORDER_MARK = '\ufeff';

function formatValue(value: CsvValue): string {
  if (typeof value === 'string') return escapeCellText(value);
  if (typeof value === 'number') return String(value).replace('.', ',');
  return value?.temporal ?? '';
}

/** Uses the conventions of a French Excel: semicolons, decimal commas and CRLF. */
export function formatCsvRows(rows: CsvValue[][]): string {
  const formatRow = (row: CsvValue[]): string =>
    Papa.unparse([row.map(formatValue)], {
      delimiter: ';',
      // LibreOffice also splits unquoted cells at commas and tabs by default.
      quotes: (cell: string) => /[,\t]/.test(cell),
    });
  return rows.map((row) => `${formatRow(row)}\r\n`).join('');
}
