import { createNotFoundError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';

/** A trigger on `media` queues the deletion of the files. */
export async function deleteMedia({ db, viewerId }: Caller, id: string): Promise<void> {
  await db
    .deleteFrom('media')
    .where('id', '=', id)
    .where('ownerId', '=', viewerId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
