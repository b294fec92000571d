import { buffer } from 'node:stream/consumers';
import type { ImportPreview } from '@kennel/domain/transfer/views';
import yauzl from 'yauzl';
import type { ApiClient } from './api-client.ts';

export function previewFile(
  user: ApiClient,
  file: Buffer | string,
  query = '',
): Promise<ImportPreview> {
  return user.ok.post(`/imports/dogs/preview?${query}`, Buffer.from(file));
}

export function importFile(user: ApiClient, file: Buffer | string, query = '') {
  return user.post(`/imports/dogs?${query}`, Buffer.from(file));
}

/** Resolves to the archive's files by path. */
export async function unzipArchive(bytes: Buffer) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const files: Record<string, Buffer> = {};
  for await (const entry of archive.eachEntry()) {
    files[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return files;
}

export async function exportFiles(user: ApiClient, query = '') {
  return unzipArchive(await user.ok.get(`/export?${query}`));
}
