import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { prepareQuery } from '../../src/db/prepared-query.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

const joinWords = prepareQuery(
  ['first', 'second'],
  (_db, { first, second }) =>
    sql<{
      joinedWords: string;
    }>`select ${first}::text || ${'-'} || ${second} || ${first} as joined_words`,
);

test('each call binds its own values', async () => {
  await joinWords(api.db, { first: 'a', second: 'b' });

  expect(await joinWords(api.db, { first: 'c', second: 'd' })).toEqual([{ joinedWords: 'c-dc' }]);
});

test('a value that looks like a placeholder stays a value', async () => {
  const rows = await joinWords(api.db, { first: 'a', second: 'placeholder:first' });

  expect(rows).toEqual([{ joinedWords: 'a-placeholder:firsta' }]);
});

test('a connection prepares the query once, and no other query', async () => {
  const { rows } = await api.db.connection().execute(async (db) => {
    await joinWords(db, { first: 'a', second: 'b' });
    await joinWords(db, { first: 'c', second: 'd' });
    return sql`select statement from pg_prepared_statements limit ${10}`.execute(db);
  });

  expect(rows).toEqual([{ statement: expect.stringContaining('joined_words') }]);
});
