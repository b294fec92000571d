import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFemale } from '../support/breeding.ts';
import { createDog, insertDogs } from '../support/dogs.ts';
import { createAncestor, fillSlot, getSlotNames } from '../support/pedigree.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function createPregnancy(sireBreed = 'Ariégeois') {
  const owner = await api.createUser();
  const female = await createFemale(owner, { name: 'Sonate', breed: 'Ariégeois' });
  const sire = await createDog(owner, { name: 'Tambour', breed: sireBreed });
  await fillSlot(owner, sire.id, 1, { name: 'Néron' });
  await female.recordEvent('mating', '2026-11-02', { sireId: sire.id });
  const puppy = { id: randomUUID(), name: 'Clairon', sex: 'm' };
  const puppies = [puppy, { id: randomUUID(), name: 'Comète', sex: 'f' }];
  const whelping = { kind: 'whelping', date: '2027-01-04', puppies };
  return { owner, female, sire, puppy, whelping, path: `${female.path}/${randomUUID()}` };
}

test('a whelping creates the puppies with their birth date, breed and pedigree', async () => {
  const { owner, puppy, whelping, path } = await createPregnancy();

  await owner.ok.put(path, whelping);

  const expectedDog = { ...puppy, birthDate: '2027-01-04', breed: 'Ariégeois' };
  expect(await owner.ok.get(`/dogs/${puppy.id}`)).toMatchObject(expectedDog);
  expect(await getSlotNames(owner, puppy.id)).toEqual({ 1: 'Tambour', 2: 'Sonate', 3: 'Néron' });
});

test('the puppies of two breeds get neither', async () => {
  const { owner, puppy, whelping, path } = await createPregnancy('Porcelaine');

  await owner.ok.put(path, whelping);

  expect((await owner.ok.get(`/dogs/${puppy.id}`)).breed).toBeNull();
});

test('a retry creates no second litter, even when concurrent', async () => {
  const { owner, whelping, path } = await createPregnancy();

  await Promise.all([1, 2, 3].map(() => owner.ok.put(path, whelping)));

  expect((await owner.ok.get('/dogs')).items).toHaveLength(4);
});

test('a corrected date and sire reach the puppies', async () => {
  const { owner, puppy, whelping, path } = await createPregnancy();
  const stud = await createAncestor(owner, { name: 'Orage' });
  await owner.ok.put(path, whelping);

  await owner.ok.put(path, { kind: 'whelping', date: '2027-01-03', sireId: stud.id });

  expect((await owner.ok.get(`/dogs/${puppy.id}`)).birthDate).toBe('2027-01-03');
  expect(await getSlotNames(owner, puppy.id)).toEqual({ 1: 'Orage', 2: 'Sonate' });
});

test('a scoped correction of the sire names the puppies and their descendants first', async () => {
  const { owner, female, puppy, whelping, path } = await createPregnancy();
  await owner.ok.put(path, whelping);
  await fillSlot(owner, (await createDog(owner, { name: 'Domino' })).id, 1, { dogId: puppy.id });

  const response = await owner.put(`${path}?onlyFor=${female.id}`, { ...whelping, sireId: null });

  expect(response.body.dogNames).toEqual(['Clairon', 'Comète', 'Domino']);
  expect(await getSlotNames(owner, puppy.id)).toMatchObject({ 1: 'Tambour' });
});

test('a scoped correction of the date alone is applied', async () => {
  const { owner, female, puppy, whelping, path } = await createPregnancy();
  await owner.ok.put(path, whelping);

  await owner.ok.put(`${path}?onlyFor=${female.id}`, { ...whelping, date: '2027-01-03' });

  expect((await owner.ok.get(`/dogs/${puppy.id}`)).birthDate).toBe('2027-01-03');
});

test('a puppy is refused as the sire of its own litter', async () => {
  const { owner, puppy, whelping, path } = await createPregnancy();
  await owner.ok.put(path, whelping);

  const response = await owner.put(path, { ...whelping, sireId: puppy.id });

  expect(response).toMatchObject({ status: 409, body: { code: 'pedigree_loop' } });
});

test('a puppy never overwrites an existing dog', async () => {
  const { owner, sire, puppy, whelping, path } = await createPregnancy();

  const response = await owner.put(path, { ...whelping, puppies: [{ ...puppy, id: sire.id }] });

  expect(response.status).toBe(404);
  expect((await owner.ok.get(`/dogs/${sire.id}`)).name).toBe('Tambour');
});

test('unknown fields of a puppy are ignored', async () => {
  const { owner, puppy, whelping, path } = await createPregnancy();

  await owner.ok.put(path, { ...whelping, puppies: [{ ...puppy, chip: 'none' }] });

  expect((await owner.ok.get(`/dogs/${puppy.id}`)).chip).toBeNull();
});

test('puppies cannot be born after today', async () => {
  const { owner, whelping, path } = await createPregnancy();

  const response = await owner.put(path, { ...whelping, date: '2027-01-09' });

  expect(response.body.fields).toEqual({ date: { code: 'date_in_future' } });
});

test('a litter that would pass 2,000 dogs is refused whole', async () => {
  const { owner, female, whelping, path } = await createPregnancy();
  await insertDogs(api, owner.id, 1_997);

  const response = await owner.put(path, whelping);

  expect(response.body).toMatchObject({ code: 'too_many_dogs', limit: 2000 });
  expect((await female.getBreeding()).events).toMatchObject([{ kind: 'mating' }]);
});

test('deleting a whelping keeps the puppies and their pedigree', async () => {
  const { owner, puppy, whelping, path } = await createPregnancy();
  await owner.ok.put(path, whelping);

  await owner.ok.delete(path);

  expect(await getSlotNames(owner, puppy.id)).toMatchObject({ 1: 'Tambour', 2: 'Sonate' });
});

test('deleting a dam erases her breeding records and keeps her in the pedigree', async () => {
  const { owner, female, puppy, whelping, path } = await createPregnancy();
  await owner.ok.put(path, whelping);

  await owner.ok.delete(`/dogs/${female.id}`);

  const events = api.db.selectFrom('breedingEvents').select('id').where('ownerId', '=', owner.id);
  expect(await events.execute()).toEqual([]);
  expect(await getSlotNames(owner, puppy.id)).toMatchObject({ 2: 'Sonate' });
});

test('deleting the account of a breeder leaves no ancestor', async () => {
  const { owner, whelping, path } = await createPregnancy();
  await owner.ok.put(path, whelping);

  await owner.ok.post('/me/deletion', { password: owner.password });

  const ancestors = api.db.selectFrom('ancestors').select('id').where('ownerId', '=', owner.id);
  expect(await ancestors.execute()).toEqual([]);
});
