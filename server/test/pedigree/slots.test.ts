import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createAncestor, fillSlot, getSlotNames } from '../support/pedigree.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function createOwner() {
  const owner = await api.createUser();
  return { owner, dog: await createDog(owner, { name: 'Ulysse' }) };
}

test('one sire in slots 3 and 5 is shown in both with his parents, and gives 12.5 %', async () => {
  const { owner, dog } = await createOwner();
  const { slots } = await fillSlot(owner, dog.id, 3, { name: 'Néron' });
  await fillSlot(owner, dog.id, 7, { name: 'Jupiter' });
  await fillSlot(owner, dog.id, 8, { name: 'Java' });

  const pedigree = await fillSlot(owner, dog.id, 5, { ancestorId: slots[0]?.ancestorId });

  expect(pedigree.inbreeding).toBe(0.125);
  expect(pedigree.slots).toMatchObject([
    { slot: 3, name: 'Néron', isRepeated: true },
    { slot: 5, name: 'Néron', isRepeated: true },
    { slot: 7, name: 'Jupiter' },
    { slot: 8, name: 'Java' },
    { slot: 11, name: 'Jupiter' },
    { slot: 12, name: 'Java' },
  ]);
});

test('the slots can be filled from the oldest generation down', async () => {
  const { owner, dog } = await createOwner();

  await fillSlot(owner, dog.id, 14, { name: 'Java' });
  await fillSlot(owner, dog.id, 6, { name: 'Olive' });
  await fillSlot(owner, dog.id, 2, { name: 'Rafale' });

  expect(await getSlotNames(owner, dog.id)).toEqual({ 2: 'Rafale', 6: 'Olive', 14: 'Java' });
});

test('an own dog brings its ancestors along', async () => {
  const { owner, dog } = await createOwner();
  const sire = await createDog(owner, { name: 'Tambour' });
  await fillSlot(owner, sire.id, 2, { name: 'Olive' });

  await fillSlot(owner, dog.id, 1, { dogId: sire.id });

  expect(await getSlotNames(owner, dog.id)).toEqual({ 1: 'Tambour', 4: 'Olive' });
});

test('ancestors entered above an empty slot fill the gaps of the dog that takes it', async () => {
  const { owner, dog } = await createOwner();
  const sire = await createDog(owner, { name: 'Tambour' });
  await fillSlot(owner, sire.id, 2, { name: 'Olive' });
  await fillSlot(owner, dog.id, 3, { name: 'Néron' });
  await fillSlot(owner, dog.id, 10, { name: 'Java' });

  await fillSlot(owner, dog.id, 1, { dogId: sire.id });

  expect(await getSlotNames(owner, sire.id)).toEqual({ 1: 'Néron', 2: 'Olive', 6: 'Java' });
});

test('a repeated request creates no second ancestor', async () => {
  const { owner, dog } = await createOwner();

  await fillSlot(owner, dog.id, 7, { name: 'Néron', studbookNo: '012/34' });
  await fillSlot(owner, dog.id, 7, { name: 'Néron', studbookNo: '012/34' });

  expect((await owner.ok.get('/ancestors')).items).toMatchObject([{ studbookNo: '012/34' }]);
});

test('a new name replaces an ancestor in that slot only', async () => {
  const { owner, dog } = await createOwner();
  const ancestor = await createAncestor(owner, { name: 'Néron' });
  await fillSlot(owner, dog.id, 3, { ancestorId: ancestor.id });
  await fillSlot(owner, dog.id, 5, { ancestorId: ancestor.id });

  await fillSlot(owner, dog.id, 5, { name: 'Orage' });

  expect(await getSlotNames(owner, dog.id)).toEqual({ 3: 'Néron', 5: 'Orage' });
});

test('an ancestor removed from a slot can be put back with its own ancestors', async () => {
  const { owner, dog } = await createOwner();
  const ancestor = await createAncestor(owner, { name: 'Néron' });
  await fillSlot(owner, dog.id, 1, { ancestorId: ancestor.id });
  await fillSlot(owner, dog.id, 4, { name: 'Java' });

  const { slots } = await owner.ok.delete(`/dogs/${dog.id}/pedigree/1`);
  await fillSlot(owner, dog.id, 1, { ancestorId: ancestor.id });

  expect(slots).toEqual([]);
  expect(await getSlotNames(owner, dog.id)).toEqual({ 1: 'Néron', 4: 'Java' });
});

