import { type AliasedRawBuilder, type Selectable, sql } from 'kysely';
import type { DB } from '../../db/schema.ts';

/**
 * The row of `table` whose id is in `idColumn`, for a lateral join. `offset 0` keeps it a lookup by
 * primary key: for a few hundred ids, the planner would otherwise read the whole table.
 */
export function selectRowById<Table extends 'dogs' | 'outings'>(
  table: Table,
  idColumn: string,
): AliasedRawBuilder<Selectable<DB[Table]>, Table> {
  return sql<Selectable<DB[Table]>>`(
    select * from ${sql.table(table)} where id = ${sql.ref(idColumn)} offset 0)`.as(table);
}
