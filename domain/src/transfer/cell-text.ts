import { normalizeSearchText } from '../text.ts';

const FORMULA_START = /^'*\s*[=+\-@＝＋－＠]/;
const TEXT_FORMULA = /^="(.*)"$/s;
// Excel rejects a longer string inside a formula.
const MAX_TEXT_FORMULA_LENGTH = 255;

const UNKNOWN_SYMBOLS = /^[-–—_?./" ]*$/;
const UNKNOWN_WORDS =
  /^(n a|n c|nc|(inconnu|non connu|non renseigne|aucun)( ?e)?|neant|sans|unknown|none|null)$/;
const DITTO_MARK = /^(["”»〃]|''|idem\.?|id\.|ditto)$/i;

/** True for a cell that means "the same as above". */
export function isDittoMark(cell: string): boolean {
  return DITTO_MARK.test(cell);
}

/** Returns the text that a cell stands for, or null when it is blank or marks an unknown value. */
export function readCellText(cell: string): string | null {
  const quotedText = TEXT_FORMULA.exec(cell)?.[1];
  if (quotedText !== undefined) return quotedText.replaceAll('""', '"').trim() || null;
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1).trim();

  const text = cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    // The apostrophe that keeps a typed number as text.
    .replace(/^'(?=\d)/, '');
  return UNKNOWN_SYMBOLS.test(text) || UNKNOWN_WORDS.test(normalizeSearchText(text)) ? null : text;
}

/** Returns a CSV cell that a spreadsheet neither runs nor converts. `readCellText` reverses it. */
export function escapeCellText(text: string): string {
  if (FORMULA_START.test(text)) return `'${text}`;
  const isMisread = isDittoMark(text) || (text !== '' && readCellText(text) !== text);
  const needsQuoting = /^[\d#]/.test(text) || isMisread;
  const fitsFormula = text.length <= MAX_TEXT_FORMULA_LENGTH && !/[\r\n]/.test(text);
  return needsQuoting && fitsFormula ? `="${text.replaceAll('"', '""')}"` : text;
}
