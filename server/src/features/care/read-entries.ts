import {
  type CareEntryView,
  type CareReminderView,
  type CareSuggestionView,
  hasReminder,
} from '@kennel/domain/care/views';
import { daySchema, uuidSchema } from '@kennel/domain/fields';
import { type Page, PAGE_SIZE, type PageQuery } from '@kennel/domain/paging';
import { type } from 'arktype';
import { type SelectQueryBuilder, sql } from 'kysely';
import { requireDog } from '../../access/dogs.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import {
  createPage,
  cursorInstantSchema,
  decodeCursor,
  PAGE_QUERY_LIMIT,
} from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { FROM_OPEN_TARGETS } from '../notifications/open-targets.ts';
import { type CareEntryRow, type TargetIds, toCareEntryView } from './views.ts';

const logSortKeySchema = type([daySchema, cursorInstantSchema, uuidSchema]);
const reminderSortKeySchema = type([daySchema, uuidSchema]);

function selectEntries({
  db,
  viewerId,
}: Caller): SelectQueryBuilder<DB, 'careEntries', CareEntryRow> {
  const targetIds = sql<TargetIds>`array(
    select dog_id from care_targets where entry_id = care_entries.id order by dog_id)`;
  const openTargetIds = sql<TargetIds>`array(select dog_id ${FROM_OPEN_TARGETS} order by dog_id)`;
  return db
    .selectFrom('careEntries')
    .selectAll()
    .select([targetIds.as('targetIds'), openTargetIds.as('openTargetIds')])
    .where('ownerId', '=', viewerId);
}

export async function findEntry(
  caller: Caller,
  entryId: string,
): Promise<CareEntryView | undefined> {
  const row = await selectEntries(caller).where('id', '=', entryId).executeTakeFirst();
  return row && toCareEntryView(row);
}

export async function getEntry(caller: Caller, entryId: string): Promise<CareEntryView> {
  const entry = await findEntry(caller, entryId);
  if (!entry) throw createNotFoundError();
  return entry;
}

/** The log of a dog, or of the kennel when `dogId` is null. */
export async function listEntries(
  caller: Caller,
  dogId: string | null,
  { cursor }: PageQuery,
): Promise<Page<CareEntryView>> {
  const { db, viewerId } = caller;
  if (dogId) await requireDog(db, viewerId, dogId, 'own');
  const sortKey = decodeCursor(cursor, logSortKeySchema);
  const entryIds = db
    .selectFrom('careTargets')
    .select('entryId')
    .where('ownerId', '=', viewerId)
    .where('dogId', dogId ? '=' : 'is', dogId);
  let query = selectEntries(caller).where('id', 'in', entryIds);
  if (sortKey)
    query = query.where(sql<boolean>`(done_on, created_at, id) < (${sql.join(sortKey)})`);
  const rows = await query
    .orderBy('doneOn', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows, toCareEntryView, (row) => [row.doneOn, row.createdAt, row.id]);
}

export async function listReminders(
  caller: Caller,
  { cursor }: PageQuery,
): Promise<Page<CareReminderView>> {
  const sortKey = decodeCursor(cursor, reminderSortKeySchema);
  let query = selectEntries(caller)
    .where('dueOn', 'is not', null)
    .where(sql<boolean>`exists (select ${FROM_OPEN_TARGETS})`);
  if (sortKey) query = query.where(sql<boolean>`(due_on, id) > (${sql.join(sortKey)})`);
  const rows = await query.orderBy('dueOn').orderBy('id').limit(PAGE_QUERY_LIMIT).execute();
  const { items, next } = createPage(rows, toCareEntryView, (row) => [row.dueOn, row.id]);
  return { items: items.filter(hasReminder), next };
}

/** One page, most recently used first. */
export async function listSuggestions({ db, viewerId }: Caller): Promise<Page<CareSuggestionView>> {
  const lastUses = db
    .selectFrom('careEntries')
    .distinctOn(['type', 'product'])
    .select(['type', 'product', 'doneOn', 'nextOn', 'createdAt'])
    .where('ownerId', '=', viewerId)
    .orderBy('type')
    .orderBy('product')
    .orderBy('doneOn', 'desc')
    .orderBy('createdAt', 'desc');
  const items = await db
    .selectFrom(lastUses.as('lastUses'))
    .select(['type', 'product', 'doneOn', 'nextOn'])
    .orderBy('doneOn', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return { items, next: null };
}
