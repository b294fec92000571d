import { CompiledQuery, type DatabaseConnection, PostgresDialect, PostgresDriver } from 'kysely';
import pg from 'pg';
import { createDatabase, PLANNER_OPTIONS } from '../../../src/db/database.ts';
import { toKyselyPool } from '../../../src/db/kysely-pool.ts';

export interface RowChange {
  /** An update is one deletion and one insertion. */
  operation: 'inserted' | 'deleted';
  table: string;
  /** The text of the whole row. */
  row: string;
}

/** Nests the server's transactions inside the test's. */
class SavepointDriver extends PostgresDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('savepoint server'));
  }

  override async commitTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('set constraints all immediate'));
  }

  override async rollbackTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('rollback to savepoint server'));
  }
}

async function createChangeView(pool: pg.Pool) {
  // The rate limiter writes through a connection of its own.
  const { rows: tables } = await pool.query(`
    select format('select %L as "table", record::text as "row" from %I record', tablename, tablename) as query
    from pg_tables
    where schemaname = 'public' and tablename not in ('rate_limits', 'communes', 'commune_keys')`);
  await pool.query(`
    create temporary view current_rows as ${tables.map(({ query }) => query).join(' union all ')};
    create temporary table initial_rows as table current_rows;
    create temporary view row_changes as
      select case when initial_rows.row is null then 'inserted' else 'deleted' end as operation, "table", "row"
      from initial_rows full join current_rows using ("table", "row")
      where initial_rows.row is null or current_rows.row is null`);
}

/**
 * A database on one connection, on which every request can start from the present rows: otherwise
 * a role that left a team or deleted its account would be another role for the next request.
 */
export async function openRollbackDatabase(databaseUrl: string) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    idleTimeoutMillis: 0,
    options: PLANNER_OPTIONS,
  });
  const dialectConfig = { pool: toKyselyPool(pool) };
  const dialect = new PostgresDialect(dialectConfig);
  dialect.createDriver = () => new SavepointDriver(dialectConfig);
  await createChangeView(pool);

  /** Compares every table with its initial rows. */
  async function listChanges(): Promise<RowChange[]> {
    // A transaction gets its id at its first write.
    const { rows } = await pool.query('select pg_current_xact_id_if_assigned() as id');
    if (rows[0].id === null) return [];
    return (await pool.query({ name: 'row-changes', text: 'table row_changes' })).rows;
  }

  return {
    db: createDatabase(dialect),
    close: () => pool.end(),
    listChanges,

    async runAndRollBack<Result>(work: () => Promise<Result>) {
      await pool.query('begin');
      try {
        return await work();
      } finally {
        await pool.query('rollback');
      }
    },
  };
}
