import { CamelCasePlugin, type Dialect, Kysely, type KyselyPlugin, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDeadlock } from './errors.ts';
import { toKyselyPool } from './kysely-pool.ts';
import type { DB } from './schema.ts';

/** The pool or a transaction. */
export type Database = Kysely<DB>;

export interface DatabaseConnection {
  db: Database;
  pool: pg.Pool;
}

export interface ConnectionOptions {
  poolSize?: number;
  /** 0 means no limit. */
  queryTimeoutMs?: number;
}

// Lets PostgreSQL cancel a slow query itself, which keeps the connection usable.
const RESPONSE_MARGIN_MS = 2_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

export const PLANNER_OPTIONS = [
  // Compiling the access predicates, or starting workers, takes longer than the queries themselves.
  '-c jit=off',
  '-c max_parallel_workers_per_gather=0',
  // The default assumes a spinning disk, and scans a whole table to find a few hundred rows.
  '-c random_page_cost=1.1',
].join(' ');

// By default pg turns a date into an instant in the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
// V8 reads PostgreSQL's format, several times faster than pg's own parser.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

/** The pool of `dialect` must come from `toKyselyPool`, which converts the keys of the rows. */
export function createDatabase(dialect: Dialect): Database {
  const camelCasePlugin = new CamelCasePlugin();
  const snakeCaseQueries: KyselyPlugin = {
    transformQuery: (query) => camelCasePlugin.transformQuery(query),
    transformResult: async ({ result }) => result,
  };
  return new Kysely<DB>({ dialect, plugins: [snakeCaseQueries] });
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  { poolSize = 20, queryTimeoutMs = 10_000 }: ConnectionOptions = {},
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs > 0 ? queryTimeoutMs + RESPONSE_MARGIN_MS : undefined,
    // Only in this mode does pg close a connection that exceeded `query_timeout`. It would
    // otherwise return to the pool, where a late `begin` would leave later writes uncommitted.
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    // Releases the locks of a process that lost its network in the middle of a transaction.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    options: PLANNER_OPTIONS,
  });
  // A dropped connection emits an error on the pool when idle and on the client when in use.
  // Either would end the process if unhandled.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return { db: createDatabase(new PostgresDialect({ pool: toKyselyPool(pool) })), pool };
}

/**
 * Runs `work` with `context.db` replaced by a transaction, joining one that is already open.
 * Cascades lock rows in no set order, so `work` runs again after a deadlock: it must have no effect
 * outside the transaction.
 */
export async function runInTransaction<Context extends { db: Database }, Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  for (let attempt = 1; ; attempt++) {
    try {
      return await context.db.transaction().execute((db) => work({ ...context, db }));
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}
