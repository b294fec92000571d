import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { Selectable } from 'kysely';
import { type Database, runInTransaction } from '../../db/database.ts';
import { lockAccount } from '../../db/locks.ts';
import type { Media } from '../../db/schema.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import type { CleanedFile } from './cleaning/cleaned-file.ts';
import { deleteMediaFilesJob } from './jobs.ts';
import { runWithinQuota } from './quota.ts';
import { callMediaStore, getThumbnailKey } from './storage.ts';

type MediaRow = Selectable<Media>;

export function createAlreadyUploadedError(): ApiError {
  return new ApiError(409, 'already_uploaded', 'This upload URL has already been used.');
}

async function requirePendingMedia(db: Database, storageKey: string): Promise<MediaRow> {
  const media = await db
    .selectFrom('media')
    .selectAll()
    .where('storageKey', '=', storageKey)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  if (media.isReady) throw createAlreadyUploadedError();
  return media;
}

function saveProperties(services: Services, media: MediaRow, file: CleanedFile): Promise<void> {
  const { content, thumbnail, contentType, width, height, durationSec } = file;
  const storedBytes = content.byteCount;
  const thumbnailBytes = thumbnail?.byteCount ?? null;
  return runWithinQuota(services, media.ownerId, async (db) => {
    const earlier = await requirePendingMedia(db, media.storageKey);
    // Concurrent attempts write to the same key, so the row must describe either one's file.
    const hasSameSizes =
      earlier.storedBytes === storedBytes && earlier.thumbnailBytes === thumbnailBytes;
    if (earlier.storedBytes !== null && !hasSameSizes) throw createAlreadyUploadedError();
    await db
      .updateTable('media')
      .set({ contentType, storedBytes, thumbnailBytes, width, height, durationSec })
      .where('id', '=', media.id)
      .execute();
  });
}

function markReady(
  services: Services,
  { id, ownerId, dogId, kind, storageKey }: MediaRow,
): Promise<void> {
  return runInTransaction(services, async ({ db }) => {
    await lockAccount(db, ownerId);
    await requirePendingMedia(db, storageKey);
    if (dogId) {
      // A dog's previous photo or certificate goes only once its replacement is stored.
      await db
        .deleteFrom('media')
        .where((eb) => eb.and({ dogId, kind, isReady: true }))
        .execute();
    }
    await db.updateTable('media').set({ isReady: true }).where('id', '=', id).execute();
  });
}

/** No database connection is held while the store is written to, since the store may hang. */
export async function storeCleanedFile(
  services: Services,
  media: MediaRow,
  file: CleanedFile,
): Promise<void> {
  const { db, clock } = services;
  const { storageKey } = media;
  const { content, thumbnail } = file;
  await saveProperties(services, media, file);

  // The row may be deleted while the files are being written. This job then removes them, even
  // if this process is killed. It does nothing while the row exists.
  const payload = { storageKeys: [storageKey] };
  const jobKey = randomUUID();
  await enqueueJob(db, deleteMediaFilesJob, payload, { jobKey, runAt: addHours(clock.now(), 1) });
  try {
    await callMediaStore(services, async (store) => {
      await store.saveFile(storageKey, content.createStream(), content.byteCount);
      if (!thumbnail) return;
      await store.saveFile(
        getThumbnailKey(storageKey),
        thumbnail.createStream(),
        thumbnail.byteCount,
      );
    });
    await markReady(services, media);
  } finally {
    await enqueueJob(db, deleteMediaFilesJob, payload, { jobKey, runAt: clock.now() });
  }
}
