import { beforeAll, expect, test } from 'vitest';
import { blockHunter, listIds } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let searcher: TestUser;
let hunter: TestUser;

beforeAll(async () => {
  searcher = await api.createUser();
  hunter = await api.createUser({ displayName: 'Jean-Noël Lebœuf', handle: 'rallye_07' });
});

function searchIds(query: string) {
  return listIds(searcher, `/hunters?${new URLSearchParams({ q: query })}`);
}

test.each(['JEAN', 'noel', 'leboeuf', 'jean-noël leb', 'Lebœuf Jean', 'rall', ' @Rallye_07 '])(
  '"%s" finds Jean-Noël Lebœuf, @rallye_07, once',
  async (query) => {
    expect(await searchIds(query)).toEqual([hunter.id]);
  },
);

test.each(['', '%', '_', 'jeanne'])('"%s" finds nobody', async (query) => {
  expect(await searchIds(query)).toEqual([]);
});

test('an e-mail address finds nobody', async () => {
  expect(await searchIds(hunter.email)).toEqual([]);
});

test('the exact handle comes before names that match', async () => {
  const namesake = await api.createUser({ displayName: 'Piqueux' });
  const holder = await api.createUser({ handle: 'piqueux' });

  expect(await searchIds('piqueux')).toEqual([holder.id, namesake.id]);
});

test('a renamed hunter is found by the new name only', async () => {
  const renamed = await api.createUser({ displayName: 'Vautrait' });
  await renamed.ok.patch('/me', { displayName: 'Équipage' });

  expect(await searchIds('vautrait')).toEqual([]);
  expect(await searchIds('equipage')).toEqual([renamed.id]);
});

test('a hunter who blocked the searcher is not found', async () => {
  const blocker = await api.createUser();
  await blockHunter(blocker, searcher);

  expect(await searchIds(blocker.handle)).toEqual([]);
});
