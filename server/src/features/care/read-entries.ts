import { addMonths } from '@kennel/domain/calendar';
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
  createSinglePage,
  cursorInstantSchema,
  loadPage,
  type SortOrder,
  toOrderBy,
} from '../../http/paging.ts';
import type { Caller } from '../../services.ts';
import { FROM_OPEN_TARGETS } from '../notifications/open-targets.ts';
import { type CareEntryRow, type TargetIds, toCareEntryView } from './views.ts';

// Longer than the three years that a rabies vaccine lasts.
const LATEST_CARE_MONTHS = 48;
const MAX_LATEST_ENTRIES = 300;

const NEWEST_FIRST: SortOrder<CareEntryRow> = {
  columns: [sql`done_on`, sql`created_at`, sql`id`],
  direction: 'desc',
  keySchema: type([daySchema, cursorInstantSchema, uuidSchema]),
  getKey: ({ doneOn, createdAt, id }) => [doneOn, createdAt, id],
};

const DUE_DATE_ORDER: SortOrder<CareEntryRow> = {
  columns: [sql`due_on`, sql`id`],
  direction: 'asc',
  keySchema: type([daySchema, uuidSchema]),
  getKey: ({ dueOn, id }) => [dueOn, id],
};

function selectEntries({
  db,
  viewerId,
}: Caller): SelectQueryBuilder<DB, 'careEntries', CareEntryRow> {
  // pg parses JSON much faster than an array.
  const targetIds = sql<TargetIds>`to_json(array(
    select dog_id from care_targets where entry_id = care_entries.id order by dog_id))`;
  const openTargetIds = sql<TargetIds>`to_json(array(
    select dog_id ${FROM_OPEN_TARGETS} order by dog_id))`;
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
  const entryIds = db
    .selectFrom('careTargets')
    .select('entryId')
    .where('ownerId', '=', viewerId)
    .where('dogId', dogId ? '=' : 'is', dogId);
  const query = selectEntries(caller).where('id', 'in', entryIds);
  return loadPage(query, NEWEST_FIRST, cursor, toCareEntryView);
}

/** One page, newest first: each dog's latest entry of each type and product. */
export async function listLatestEntries(caller: Caller): Promise<Page<CareEntryView>> {
  const entryIds = caller.db
    .selectFrom('careTargets')
    .innerJoin('careEntries', 'careEntries.id', 'entryId')
    .distinctOn(['dogId', 'type', 'product'])
    .select('entryId')
    .where('careEntries.ownerId', '=', caller.viewerId)
    .where('dogId', 'is not', null)
    .where('doneOn', '>=', addMonths(caller.today, -LATEST_CARE_MONTHS))
    .orderBy(sql`dog_id, type, product, done_on desc, created_at desc`);
  // As an array, the subquery runs once, whatever the planner expects of the owner's entries.
  const rows = await selectEntries(caller)
    .where(sql<boolean>`id = any(array${entryIds})`)
    .orderBy(toOrderBy(NEWEST_FIRST))
    .limit(MAX_LATEST_ENTRIES)
    .execute();
  return createSinglePage(rows.map(toCareEntryView));
}

export async function listReminders(
  caller: Caller,
  { cursor }: PageQuery,
): Promise<Page<CareReminderView>> {
  const query = selectEntries(caller)
    .where('dueOn', 'is not', null)
    .where(sql<boolean>`exists (select ${FROM_OPEN_TARGETS})`);
  const { items, next } = await loadPage(query, DUE_DATE_ORDER, cursor, toCareEntryView);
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
  return createSinglePage(items);
}
