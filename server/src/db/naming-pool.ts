import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { findStatementName } from './prepared-query.ts';

/** pg prepares a statement that has a name, and Kysely's driver passes none. */
export function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: findStatementName(text), text, values });
      return {
        // Kysely's type has a second overload for cursors, which this server does not use.
        query: query as unknown as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
    end: () => pool.end(),
  };
}