test('emptying the only slot leaves no generation known', async () => {
  const { owner, dog } = await createOwner();
  await fillSlot(owner, dog.id, 7, { name: 'Néron' });

  const pedigree = await owner.ok.delete(`/dogs/${dog.id}/pedigree/7`);

  expect(pedigree.generationCount).toBe(0);
});

test('inbreeding counts ancestors beyond the three generations shown', async () => {
  const { owner, dog } = await createOwner();
  const founder = await createAncestor(owner, { name: 'Fanfaron' });
  for (const slot of [7, 11]) {
    const { id } = await createAncestor(owner);
    await fillSlot(owner, dog.id, slot, { ancestorId: id });
    await owner.ok.put(`/ancestors/${id}/pedigree/1`, { ancestorId: founder.id });
  }

  expect(await owner.ok.get(`/dogs/${dog.id}/pedigree`)).toMatchObject({
    inbreeding: 1 / 128,
    generationCount: 4,
    commonAncestorNames: ['Fanfaron'],
  });
});

test('a female is refused in the slot of a sire', async () => {
  const { owner, dog } = await createOwner();
  const female = await createDog(owner, { sex: 'f' });

  const response = await owner.put(`/dogs/${dog.id}/pedigree/3`, { dogId: female.id });

  expect(response).toMatchObject({ status: 400, body: { code: 'wrong_sex' } });
});

test.each([1, 3, 13])('a dog is refused in its own slot %i, and nothing is kept', async (slot) => {
  const { owner, dog } = await createOwner();

  const response = await owner.put(`/dogs/${dog.id}/pedigree/${slot}`, { dogId: dog.id });

  expect(response).toMatchObject({ status: 409, body: { code: 'pedigree_loop' } });
  expect((await owner.ok.get(`/dogs/${dog.id}/pedigree`)).generationCount).toBe(0);
});

test('of concurrent edits that together make a loop, one is refused', async () => {
  const owner = await api.createUser();
  const dogs = await Promise.all([1, 2, 3, 4].map(() => createDog(owner)));

  const responses = await Promise.all(
    dogs.map(({ id }, index) =>
      owner.put(`/dogs/${id}/pedigree/1`, { dogId: dogs.at(index - 1)?.id }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
});

test.each([
  ['slot 0', 0, { name: 'Néron' }],
  ['slot 15', 15, { name: 'Néron' }],
  ['an empty body', 1, {}],
  ['a blank name', 1, { name: ' ' }],
  ['a name together with an id', 1, { name: 'Néron', dogId: crypto.randomUUID() }],
])('%s is refused', async (_case, slot, body) => {
  const { owner, dog } = await createOwner();

  expect((await owner.put(`/dogs/${dog.id}/pedigree/${slot}`, body)).status).toBe(400);
});

test('unknown fields of a slot are ignored', async () => {
  const { owner, dog } = await createOwner();

  await fillSlot(owner, dog.id, 1, { name: 'Néron', sireId: dog.id, colour: 'fawn' });

  expect(await getSlotNames(owner, dog.id)).toEqual({ 1: 'Néron' });
});

test('an ancestor past the limit of the account is refused', async () => {
  const { owner, dog } = await createOwner();
  await api.pool.query(
    `insert into ancestors (id, owner_id, name, sex)
     select gen_random_uuid(), $1, 'Hound', 'm' from generate_series(1, 5000)`,
    [owner.id],
  );

  const response = await owner.put(`/dogs/${dog.id}/pedigree/1`, { name: 'Néron' });

  expect(response.body).toMatchObject({ code: 'too_many_ancestors', limit: 5000 });
});

test('a line of 400 generations of full siblings has an inbreeding of 100 %', async () => {
  const owner = await api.createUser();
  const dog = await createDog(owner);
  const [sireIds, damIds] = [1, 2].map(() => Array.from({ length: 400 }, () => randomUUID()));
  await api.pool.query(
    `insert into ancestors (id, owner_id, name, sex, sire_id, dam_id)
     select ids[number], $1, 'Ancestor', sex::sex, ($2::uuid[])[number + 1], ($3::uuid[])[number + 1]
     from (values ('m', $2::uuid[]), ('f', $3::uuid[])) side (sex, ids), generate_series(1, 400) number`,
    [owner.id, sireIds, damIds],
  );
  await fillSlot(owner, dog.id, 1, { ancestorId: sireIds[0] });

  const pedigree = await fillSlot(owner, dog.id, 2, { ancestorId: damIds[0] });

  expect(pedigree).toMatchObject({ inbreeding: expect.closeTo(1, 9), generationCount: 400 });
});
