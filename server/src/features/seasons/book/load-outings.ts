import type { OutingView } from '@kennel/domain/outings/views';
import { getSeasonRange } from '@kennel/domain/season';
import type { SeasonScope } from '@kennel/domain/seasons/schemas';
import { chunk } from 'es-toolkit';
import type { NotNull } from 'kysely';
import pLimit from 'p-limit';
import { canSeeMedia } from '../../../access/media.ts';
import type { Caller } from '../../../services.ts';
import { selectOutingDetails } from '../../outings/select.ts';
import { toOutingView } from '../../outings/views.ts';
import { selectCountedOutings } from '../counted-outings.ts';
import { loadPhoto } from '../pdf/photos.ts';

/** Bounds the memory that a book holds, however long the season. */
const BATCH_SIZE = 15;
const MAX_CONCURRENT_READS = 6;

export interface BookPhoto {
  aspectRatio: number;
  /** Loads while earlier outings are being drawn. */
  jpeg: Promise<Buffer | null>;
}

export interface BookOuting {
  outing: OutingView;
  photos: BookPhoto[];
}

async function loadBatch(caller: Caller, outingIds: string[]): Promise<BookOuting[]> {
  const { db, viewerId } = caller;
  const outings = await selectOutingDetails(db, viewerId)
    .where('outings.id', 'in', outingIds)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  const allPhotos = await db
    .selectFrom('media')
    .select(['outingId', 'storageKey', 'width', 'height'])
    .where('outingId', 'in', outingIds)
    .where('kind', '=', 'photo')
    .where(canSeeMedia(viewerId))
    .orderBy('createdAt')
    .$narrowType<{ width: NotNull; height: NotNull }>()
    .execute();

  const limitReads = pLimit(MAX_CONCURRENT_READS);
  return outings.map((outing) => {
    const photos = allPhotos.filter(({ outingId }) => outingId === outing.id);
    // A lone photo is printed larger than a thumbnail allows.
    const size = photos.length === 1 ? 'large' : 'small';
    return {
      outing: toOutingView(caller, outing),
      photos: photos.map(({ storageKey, width, height }) => ({
        aspectRatio: width / height,
        jpeg: limitReads(() => loadPhoto(caller, storageKey, size)),
      })),
    };
  });
}

/** Oldest first, each as the viewer gets it in the app. */
export async function* loadBookOutings(
  caller: Caller,
  { season, teamId }: SeasonScope,
): AsyncGenerator<BookOuting> {
  const outings = await selectCountedOutings(caller, teamId, getSeasonRange(season))
    .select('id')
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  const outingIds = outings.map(({ id }) => id);
  for (const batchIds of chunk(outingIds, BATCH_SIZE)) yield* await loadBatch(caller, batchIds);
}
