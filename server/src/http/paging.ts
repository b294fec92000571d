import { type Page, PAGE_SIZE } from '@kennel/domain/paging';
import { type } from 'arktype';
import { createValidationError } from './api-error.ts';

/** One more than a page: the extra row shows that a following page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Decodes the sort key that `createPage` encoded. Returns null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: { assert(input: unknown): SortKey },
): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.assert(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: { code: 'invalid' } });
  }
}

/** Builds a page from `rows` selected with `PAGE_QUERY_LIMIT`. */
export function createPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  getSortKey: (row: Row) => unknown,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    next: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') : null,
  };
}

/** A `Date` in a sort key. Its column must be `timestamptz(3)`, the precision of a `Date`. */
export const cursorInstantSchema = type(/^2\d{3}-[\d-]{5}T[\d:.]{12}Z$/)
  .pipe((text) => new Date(text))
  .narrow((date) => !Number.isNaN(date.getTime()));
