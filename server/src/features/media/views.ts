import type { MediaView } from '@kennel/domain/media/views';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../services.ts';
import { createSignedUrl } from './signed-urls.ts';

export type OutingMediaRow = Omit<MediaView, 'url'>;

/** A column for a query on `outings`: its photos and videos, oldest first. */
export function selectOutingMedia(): RawBuilder<OutingMediaRow[]> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'id', media.id, 'kind', media.kind, 'width', media.width, 'height', media.height,
      'durationSec', media.duration_sec) order by media.created_at), '[]')
    from media where media.outing_id = outings.id and media.is_ready)`;
}

/** A column for a query on `dogs`: the media id of its photo or certificate. */
export function selectDogMediaId(kind: 'photo' | 'certificate'): RawBuilder<string | null> {
  return sql`(
    select media.id from media
    where media.dog_id = dogs.id and media.kind = ${sql.lit(kind)} and media.is_ready)`;
}

export function toMediaUrl(caller: Caller, mediaId: string | null): string | null {
  return mediaId && createSignedUrl(caller, 'media-download', mediaId);
}

export function toMediaViews(caller: Caller, rows: OutingMediaRow[]): MediaView[] {
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    url: createSignedUrl(caller, 'media-download', row.id),
    width: row.width,
    height: row.height,
    durationSec: row.durationSec,
  }));
}
