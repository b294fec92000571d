import type { Sex } from '@kennel/domain/dogs/schemas';
import { hasLoop, type Lineage, type ParentLinks } from '@kennel/domain/pedigree/lineage';
import { sql } from 'kysely';
import { type AncestorRow, requireAncestor } from '../../access/ancestors.ts';
import { requireWithinLimit } from '../../count-limits.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Caller } from '../../services.ts';

interface NewAncestor {
  id: string;
  /** Null for a placeholder. */
  name: string | null;
  sex: Sex;
  studbookNo?: string | null;
}

/** Loads the dogs or ancestors `ids` and all their ancestors. It checks no access. */
export async function loadLineage(db: Database, ids: string[]): Promise<Lineage<AncestorRow>> {
  const { rows } = await sql<AncestorRow>`
    with recursive lineage as (
      select * from ancestors where id = any(${ids})
      union
      select parent.* from lineage child
      join ancestors parent on parent.id = any(array[child.sire_id, child.dam_id])
    )
    select * from lineage`.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}

export async function requireParent(
  { db, viewerId }: Caller,
  parentId: string,
  expectedSex: Sex,
): Promise<void> {
  const { sex } = await requireAncestor(db, viewerId, parentId);
  if (sex !== expectedSex) {
    throw new ApiError(400, 'wrong_sex', `The parent has sex "${sex}", expected "${expectedSex}".`);
  }
}

/** Inserts plain ancestors. Call it in `runWithAccountLock`. */
export async function insertAncestors(
  { db, viewerId }: Caller,
  ancestors: NewAncestor[],
): Promise<void> {
  if (ancestors.length === 0) return;
  await db
    .insertInto('ancestors')
    .values(ancestors.map((ancestor) => ({ ...ancestor, ownerId: viewerId })))
    .execute();
  await requireWithinLimit(
    'too_many_ancestors',
    db.selectFrom('ancestors').where('ownerId', '=', viewerId).where('dogId', 'is', null),
  );
}

/**
 * Sets both parents of each dog or ancestor. Call it in `runWithAccountLock`: two edits could
 * otherwise each add half of a loop.
 */
export async function linkParents(caller: Caller, links: ParentLinks[]): Promise<void> {
  if (links.length === 0) return;
  const ids = links.map(({ id }) => id);
  const sireIds = links.map(({ sireId }) => sireId);
  const damIds = links.map(({ damId }) => damId);
  await sql`
    update ancestors set sire_id = link.sire_id, dam_id = link.dam_id
    from unnest(${ids}::uuid[], ${sireIds}::uuid[], ${damIds}::uuid[]) link (id, sire_id, dam_id)
    where ancestors.id = link.id and owner_id = ${caller.viewerId}`.execute(caller.db);
  if (hasLoop(await loadLineage(caller.db, ids))) {
    throw new ApiError(409, 'pedigree_loop', 'A dog cannot be its own ancestor.');
  }
}

/** Deletes the placeholders that no longer link a known ancestor to a descendant. */
export async function prunePlaceholders({ db, viewerId }: Caller): Promise<void> {
  const deletion = sql`
    delete from ancestors where owner_id = ${viewerId} and name is null and (
      (sire_id is null and dam_id is null) or not exists (
        select from ancestors child where child.sire_id = ancestors.id or child.dam_id = ancestors.id))`;
  // Placeholders form chains of two at most, and deleting one can leave the other unused.
  const { numAffectedRows } = await deletion.execute(db);
  if (numAffectedRows) await deletion.execute(db);
}
