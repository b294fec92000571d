import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createAncestor, fillSlot, getSlotNames } from '../support/pedigree.ts';
import { shareWithNewTeam } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

/** Ulysse and Uno are by Tambour, who is by the plain ancestor Néron. */
async function createFamily() {
  const owner = await api.createUser();
  const grandsire = await createAncestor(owner, { name: 'Néron' });
  const sire = await createDog(owner, { name: 'Tambour', studbookNo: '012/34' });
  const dog = await createDog(owner, { name: 'Ulysse' });
  const brother = await createDog(owner, { name: 'Uno' });
  await fillSlot(owner, sire.id, 1, { ancestorId: grandsire.id });
  await fillSlot(owner, dog.id, 1, { dogId: sire.id });
  await fillSlot(owner, brother.id, 1, { dogId: sire.id });
  return { owner, grandsire, sire, dog, brother };
}

async function createSharedFamily() {
  const family = await createFamily();
  const teammate = await api.createUser();
  await shareWithNewTeam(family.owner, family.dog.id, teammate);
  return { ...family, teammate };
}

test('a scoped edit that reaches other dogs names them and changes nothing', async () => {
  const { owner, dog } = await createFamily();

  const response = await owner.put(`/dogs/${dog.id}/pedigree/4?onlyFor=${dog.id}`, {
    name: 'Java',
  });

  expect(response).toMatchObject({ status: 409, body: { dogNames: ['Tambour', 'Uno'] } });
  expect(await getSlotNames(owner, dog.id)).toEqual({ 1: 'Tambour', 3: 'Néron' });
});

test('a scoped edit that reaches no other dog is applied', async () => {
  const { owner, dog } = await createFamily();

  await owner.ok.put(`/dogs/${dog.id}/pedigree/2?onlyFor=${dog.id}`, { name: 'Sonate' });

  expect(await getSlotNames(owner, dog.id)).toMatchObject({ 2: 'Sonate' });
});

test('an edit with no scope reaches every descendant', async () => {
  const { owner, dog, brother } = await createFamily();

  await fillSlot(owner, dog.id, 4, { name: 'Java' });

  expect(await getSlotNames(owner, brother.id)).toMatchObject({ 4: 'Java' });
});

test.each(['PUT', 'DELETE'])('a scoped %s of an ancestor names its descendants', async (method) => {
  const { owner, dog, grandsire } = await createFamily();
  const path = `/ancestors/${grandsire.id}?onlyFor=${dog.id}`;

  const response = await owner.request(method, path, { name: 'Nestor', sex: 'm' });

  expect(response.body.dogNames).toEqual(['Tambour', 'Uno']);
});

test('a renamed ancestor is renamed in every pedigree', async () => {
  const { owner, brother, grandsire } = await createFamily();

  await owner.ok.put(`/ancestors/${grandsire.id}`, { name: 'Nestor', sex: 'm' });

  expect(await getSlotNames(owner, brother.id)).toMatchObject({ 3: 'Nestor' });
});

test('a deleted ancestor leaves its slots empty', async () => {
  const { owner, dog, grandsire } = await createFamily();

  await owner.ok.delete(`/ancestors/${grandsire.id}`);

  expect(await getSlotNames(owner, dog.id)).toEqual({ 1: 'Tambour' });
});

test('a renamed dog is renamed in pedigrees', async () => {
  const { owner, dog, sire } = await createFamily();

  await owner.ok.put(`/dogs/${sire.id}`, { name: 'Tonnerre', sex: 'm' });

  expect(await getSlotNames(owner, dog.id)).toMatchObject({ 1: 'Tonnerre' });
});

test('a dog that is a parent cannot change sex', async () => {
  const { owner, sire } = await createFamily();

  const response = await owner.put(`/dogs/${sire.id}`, { name: 'Tambour', sex: 'f' });

  expect(response).toMatchObject({
    status: 409,
    body: { fields: { sex: { code: 'sex_in_use' } } },
  });
});

test('an ancestor that is a parent cannot change sex', async () => {
  const { owner, grandsire } = await createFamily();

  const response = await owner.put(`/ancestors/${grandsire.id}`, { name: 'Néron', sex: 'f' });

  expect(response).toMatchObject({ status: 409, body: { code: 'sex_in_use' } });
});

test('a dog with no offspring can change sex', async () => {
  const { owner, dog } = await createFamily();

  expect((await owner.ok.put(`/dogs/${dog.id}`, { name: 'Ulysse', sex: 'f' })).sex).toBe('f');
});

test('a deleted parent stays as a plain ancestor, with its own ancestors', async () => {
  const { owner, dog, sire } = await createFamily();

  await owner.ok.delete(`/dogs/${sire.id}`);

  expect((await owner.ok.get(`/dogs/${dog.id}/pedigree`)).slots).toMatchObject([
    { slot: 1, name: 'Tambour', studbookNo: '012/34', dogId: null },
    { slot: 3, name: 'Néron' },
  ]);
});

test('a deleted dog with no offspring is not kept as an ancestor', async () => {
  const { owner, dog } = await createFamily();

  await owner.ok.delete(`/dogs/${dog.id}`);

  expect((await owner.ok.get('/ancestors')).items).toMatchObject([{ name: 'Néron' }]);
});

test('a teammate gets only the name and studbook number of each slot', async () => {
  const { teammate, dog } = await createSharedFamily();

  expect(await teammate.ok.get(`/dogs/${dog.id}/pedigree`)).toEqual({
    isOwn: false,
    inbreeding: null,
    slots: [
      { slot: 1, name: 'Tambour', studbookNo: '012/34' },
      { slot: 3, name: 'Néron', studbookNo: null },
    ],
  });
});

test('a teammate gets 404 on every route but the pedigree of the shared dog', async () => {
  const { owner, teammate, dog, sire, grandsire } = await createSharedFamily();
  const ownDog = await createDog(teammate);
  const body = { name: 'Intrus', sex: 'm' };

  const responses = await Promise.all([
    teammate.get(`/dogs/${sire.id}/pedigree`),
    teammate.put(`/dogs/${dog.id}/pedigree/1`, body),
    teammate.delete(`/dogs/${dog.id}/pedigree/1`),
    teammate.get(`/ancestors/${grandsire.id}`),
    teammate.put(`/ancestors/${grandsire.id}`, body),
    teammate.delete(`/ancestors/${grandsire.id}`),
    teammate.get(`/ancestors/${dog.id}/pedigree`),
    teammate.put(`/ancestors/${dog.id}/pedigree/1`, body),
    teammate.delete(`/ancestors/${dog.id}/pedigree/1`),
    teammate.put(`/dogs/${ownDog.id}/pedigree/1`, { dogId: dog.id }),
    teammate.put(`/dogs/${ownDog.id}/pedigree/1`, { ancestorId: grandsire.id }),
    teammate.put(`/dogs/${grandsire.id}`, body),
  ]);

  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
  expect(await getSlotNames(owner, dog.id)).toEqual({ 1: 'Tambour', 3: 'Néron' });
});

test('the list of ancestors holds none of another user', async () => {
  const { teammate } = await createSharedFamily();

  expect((await teammate.ok.get('/ancestors')).items).toEqual([]);
});
