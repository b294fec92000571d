// read-excel-file returns stored values. These rewrites make them the values that Excel displays.
import type { WorkbookParts } from './workbook-archive.ts';

const VERTICAL_MERGE = /<mergeCell ref="([A-Z]{1,3})(\d+):\1(\d+)"/g;
const CELL = /<c r="([A-Z]{1,3})(\d+)"([^<>]{0,24}(?:\/>|>(?:<v>[^<]{0,24}<\/v>)?<\/c>))/g;
const STYLED_INTEGER = /( s="(\d+)"(?: t="n")?><v>)(\d+)(?=<)/g;

/** Copies a value merged over several rows, such as the sire of a litter, to each of them. */
function fillMergedCells(sheetXml: string): string {
  const lastLines = new Map<string, number>();
  for (const [, column, firstLine, lastLine] of sheetXml.matchAll(VERTICAL_MERGE)) {
    lastLines.set(`${column}${firstLine}`, Number(lastLine));
  }
  if (lastLines.size === 0) return sheetXml;

  const mergesByColumn = new Map<string, { lastLine: number; content: string }>();
  return sheetXml.replace(CELL, (cell, column: string, line: string, content: string) => {
    const lastLine = lastLines.get(column + line);
    if (lastLine) mergesByColumn.set(column, { lastLine, content });
    const merge = mergesByColumn.get(column);
    const isMerged = merge && Number(line) <= merge.lastLine;
    return isMerged ? `<c r="${column}${line}"${merge.content}` : cell;
  });
}

/** Returns, by style index, the number of zeros in a format such as `000000`. */
function listPaddedLengths(stylesXml: string): number[] {
  const formats = stylesXml.matchAll(/<numFmt numFmtId="(\d+)" formatCode="(0{2,15})"/g);
  const lengthsById = new Map([...formats].map(([, id, zeros]) => [id, zeros?.length]));
  const cellStyles = stylesXml.split('<cellXfs')[1]?.match(/<xf\b[^<>]*/g) ?? [];
  return cellStyles.map((style) => lengthsById.get(/numFmtId="(\d+)"/.exec(style)?.[1]) ?? 0);
}

function padIntegers(sheetXml: string, paddedLengths: number[]): string {
  return sheetXml.replace(
    STYLED_INTEGER,
    (_match, start: string, styleIndex: string, digits: string) =>
      start + digits.padStart(paddedLengths[Number(styleIndex)] ?? 0, '0'),
  );
}

export function applyDisplayedValues(parts: WorkbookParts): WorkbookParts {
  const paddedLengths = listPaddedLengths(parts.get('xl/styles.xml') ?? '');
  const rewritePart = (xml: string): string =>
    fillMergedCells(padIntegers(xml, paddedLengths))
      // The reader takes an error such as #REF! for an empty cell.
      .replaceAll(' t="e"', ' t="str"')
      // The reader knows only "1", and would move every date by four years.
      .replace('date1904="true"', 'date1904="1"');
  return new Map([...parts].map(([path, xml]) => [path, rewritePart(xml)]));
}
