import { type FileHandle, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { MEGABYTE } from '@kennel/domain/limits';
import type { Selectable } from 'kysely';
import type { Media } from '../../db/schema.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { Services } from '../../services.ts';
import { checkCertificate } from './cleaning/certificate.ts';
import { cleanPhoto } from './cleaning/photo.ts';
import { cleanVideo } from './cleaning/video.ts';
import { createAlreadyUploadedError, storeCleanedFile } from './store-cleaned-file.ts';
import { withTemporaryFile } from './temporary-file.ts';

// Sending the same file again cannot succeed after one of these.
const REFUSAL_STATUSES = [413, 415, 422];
const PAUSE_PER_MEGABYTE_MS = 100;

async function* readExactly(body: Readable, expectedBytes: number): AsyncGenerator<Buffer> {
  let receivedBytes = 0;
  try {
    // Destroying the request would close the socket before the error is sent.
    const chunks: AsyncIterable<Buffer> = body.iterator({ destroyOnReturn: false });
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      if (receivedBytes > expectedBytes) break;
      yield chunk;
    }
  } catch {
    // The connection was lost, which the count below reports.
  }
  if (receivedBytes !== expectedBytes) {
    const status = receivedBytes > expectedBytes ? 413 : 400;
    throw new ApiError(
      status,
      'file_size_mismatch',
      `The body must have the declared size of ${expectedBytes} bytes.`,
    );
  }
}

/** Caps an upload at 10 MB/s, so that a client on a fast link cannot monopolise the event loop. */
async function* limitRate(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let bytesSincePause = 0;
  for await (const chunk of chunks) {
    yield chunk;
    bytesSincePause += chunk.length;
    if (bytesSincePause < MEGABYTE) continue;
    bytesSincePause = 0;
    await setTimeout(PAUSE_PER_MEGABYTE_MS);
  }
}

async function cleanAndStore(
  services: Services,
  media: Selectable<Media>,
  original: FileHandle,
): Promise<void> {
  const readOriginal = (): Promise<Buffer> => buffer(original.createReadStream({ start: 0 }));
  switch (media.kind) {
    case 'photo':
      return storeCleanedFile(services, media, await cleanPhoto(readOriginal));
    case 'certificate':
      return storeCleanedFile(services, media, checkCertificate(await readOriginal()));
    case 'video':
      return withTemporaryFile(async (outputFile) =>
        storeCleanedFile(services, media, await cleanVideo(original, outputFile)),
      );
  }
}

/** Streams `body` to a temporary file and stores a cleaned copy. The original is never kept. */
export async function receiveUpload(
  services: Services,
  ownerId: string,
  id: string,
  body: Readable,
): Promise<void> {
  const { db } = services;
  const media = await db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (media.isReady) throw createAlreadyUploadedError();

  try {
    await withTemporaryFile(async (original) => {
      await writeFile(original, limitRate(readExactly(body, media.declaredBytes)));
      await cleanAndStore(services, media, original);
    });
  } catch (error) {
    if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
      await db.deleteFrom('media').where('id', '=', id).where('isReady', '=', false).execute();
    }
    throw error;
  }
}
