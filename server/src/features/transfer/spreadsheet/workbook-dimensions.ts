import { SpreadsheetError } from './spreadsheet-error.ts';
import type { WorkbookParts } from './workbook-archive.ts';

const MAX_SLOT_COUNT = 3_500_000;

// Matches every `r` attribute, however it is written. The lookahead consumes nothing, so that one
// attribute cannot hide the next. The second group is set for an empty element.
const ADDRESS_ATTRIBUTE = /\br\s*=\s*["'](?=([^"']{0,100})["']?((?: \w="\w+"){0,3} ?\/>)?)/g;
const RELATIONSHIPS_NAMESPACE = /^http:[\w./]+\/relationships$/;

function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates every row, and every cell up to the last row and column with a value. */
function countSlots(sheetXml: string): number {
  let lastLine = 0;
  let lastFilledLine = 0;
  let lastFilledColumn = 0;
  for (const [, address = '', emptyElementEnd] of sheetXml.matchAll(ADDRESS_ATTRIBUTE)) {
    if (RELATIONSHIPS_NAMESPACE.test(address)) continue;
    const [, letters, line] = /^([A-Z]{0,3})(\d{1,10})$/.exec(address) ?? [];
    if (!line) throw new SpreadsheetError({ kind: 'unreadable' });
    lastLine = Math.max(lastLine, Number(line));
    if (letters && !emptyElementEnd) {
      lastFilledLine = lastLine;
      lastFilledColumn = Math.max(lastFilledColumn, toColumnNumber(letters));
    }
  }
  return lastLine + lastFilledLine * lastFilledColumn;
}

/** Refuses a small file with a distant cell, which the reader would pad to gigabytes. */
export function checkDimensions(parts: WorkbookParts): void {
  const sheets = [...parts.values()].filter((xml) => xml.includes('sheetData'));
  const slotCount = sheets.reduce((total, xml) => total + countSlots(xml), 0);
  if (slotCount > MAX_SLOT_COUNT) throw new SpreadsheetError({ kind: 'too_large' });
}
