import { buffer, text } from 'node:stream/consumers';
import { MEGABYTE } from '@kennel/domain/limits';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { SpreadsheetError } from './spreadsheet-error.ts';

// 2,000 dogs in 30 columns take about 3 MB.
const MAX_XML_BYTES = 16 * MEGABYTE;
const MAX_ENTRY_COUNT = 1_000;

/** The XML files of a workbook, by path. */
export type WorkbookParts = Map<string, string>;

/** yauzl stops at the first byte past an entry's declared size, so a false size gains nothing. */
export async function unpackWorkbook(bytes: Uint8Array): Promise<WorkbookParts> {
  const archive = await yauzl.fromBufferPromise(Buffer.from(bytes));
  if (archive.entryCount > MAX_ENTRY_COUNT) throw new SpreadsheetError({ kind: 'too_large' });

  const parts: WorkbookParts = new Map();
  let xmlBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    xmlBytes += entry.uncompressedSize;
    if (xmlBytes > MAX_XML_BYTES) throw new SpreadsheetError({ kind: 'too_large' });
    parts.set(entry.fileName, await text(await archive.openReadStreamPromise(entry)));
  }
  return parts;
}

export function packWorkbook(parts: WorkbookParts, { compress = false } = {}): Promise<Buffer> {
  const archive = new yazl.ZipFile();
  for (const [path, xml] of parts) archive.addBuffer(Buffer.from(xml), path, { compress });
  archive.end();
  return buffer(archive.outputStream);
}
