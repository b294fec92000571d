import { deleteOwnRow } from '../../access/own-rows.ts';
import type { Caller } from '../../services.ts';

/** A trigger on `media` queues the deletion of the files. */
export function deleteMedia({ db, viewerId }: Caller, id: string): Promise<void> {
  return deleteOwnRow(db, 'media', { id, ownerId: viewerId });
}
