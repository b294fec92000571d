import { sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';

/** Returns each row as text, for every table in PostgreSQL's catalog, the job queue included. */
export async function dumpTables(db: Database) {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(db);

  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const query = sql<{
      text: string;
    }>`select whole_row::text as text from ${sql.table(name)} whole_row`;
    dump[name] = (await query.execute(db)).rows.map((row) => row.text);
  }
  return dump;
}

export async function findTablesContaining(db: Database, values: string[]) {
  return Object.entries(await dumpTables(db))
    .filter(([, rows]) => rows.some((row) => values.some((value) => row.includes(value))))
    .map(([name]) => name)
    .sort();
}
