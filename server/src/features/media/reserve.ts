import { findSizeError } from '@kennel/domain/media/file-limits';
import type { MediaInput } from '@kennel/domain/media/schemas';
import type { UploadTicket } from '@kennel/domain/media/views';
import { requireDog } from '../../access/dogs.ts';
import { requireOuting } from '../../access/outings.ts';
import { requireWithinLimit } from '../../count-limits.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';
import { runWithinQuota } from './quota.ts';
import { createSignedUrl } from './signed-urls.ts';

/** Records a file that is about to be sent. Repeating the same request returns a fresh ticket. */
export async function reserveMedia(
  caller: Caller,
  id: string,
  input: MediaInput,
): Promise<UploadTicket> {
  const { viewerId: ownerId, clock } = caller;
  const { kind, bytes: declaredBytes, outingId = null, dogId = null } = input;
  if (outingId) await requireOuting(caller.db, ownerId, outingId, 'edit');
  if (dogId) await requireDog(caller.db, ownerId, dogId, 'own');
  const sizeError = findSizeError(kind, declaredBytes);
  if (sizeError) {
    const { code, limit } = sizeError;
    throw new ApiError(413, code, `The ${kind} exceeds the limit of ${limit} MB.`, { limit });
  }

  const isUploaded = await runWithinQuota(caller, ownerId, async (db) => {
    const reservedAt = clock.now();
    const media = await db
      .insertInto('media')
      .values({ id, ownerId, outingId, dogId, kind, declaredBytes, reservedAt })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ reservedAt }).where('media.ownerId', '=', ownerId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(createNotFoundError);
    const isSameFile = media.kind === kind && media.declaredBytes === declaredBytes;
    if (!isSameFile || media.outingId !== outingId || media.dogId !== dogId) {
      throw new ApiError(
        409,
        'invalid_request',
        'This id is in use with another kind, bytes, outingId or dogId.',
      );
    }
    if (outingId) {
      const outingMedia = db.selectFrom('media').where('outingId', '=', outingId);
      await requireWithinLimit('too_many_media', outingMedia, 422);
    }
    return media.isReady;
  });
  return { uploadUrl: createSignedUrl(caller, 'media-upload', id), isUploaded };
}
