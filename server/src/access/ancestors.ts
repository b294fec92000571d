import type { Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Ancestors } from '../db/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';

export type AncestorRow = Selectable<Ancestors>;

/** Ancestors are their owner's alone. The id of one of the owner's dogs is accepted too. */
export function requireAncestor(
  db: Database,
  viewerId: string,
  ancestorId: string,
): Promise<AncestorRow> {
  return db
    .selectFrom('ancestors')
    .selectAll()
    .where('id', '=', ancestorId)
    .where('ownerId', '=', viewerId)
    .where('name', 'is not', null)
    .executeTakeFirstOrThrow(createNotFoundError);
}
