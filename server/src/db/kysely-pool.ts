import { camelCase, memoize, zipObject } from 'es-toolkit';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { findStatementName } from './prepared-query.ts';

const toRowKey = memoize(camelCase);

async function runQuery(client: pg.PoolClient, text: string, values: unknown[]): Promise<object> {
  // The defaults apply to a migration, whose many statements return an array of results.
  const {
    command,
    rowCount,
    fields = [],
    rows = [],
  } = await client.query({
    // pg prepares a statement that has a name, and Kysely's driver passes none.
    name: findStatementName(text),
    text,
    values,
    rowMode: 'array',
  });
  const keys = fields.map(({ name }) => toRowKey(name));
  // Emptied, since V8 keeps pg's array until a full collection, and with it every value.
  return { command, rowCount, rows: rows.splice(0).map((row) => zipObject(keys, row)) };
}

/** Adds prepared statements, and builds each row once, with camel-case keys. */
export function toKyselyPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<object> =>
        runQuery(client, text, values);
      return {
        // Kysely's type has a second overload for cursors, which this server does not use.
        query: query as unknown as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
    end: () => pool.end(),
  };
}
