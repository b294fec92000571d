import { normalizeSearchText } from '@kennel/domain/text';
import type { ExportSummary } from '@kennel/domain/transfer/views';
import { type NotNull, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { DB, Media } from '../../../db/schema.ts';
import type { Caller } from '../../../services.ts';

const MAX_LABEL_LENGTH = 40;
const EXTENSIONS: Record<string, string> = { 'image/jpeg': 'jpg', 'video/quicktime': 'mov' };

type MediaColumn = 'id' | 'kind' | 'outingId' | 'dogId' | 'storageKey' | 'createdAt';

export interface MediaFile extends Pick<Selectable<Media>, MediaColumn> {
  /** Its location in the archive. */
  path: string;
  byteCount: number;
}

function selectOwnMedia({ db, viewerId }: Caller): SelectQueryBuilder<DB, 'media', object> {
  return db.selectFrom('media').where('media.ownerId', '=', viewerId).where('isReady', '=', true);
}

function toFileLabel(text: string): string {
  const words = normalizeSearchText(text).match(/[a-z\d]+/g) ?? ['dog'];
  return words.join('-').slice(0, MAX_LABEL_LENGTH);
}

export async function listMediaFiles(caller: Caller): Promise<MediaFile[]> {
  const rows = await selectOwnMedia(caller)
    .leftJoin('outings', 'outings.id', 'media.outingId')
    .leftJoin('dogs', 'dogs.id', 'media.dogId')
    .select(['media.id', 'media.kind', 'media.createdAt', 'outingId', 'dogId', 'storageKey'])
    .select(['contentType', 'storedBytes as byteCount'])
    .select(sql<string>`coalesce(dogs.name, outings.date::text)`.as('label'))
    .orderBy('media.createdAt')
    .$narrowType<{ contentType: NotNull; byteCount: NotNull }>()
    .execute();
  return rows.map(({ label, contentType, ...file }) => {
    const directory = file.dogId ? 'media/dogs' : 'media/outings';
    const extension = EXTENSIONS[contentType] ?? contentType.split('/')[1];
    return { ...file, path: `${directory}/${toFileLabel(label)}-${file.id}.${extension}` };
  });
}

export function getExportSummary(caller: Caller): Promise<ExportSummary> {
  return selectOwnMedia(caller)
    .select([
      sql<number>`count(*)::integer`.as('mediaCount'),
      sql<number>`coalesce(sum(stored_bytes), 0)::double precision`.as('mediaBytes'),
    ])
    .executeTakeFirstOrThrow();
}
