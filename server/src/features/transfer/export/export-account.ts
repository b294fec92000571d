import type { FileHandle } from 'node:fs/promises';
import type { ExportOptions } from '@kennel/domain/transfer/schemas';
import type { RateLimit } from '../../../http/rate-limiter.ts';
import type { Caller } from '../../../services.ts';
import { openTemporaryFile } from '../../media/temporary-file.ts';
import { CSV_LABELS } from './csv-labels.ts';
import { formatDogsCsv } from './dogs-csv.ts';
import { listJsonDocuments } from './json-documents.ts';
import {
  formatAptitudesCsv,
  formatBreedingCsv,
  formatCareCsv,
  formatResultsCsv,
} from './kennel-csv.ts';
import { listMediaFiles } from './media-files.ts';
import { formatBagCsv, formatOutingsCsv, formatScoresCsv } from './outings-csv.ts';
import { spoolDocuments, type TextDocument } from './spool.ts';
import { createZipStream, type ZipEntry, type ZipStream } from './zip-stream.ts';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxRequests: 30, windowMinutes: 60 };

function listCsvDocuments(caller: Caller): TextDocument[] {
  const { fileNames } = CSV_LABELS[caller.language];
  return Object.entries({
    [fileNames.dogs]: formatDogsCsv,
    [fileNames.aptitudes]: formatAptitudesCsv,
    [fileNames.results]: formatResultsCsv,
    [fileNames.care]: formatCareCsv,
    [fileNames.breeding]: formatBreedingCsv,
    [fileNames.outings]: formatOutingsCsv,
    [fileNames.scores]: formatScoresCsv,
    [fileNames.bag]: formatBagCsv,
  }).map(([name, formatCsv]) => ({ path: `${name}.csv`, chunks: formatCsv(caller) }));
}

async function prepareEntries(
  caller: Caller,
  spoolFile: FileHandle,
  options: ExportOptions,
): Promise<ZipEntry[]> {
  const mediaFiles = await listMediaFiles(caller);
  const documents = [...listCsvDocuments(caller), ...listJsonDocuments(caller, mediaFiles)];
  const documentEntries = await spoolDocuments(spoolFile, documents);
  if (options.media === 'omit') return documentEntries;

  const mediaEntries = mediaFiles.map(({ path, byteCount, storageKey }) => ({
    path,
    byteCount,
    openContent: () => caller.mediaStore.readFile(storageKey),
  }));
  return [...documentEntries, ...mediaEntries];
}

/**
 * The documents are first written to a temporary file, from one snapshot of the database. A slow
 * download then holds no connection, and the archive's size is known from the start.
 */
export async function exportAccount(caller: Caller, options: ExportOptions): Promise<ZipStream> {
  await caller.rateLimiter.countRequest(EXPORT_RATE_LIMIT, caller.viewerId);
  const spoolFile = await openTemporaryFile();
  try {
    const entries = await caller.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((db) => prepareEntries({ ...caller, db }, spoolFile, options));
    const archive = createZipStream(entries, caller.clock.now());
    archive.content.on('close', () => void spoolFile.close());
    return archive;
  } catch (error) {
    await spoolFile.close();
    throw error;
  }
}
