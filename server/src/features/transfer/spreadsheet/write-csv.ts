import { escapeCellText } from '@kennel/domain/transfer/cell-text';
import { memoize } from 'es-toolkit';
import Papa from 'papaparse';

/** A string stays text. `temporal` holds a day or a time, which the spreadsheet should convert. */
export type CsvValue = string | number | { temporal: string | null } | null | undefined;

/** Without it, Excel reads a file as Windows-1252. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Uses the conventions of a French Excel: semicolons, decimal commas and CRLF. */
export function formatCsvRows(rows: CsvValue[][]): string {
  if (rows.length === 0) return '';
  // Names and places repeat on thousands of rows.
  const escapeText = memoize(escapeCellText);

  function formatValue(value: CsvValue): string {
    if (typeof value === 'string') return escapeText(value);
    if (typeof value === 'number') return String(value).replace('.', ',');
    return value?.temporal ?? '';
  }

  const cells = rows.map((row) => row.map(formatValue));
  // LibreOffice also splits unquoted cells at commas and tabs by default.
  const quotes = (cell: string): boolean => /[,\t]/.test(cell);
  return `${Papa.unparse(cells, { delimiter: ';', newline: '\r\n', quotes })}\r\n`;
}
