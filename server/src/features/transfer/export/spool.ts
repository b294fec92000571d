import type { FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { ZipEntry } from './zip-stream.ts';

const CHUNK_BYTES = 64 * 1024;

export interface TextDocument {
  path: string;
  chunks: AsyncIterable<string>;
}

// `file.createReadStream` would close the shared file when one of its streams is destroyed.
async function* readRange(file: FileHandle, start: number, end: number): AsyncGenerator<Buffer> {
  for (let position = start; position < end; position += CHUNK_BYTES) {
    const buffer = Buffer.alloc(Math.min(CHUNK_BYTES, end - position));
    const { bytesRead } = await file.read({ buffer, position });
    yield buffer.subarray(0, bytesRead);
  }
}

/** Writes the documents one after another to `file`, and returns entries that read them back. */
export async function spoolDocuments(
  file: FileHandle,
  documents: TextDocument[],
): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let fileSize = 0;
  for (const { path, chunks } of documents) {
    const start = fileSize;
    for await (const chunk of chunks) {
      await file.appendFile(chunk);
      fileSize += Buffer.byteLength(chunk);
    }
    const content = readRange(file, start, fileSize);
    const openContent = async (): Promise<Readable> => Readable.from(content);
    entries.push({ path, byteCount: fileSize - start, openContent });
  }
  return entries;
}
