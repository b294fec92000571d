import type { PhotoSize } from '@kennel/domain/media/photo-sizes';

/** Identifies a photo in the device's cache, whichever signed URL it came from. */
export interface PhotoKey {
  mediaId: string;
  size: PhotoSize;
}

/** About 100 MB of each size. */
export const MAX_CACHED_PHOTOS: Record<PhotoSize, number> = { display: 200, thumbnail: 2500 };
