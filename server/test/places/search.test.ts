import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { loadGazetteer } from '../../adapters/gazetteer/load.ts';
import { createOuting } from '../support/outings.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let newUser: TestUser;

beforeAll(async () => {
  await Promise.all([loadGazetteer(api.db), loadGazetteer(api.db)]);
  newUser = await api.createUser();
});

async function searchPlaces(user: TestUser, query: Record<string, string>) {
  return (await user.ok.get(`/places?${new URLSearchParams(query)}`)).items;
}

test.each([
  ['oeting', 'Œting'],
  ['epernay', 'Épernay'],
  ['st gildas de rhuys', 'Saint-Gildas-de-Rhuys'],
  ['l’isle adam', "L'Isle-Adam"],
  ['lisle adam', "L'Isle-Adam"],
  ['07140', 'Les Vans'],
  ['vans', 'Les Vans'],
  ['rhuys', 'Saint-Gildas-de-Rhuys'],
  ['STE-MENEHOULD', 'Sainte-Menehould'],
  ['y', 'Y'],
  ['rambouil', 'Rambouillet'],
  ['rambouilet', 'Rambouillet'],
  ['rambuoillet', 'Rambouillet'],
  ['tambouillet', 'Rambouillet'],
  ['ambouillet', 'Rambouillet'],
  ['trambouillet', 'Rambouillet'],
  ['armbouillet', 'Rambouillet'],
  ['rammbouillet', 'Rambouillet'],
])('"%s" finds %s first', async (q, expectedName) => {
  expect((await searchPlaces(newUser, { q }))[0].name).toBe(expectedName);
});

test('a commune comes with its département and coordinates', async () => {
  const [commune] = await searchPlaces(newUser, { q: 'Les Vans' });

  expect(commune).toMatchObject({
    department: '07',
    departmentName: 'Ardèche',
    lat: expect.closeTo(44.4, 1),
    lon: expect.closeTo(4.13, 1),
    approximate: false,
  });
});

test('a merged village is found by its former name', async () => {
  expect((await searchPlaces(newUser, { q: 'bage la ville' }))[0]).toMatchObject({
    name: 'Bâgé-la-Ville',
    commune: 'Bâgé-Dommartin',
  });
});

test('a département code chooses among communes of the same name', async () => {
  expect((await searchPlaces(newUser, { q: 'chambord (41)' }))[0]).toMatchObject({
    name: 'Chambord',
    department: '41',
  });
});

test.each([
  ['47.6', '1.3', '41'],
  ['48.9', '0.6', '27'],
])('near %s, %s the first Chambord is that of département %s', async (lat, lon, department) => {
  expect((await searchPlaces(newUser, { q: 'chambord', lat, lon }))[0].department).toBe(department);
});

test('without a position, past outings bias the search', async () => {
  const user = await api.createUser();
  await createOuting(user, {
    date: '2026-11-01',
    placeName: 'Blois',
    lat: 47.59,
    lon: 1.33,
  });

  expect((await searchPlaces(newUser, { q: 'chambord' }))[0].department).toBe('27');
  expect((await searchPlaces(user, { q: 'chambord' }))[0].department).toBe('41');
});

test('a commune already hunted is listed once', async () => {
  const user = await api.createUser();
  const [{ name, lat, lon }] = await searchPlaces(user, { q: 'rambouillet' });
  await createOuting(user, { date: '2026-11-01', placeName: name, lat, lon });

  const matches = await searchPlaces(user, { q: 'rambouillet' });

  expect(matches.filter((match) => match.name === name)).toMatchObject([
    { source: 'own', department: '78' },
  ]);
});

test('a saved place comes before the communes, for its owner only', async () => {
  const user = await api.createUser();
  await user.ok.put(`/saved-places/${randomUUID()}`, {
    name: 'Bois de Païolive',
    commune: 'Les Vans',
  });

  expect((await searchPlaces(user, { q: 'pai' }))[0].name).toBe('Bois de Païolive');
  expect(JSON.stringify(await searchPlaces(newUser, { q: 'pai' }))).not.toContain('Païolive');
});

test.each(['%', '_', "'; --", 'zzzzqqqq', ''])('%j matches nothing', async (q) => {
  expect(await searchPlaces(newUser, { q })).toEqual([]);
});
