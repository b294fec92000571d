import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function setUpGroup() {
  const user = await api.createUser();
  const dog = await createDog(user);
  const groupPath = `/dog-groups/${randomUUID()}`;
  const group = await user.ok.put(groupPath, { name: 'Boar pack', dogIds: [dog.id] });
  return { user, dog, group, groupPath };
}

test('saving a group replaces its dogs', async () => {
  const { user, groupPath } = await setUpGroup();
  const { id } = await createDog(user);
  await user.ok.put(groupPath, { name: 'Boar pack', dogIds: [id, id] });
  expect((await user.ok.get('/dog-groups')).items).toMatchObject([{ dogIds: [id] }]);
});

test('renaming a group keeps its dogs', async () => {
  const { user, dog, groupPath } = await setUpGroup();
  expect(await user.ok.put(groupPath, { name: 'Hare pack' })).toMatchObject({
    name: 'Hare pack',
    dogIds: [dog.id],
  });
});

test('a group with the dog of another owner is refused whole', async () => {
  const { user, group, groupPath } = await setUpGroup();
  const { id } = await createDog(await api.createUser());
  expect((await user.put(groupPath, { name: 'Other', dogIds: [id] })).status).toBe(404);
  expect((await user.ok.get('/dog-groups')).items).toEqual([group]);
});

test('two groups cannot have the same name, whatever its case', async () => {
  const { user } = await setUpGroup();
  const response = await user.put(`/dog-groups/${randomUUID()}`, { name: 'BOAR PACK' });
  expect(response).toMatchObject({ status: 409, body: { code: 'group_name_taken' } });
});

test('an account holds at most 50 groups', async () => {
  const user = await api.createUser();
  const groups = Array.from({ length: 50 }, (_, index) => ({
    id: randomUUID(),
    ownerId: user.id,
    name: `Group ${index}`,
  }));
  await api.db.insertInto('dogGroups').values(groups).execute();
  const response = await user.put(`/dog-groups/${randomUUID()}`, { name: 'One more' });
  expect(response).toMatchObject({ status: 409, body: { code: 'too_many_groups', limit: 50 } });
});

test('deleting a group keeps its dogs', async () => {
  const { user, groupPath } = await setUpGroup();
  await user.ok.delete(groupPath);
  expect((await user.ok.get('/dog-groups')).items).toEqual([]);
  expect((await user.ok.get('/dogs')).items).toHaveLength(1);
});

test('a group is not available to another user', async () => {
  const { groupPath } = await setUpGroup();
  const stranger = await api.createUser();
  expect((await stranger.ok.get('/dog-groups')).items).toEqual([]);
  expect((await stranger.put(groupPath, { name: 'Other' })).status).toBe(404);
  expect((await stranger.delete(groupPath)).status).toBe(404);
});
