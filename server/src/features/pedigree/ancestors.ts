import type { Page, PageQuery } from '@kennel/domain/paging';
import type { AncestorInput, EditScope } from '@kennel/domain/pedigree/schemas';
import type { AncestorView } from '@kennel/domain/pedigree/views';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { runWithAccountLock } from '../../db/locks.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { ID_ORDER, loadPage } from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { requireWithinScope } from './edit-scope.ts';
import { insertAncestors, prunePlaceholders } from './graph.ts';

function selectPlainAncestors(caller: Caller): SelectQueryBuilder<DB, 'ancestors', AncestorView> {
  const childName = sql<string | null>`(
    select min(child.name) from ancestors child
    where child.sire_id = ancestors.id or child.dam_id = ancestors.id)`;
  return caller.db
    .selectFrom('ancestors')
    .select(['id', 'name', 'sex', 'studbookNo', childName.as('childName')])
    .where('ownerId', '=', caller.viewerId)
    .where('dogId', 'is', null)
    .where('name', 'is not', null)
    .$narrowType<{ name: NotNull }>();
}

export function listAncestors(caller: Caller, { cursor }: PageQuery): Promise<Page<AncestorView>> {
  return loadPage(selectPlainAncestors(caller), ID_ORDER, cursor, (ancestor) => ancestor);
}

export function getAncestor(caller: Caller, ancestorId: string): Promise<AncestorView> {
  return selectPlainAncestors(caller)
    .where('id', '=', ancestorId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Creates or changes a plain ancestor, or names a placeholder. */
export function saveAncestor(
  caller: Caller,
  id: string,
  input: AncestorInput,
  scope: EditScope,
): Promise<void> {
  return runWithAccountLock(caller, async (transaction) => {
    const { db, viewerId } = transaction;
    const stored = await db
      .selectFrom('ancestors')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!stored) return insertAncestors(transaction, [{ id, ...input }]);
    if (stored.ownerId !== viewerId || stored.dogId) throw createNotFoundError();

    const { name, studbookNo } = { ...stored, ...input };
    if (name !== stored.name || studbookNo !== stored.studbookNo) {
      await requireWithinScope(db, [id], scope);
    }
    await db.updateTable('ancestors').set(input).where('id', '=', id).execute();
  });
}

/** Empties the slots that the ancestor fills. Its own ancestors stay known. */
export function deleteAncestor(caller: Caller, id: string, scope: EditScope): Promise<void> {
  return runWithAccountLock(caller, async (transaction) => {
    await getAncestor(transaction, id);
    await requireWithinScope(transaction.db, [id], scope);
    await transaction.db.deleteFrom('ancestors').where('id', '=', id).execute();
    await prunePlaceholders(transaction);
  });
}
