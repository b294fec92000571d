import { uuidSchema } from '@kennel/domain/fields';
import { type Page, PAGE_SIZE } from '@kennel/domain/paging';
import { type } from 'arktype';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { createValidationError } from './api-error.ts';

/** One more than a page: the extra row shows that a following page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The total order of a list. A cursor encodes the sort key of the last row of a page. */
export interface SortOrder<Row> {
  columns: RawBuilder<unknown>[];
  direction: 'asc' | 'desc';
  keySchema: { assert(input: unknown): unknown[] };
  /** Returns the row's value for each of `columns`. */
  getKey: (row: Row) => unknown[];
}

/** A `Date` in a sort key. Its column must be `timestamptz(3)`, the precision of a `Date`. */
export const cursorInstantSchema = type(/^2\d{3}-[\d-]{5}T[\d:.]{12}Z$/)
  .pipe((text) => new Date(text))
  .narrow((date) => !Number.isNaN(date.getTime()));

export const ID_ORDER: SortOrder<{ id: string }> = {
  columns: [sql`id`],
  direction: 'asc',
  keySchema: type([uuidSchema]),
  getKey: ({ id }) => [id],
};

export function createNewestFirstOrder<Row>(
  instantColumn: string,
  idColumn: string,
  getKey: (row: Row) => [Date, string],
): SortOrder<Row> {
  const columns = [sql.ref(instantColumn), sql.ref(idColumn)];
  return { columns, direction: 'desc', keySchema: type([cursorInstantSchema, uuidSchema]), getKey };
}

export function decodeCursor({ keySchema }: SortOrder<never>, cursor: string): unknown[] {
  try {
    return keySchema.assert(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: { code: 'invalid' } });
  }
}

export function isAfterKey(order: SortOrder<never>, key: unknown[]): RawBuilder<boolean> {
  const operator = order.direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.join(order.columns)}) ${operator} (${sql.join(key)})`;
}

/** True for every row when there is no `cursor`. */
export function isAfterCursor(order: SortOrder<never>, cursor?: string): RawBuilder<boolean> {
  return cursor ? isAfterKey(order, decodeCursor(order, cursor)) : sql`true`;
}

export function toOrderBy({ columns, direction }: SortOrder<never>): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql`${column} ${sql.raw(direction)}`));
}

/** Builds a page from `rows` selected in `order` with `PAGE_QUERY_LIMIT`. */
export function createPage<Row, Item>(
  rows: Row[],
  order: SortOrder<NoInfer<Row>>,
  toItem: (row: NoInfer<Row>) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    next: lastRow ? Buffer.from(JSON.stringify(order.getKey(lastRow))).toString('base64url') : null,
  };
}

/** Loads the page of `query` that follows `cursor`. */
export async function loadPage<Schema, Table extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: SortOrder<NoInfer<Row>>,
  cursor: string | undefined,
  toItem: (row: NoInfer<Row>) => Item,
): Promise<Page<Item>> {
  const rows = await query
    .where(isAfterCursor(order, cursor))
    .orderBy(toOrderBy(order))
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage<Row, Item>(rows, order, toItem);
}

/** For a list that is always returned whole. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, next: null };
}
