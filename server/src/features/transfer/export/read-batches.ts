import { type Expression, sql } from 'kysely';
import type { Database } from '../../../db/database.ts';

const BATCH_SIZE = 500;

/** Reads `query` through a cursor, so memory does not grow with the rows. `db` must be a transaction. */
export async function* readBatches<Row>(
  db: Database,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare export_rows no scroll cursor for ${query}`.execute(db);
  let rowCount;
  do {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from export_rows`.execute(db);
    rowCount = rows.length;
    if (rowCount > 0) yield rows;
  } while (rowCount === BATCH_SIZE);
  await sql`close export_rows`.execute(db);
}
