import type { Readable } from 'node:stream';
import { callbackify } from 'node:util';
import yazl from 'yazl';

// Once the directory passes 64 KB, yazl counts ZIP64 end records in the size but does not write
// them unless forced. This many entries stay below 64 KB with paths of up to 150 bytes.
const MAX_ENTRIES_WITHOUT_ZIP64 = 250;

export interface ZipEntry {
  path: string;
  byteCount: number;
  /** Called when the previous entry has been sent. */
  openContent: () => Promise<Readable>;
}

export interface ZipStream {
  /** If an entry fails, this fails before the archive's directory, without which no ZIP opens. */
  content: Readable;
  byteCount: number;
}

/** Entries are not compressed, so that the exact size is known before the first byte. */
export function createZipStream(entries: ZipEntry[], mtime: Date): ZipStream {
  const archive = new yazl.ZipFile();
  const content = archive.outputStream as Readable;
  const failArchive = (error: Error): void => void content.destroy(error);
  archive.on('error', failArchive);

  let currentSource: Readable | undefined;
  content.on('close', () => currentSource?.destroy());

  for (const { path, byteCount, openContent } of entries) {
    const openSource = callbackify(async () => {
      currentSource = (await openContent()).on('error', failArchive);
      if (content.destroyed) currentSource.destroy();
      return currentSource;
    });
    archive.addReadStreamLazy(path, { size: byteCount, compress: false, mtime }, openSource);
  }

  let byteCount = 0;
  const options = { comment: '', forceZip64Format: entries.length > MAX_ENTRIES_WITHOUT_ZIP64 };
  // Every entry has a size, so yazl calls back synchronously.
  archive.end(options, (totalSize: number = 0) => (byteCount = totalSize));
  return { content, byteCount };
}
