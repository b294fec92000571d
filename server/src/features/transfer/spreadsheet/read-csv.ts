import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { type SheetRow, toSheetRow } from '@kennel/domain/transfer/sheet';
import Papa from 'papaparse';
import { SpreadsheetError } from './spreadsheet-error.ts';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 50_000;
// Excel reads this first line as the delimiter, and does not show it as a row.
const DELIMITER_DECLARATION = /^"?sep=([;\t,|])"?\n/i;
// eslint-disable-next-line no-control-regex -- These characters occur only in binary files.
const BINARY_CHARACTER = /[\x01-\x08]/;

/** Picks the delimiter that splits the most rows. Papa's own guess is misled by a title row. */
function guessDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter });
    const splitRows = data.filter((cells) => cells.length > 1);
    return { delimiter, rowCount: splitRows.length, cellCount: splitRows.flat().length };
  });
  return scores.reduce((best, score) =>
    (score.rowCount - best.rowCount || score.cellCount - best.cellCount) > 0 ? score : best,
  ).delimiter;
}

/** Returns the rows that are not blank, or throws a `SpreadsheetError`. */
export function readCsv(bytes: Uint8Array, maxRowCount = Infinity): SheetRow[] {
  const decodedText = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const text = decodedText.replace(/\r\n?/g, '\n');
  if (BINARY_CHARACTER.test(text)) throw new SpreadsheetError({ kind: 'unreadable' });

  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? guessDelimiter(text);
  // Papa recognises an opening quote only directly after the delimiter.
  const paddedOpeningQuote = new RegExp(`[${delimiter}] +"(?!")`, 'g');
  const body = text.replace(DELIMITER_DECLARATION, '').replace(paddedOpeningQuote, `${delimiter}"`);

  const rows: SheetRow[] = [];
  let line = 0;
  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      line += 1;
      if (errors.length > 0) throw new SpreadsheetError({ kind: 'unbalanced_quote', line });
      const row = toSheetRow(line, data);
      if (row) rows.push(row);
      if (rows.length > maxRowCount) throw new SpreadsheetError({ kind: 'too_large' });
    },
  });
  return rows;
}
