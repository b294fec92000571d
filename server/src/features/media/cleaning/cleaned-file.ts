import { Readable } from 'node:stream';
import { ApiError } from '../../../http/api-error.ts';

interface FileContent {
  byteCount: number;
  createStream(): Readable;
}

/** What is stored in place of an uploaded original. */
export interface CleanedFile {
  contentType: string;
  content: FileContent;
  thumbnail?: FileContent;
  width?: number;
  height?: number;
  durationSec?: number;
}

export function toFileContent(buffer: Buffer): FileContent {
  return { byteCount: buffer.length, createStream: () => Readable.from(buffer) };
}

export function createDamagedFileError(): ApiError {
  return new ApiError(422, 'file_damaged', 'The file is damaged or incomplete.');
}
