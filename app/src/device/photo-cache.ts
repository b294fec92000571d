import type { PhotoSize } from '@kennel/domain/media/photo-sizes';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { MAX_CACHED_PHOTOS, type PhotoKey } from './cached-photo.ts';

function getCacheDirectory(...subdirectories: string[]): Directory {
  return new Directory(Paths.cache, 'photos', ...subdirectories);
}

/** Resolves to a local URI, or to null when the photo is not cached. */
export async function getCachedPhotoUri({ mediaId, size }: PhotoKey): Promise<string | null> {
  const file = new File(getCacheDirectory(size), `${mediaId}.jpg`);
  return file.exists ? file.uri : null;
}

/** Adds a photo to the cache and resolves to its local URI. */
export async function downloadPhoto({ mediaId, size }: PhotoKey, url: string): Promise<string> {
  const directory = getCacheDirectory(size);
  directory.create({ intermediates: true, idempotent: true });
  // Android writes straight to the destination, so a lost connection would leave half a photo.
  const partialFile = await File.downloadFileAsync(url, new File(directory, `${mediaId}.partial`), {
    idempotent: true,
  });
  const file = new File(directory, `${mediaId}.jpg`);
  await partialFile.move(file, { overwrite: true });
  return file.uri;
}

/** Evicts the oldest photos of `size` beyond the limit. Call it before any is displayed. */
export async function trimPhotoCache(size: PhotoSize): Promise<void> {
  const directory = getCacheDirectory(size);
  const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
  if (files.length <= MAX_CACHED_PHOTOS[size]) return;
  const newestFirst = files
    .map((file) => ({ file, time: file.lastModified ?? 0 }))
    .sort((first, second) => second.time - first.time);
  for (const { file } of newestFirst.slice(MAX_CACHED_PHOTOS[size])) file.delete();
}

export async function clearPhotoCache(): Promise<void> {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
  // expo-image keeps resized copies of what it has displayed.
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
