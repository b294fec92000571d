import type { CompiledQuery, Kysely } from 'kysely';
import type { DB } from './schema.ts';

type QueryFactory<Name extends string, Row> = (
  db: Kysely<DB>,
  placeholders: Record<Name, string>,
) => { compile(db: Kysely<DB>): CompiledQuery<Row> };

export type PreparedQuery<Name extends string, Row> = (
  db: Kysely<DB>,
  values: Record<Name, unknown>,
) => Promise<Row[]>;

const statementNames = new Map<string, string>();

/** Returns undefined unless `sql` comes from `prepareQuery`. */
export function findStatementName(sql: string): string | undefined {
  return statementNames.get(sql);
}

/**
 * Declares a frequent query that is compiled once, and prepared once per connection.
 * `buildQuery` gets a placeholder for each of `names`, and must only bind it as a parameter.
 * It must not select `*` from a table: a migration that adds a column would break the statement.
 */
export function prepareQuery<const Name extends string, Row>(
  names: Name[],
  buildQuery: QueryFactory<Name, Row>,
): PreparedQuery<Name, Row> {
  const entries = names.map((name) => [name, `placeholder:${name}`] as const);
  const placeholders = Object.fromEntries(entries) as Record<Name, string>;
  const nameByPlaceholder = new Map<unknown, Name>(entries.map(([name, text]) => [text, name]));
  let query: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    query ??= buildQuery(db, placeholders).compile(db);
    if (!statementNames.has(query.sql)) {
      statementNames.set(query.sql, `statement_${statementNames.size}`);
    }
    const parameters = query.parameters.map((parameter) => {
      const name = nameByPlaceholder.get(parameter);
      return name === undefined ? parameter : values[name];
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
