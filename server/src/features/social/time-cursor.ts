import { uuidSchema } from '@kennel/domain/fields';
import { type } from 'arktype';
import { type RawBuilder, sql } from 'kysely';
import { cursorInstantSchema, decodeCursor } from '../../http/paging.ts';

const sortKeySchema = type([cursorInstantSchema, uuidSchema]);

/** Selects the rest of a list sorted by `timeColumn`, then `idColumn`, both descending. */
export function isBeforeCursor(
  cursor: string | undefined,
  timeColumn: string,
  idColumn: string,
): RawBuilder<boolean> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  if (!sortKey) return sql`true`;
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${sql.join(sortKey)})`;
}
