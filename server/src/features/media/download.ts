import type { PhotoSize } from '@kennel/domain/media/photo-sizes';
import type { NotNull } from 'kysely';
import { canSeeMedia } from '../../access/media.ts';
import type { Database } from '../../db/database.ts';
import { prepareQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { createSignedUrl } from './signed-urls.ts';
import { getThumbnailKey } from './storage.ts';

export interface StoredFile {
  key: string;
  contentType: string;
  byteCount: number;
}

const loadVisibleMedia = prepareQuery(['viewerId', 'id'], (db, { viewerId, id }) =>
  db
    .selectFrom('media')
    .select(['storageKey', 'contentType', 'storedBytes', 'thumbnailBytes'])
    .where('id', '=', id)
    .where(canSeeMedia(viewerId))
    .$narrowType<{ contentType: NotNull; storedBytes: NotNull }>(),
);

export async function requireStoredFile(
  db: Database,
  viewerId: string,
  id: string,
  size: PhotoSize = 'display',
): Promise<StoredFile> {
  const [media] = await loadVisibleMedia(db, { viewerId, id });
  if (!media) throw createNotFoundError();
  const { storageKey, contentType, storedBytes, thumbnailBytes } = media;
  if (size === 'display') return { key: storageKey, contentType, byteCount: storedBytes };
  if (thumbnailBytes === null) throw createNotFoundError();
  return { key: getThumbnailKey(storageKey), contentType, byteCount: thumbnailBytes };
}

export async function renewDownloadUrl(caller: Caller, id: string): Promise<string> {
  await requireStoredFile(caller.db, caller.viewerId, id);
  return createSignedUrl(caller, 'media-download', id);
}
