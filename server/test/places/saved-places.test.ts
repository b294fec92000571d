import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();
const wood = {
  name: 'Bois de Païolive',
  commune: 'Les Vans',
  department: '07',
  lat: 44.4,
  lon: 4.13,
};

async function createSavedPlace() {
  const owner = await api.createUser();
  const path = `/saved-places/${randomUUID()}`;
  await owner.ok.put(path, wood);
  return { owner, path };
}

test('renaming a saved place keeps its commune', async () => {
  const { owner, path } = await createSavedPlace();

  await owner.ok.put(path, { name: 'Païolive' });

  expect((await owner.ok.get('/saved-places')).items).toMatchObject([
    { ...wood, name: 'Païolive' },
  ]);
});

test('a name is used once per commune', async () => {
  const { owner } = await createSavedPlace();

  const response = await owner.put(`/saved-places/${randomUUID()}`, {
    ...wood,
    name: 'bois de paiolive',
  });

  expect(response.body.code).toBe('place_name_taken');
});

test('a latitude without a longitude is refused', async () => {
  const { owner, path } = await createSavedPlace();

  expect((await owner.put(path, { name: wood.name, lat: null })).status).toBe(400);
});

test('a deleted place leaves the list', async () => {
  const { owner, path } = await createSavedPlace();

  await owner.ok.delete(path);

  expect((await owner.ok.get('/saved-places')).items).toEqual([]);
});

test('another user can neither change nor delete a saved place', async () => {
  const { owner, path } = await createSavedPlace();
  const stranger = await api.createUser();

  expect((await stranger.put(path, { name: 'Changed' })).status).toBe(404);
  expect((await stranger.delete(path)).status).toBe(404);
  expect((await owner.ok.get('/saved-places')).items).toMatchObject([wood]);
});

test('the list continues after 50 places', async () => {
  const owner = await api.createUser();
  const names = Array.from({ length: 52 }, (_, index) => `Parcelle ${index + 10}`);
  await Promise.all(names.map((name) => owner.ok.put(`/saved-places/${randomUUID()}`, { name })));

  const { next } = await owner.ok.get('/saved-places');

  expect(await owner.ok.get(`/saved-places?cursor=${next}`)).toMatchObject({
    items: [{ name: 'Parcelle 60' }, { name: 'Parcelle 61' }],
    next: null,
  });
});

test('concurrent requests cannot exceed 500 saved places', async () => {
  const owner = await api.createUser();
  await api.pool.query(
    `insert into saved_places (id, owner_id, name, search_name)
     select gen_random_uuid(), $1, number, number from generate_series(1, 499) number`,
    [owner.id],
  );

  const responses = await Promise.all(
    ['Combe', 'Serre'].map((name) => owner.put(`/saved-places/${randomUUID()}`, { name })),
  );

  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 409, body: { code: 'too_many_places', limit: 500 } },
  ]);
});
