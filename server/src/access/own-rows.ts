import { type Insertable, type Kysely, type Selectable, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { DB } from '../db/schema.ts';
import { createNotFoundError } from '../http/api-error.ts';

type OwnedTable =
  'savedPlaces' | 'media' | 'dogGroups' | 'results' | 'careEntries' | 'breedingEvents';

/** The client chooses `id`, so a stored row must also match the other columns. */
type RowKey = { id: string; ownerId: string; dogId?: string };

/** Kysely cannot type a query on a generic table, so the signatures below check the columns. */
function eraseColumnTypes(db: Database): Kysely<Record<OwnedTable, Record<string, unknown>>> {
  return db as never;
}

/** Inserts the row, or sets `values` on it. Throws a 404 when `key.id` belongs to another key. */
export async function upsertOwnRow<Table extends OwnedTable>(
  db: Database,
  table: Table,
  key: RowKey,
  values: Omit<Insertable<DB[Table]>, keyof RowKey>,
): Promise<Selectable<DB[Table]>> {
  const row = await eraseColumnTypes(db)
    .insertInto<OwnedTable>(table)
    .values({ ...values, ...key })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...values })
        .where((eb) =>
          eb.and(Object.entries(key).map(([name, id]) => eb(sql.ref(`${table}.${name}`), '=', id))),
        ),
    )
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
  return row as Selectable<DB[Table]>;
}

/** Throws a 404 unless a row matches all of `key`. */
export async function deleteOwnRow(db: Database, table: OwnedTable, key: RowKey): Promise<void> {
  await eraseColumnTypes(db)
    .deleteFrom(table)
    .where((eb) => eb.and(key))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
