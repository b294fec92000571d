import { PHOTO_SIZES, type PhotoSize } from '@kennel/domain/media/photo-sizes';
import { MAX_CACHED_PHOTOS, type PhotoKey } from './cached-photo.ts';

function getCacheName(size: PhotoSize): string {
  return `photos-${size}`;
}

/** Resolves to a local URI, or to null when the photo is not cached. */
export async function getCachedPhotoUri({ mediaId, size }: PhotoKey): Promise<string | null> {
  const response = await caches.match(`/${mediaId}`, { cacheName: getCacheName(size) });
  return response ? URL.createObjectURL(await response.blob()) : null;
}

/** Adds a photo to the cache and resolves to its local URI. */
export async function downloadPhoto({ mediaId, size }: PhotoKey, url: string): Promise<string> {
  // Opened first, so that a download that ends after sign-out goes to the deleted cache.
  const cache = await caches.open(getCacheName(size));
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Photo download failed with HTTP status ${response.status}`);
  const blob = await response.blob();
  // With the browser's storage full, the photo is still shown.
  await cache.put(`/${mediaId}`, new Response(blob)).catch(() => undefined);
  return URL.createObjectURL(blob);
}

/** Evicts the oldest photos of `size` beyond the limit. Call it before any is displayed. */
export async function trimPhotoCache(size: PhotoSize): Promise<void> {
  const cache = await caches.open(getCacheName(size));
  const oldestFirst = await cache.keys();
  await Promise.all(
    oldestFirst.slice(0, -MAX_CACHED_PHOTOS[size]).map((request) => cache.delete(request)),
  );
}

export async function clearPhotoCache(): Promise<void> {
  await Promise.all(PHOTO_SIZES.map((size) => caches.delete(getCacheName(size))));
}
