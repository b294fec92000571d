import { subHours } from 'date-fns/subHours';
import type { Job } from '../../jobs/job.ts';
import { getThumbnailKey } from './storage.ts';

// Longer than the life of an upload URL plus the server's request timeout.
const ABANDONED_AFTER_HOURS = 2;

/** Deletes the files of those `storageKeys` that no row uses. A trigger on `media` queues it by name. */
export const deleteMediaFilesJob: Job<{ storageKeys: string[] }> = {
  name: 'delete-media-files',
  outsideService: 'media-store',
  maxAttempts: 1000,
  async run({ db, mediaStore }, { storageKeys }) {
    for (const key of storageKeys) {
      const media = await db
        .selectFrom('media')
        .select('id')
        .where('storageKey', '=', key)
        .executeTakeFirst();
      if (media) continue;
      await mediaStore.deleteFile(getThumbnailKey(key));
      await mediaStore.deleteFile(key);
    }
  },
};

const deleteAbandonedUploadsJob: Job = {
  name: 'delete-abandoned-uploads',
  schedule: '41 * * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('media')
      .where('isReady', '=', false)
      .where('reservedAt', '<', subHours(clock.now(), ABANDONED_AFTER_HOURS))
      .execute();
  },
};

export const mediaJobs: Job[] = [deleteMediaFilesJob, deleteAbandonedUploadsJob];
