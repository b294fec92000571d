import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFemale } from '../support/breeding.ts';
import { createDog } from '../support/dogs.ts';
import { listStoredKeys } from '../support/media.ts';
import { createOuting, TEST_DAY } from '../support/outings.ts';
import { fillSlot } from '../support/pedigree.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { findTablesContaining } from './database-dump.ts';
import { createFullAccount } from './account-fixture.ts';

const api = setUpTestApi();

test('a deleted dog remains only in outings and as an ancestor, without its chip or files', async () => {
  const { user, dogId, chip } = await createFullAccount(api);

  await user.ok.delete(`/dogs/${dogId}`);
  await api.runJobs();

  expect(await findTablesContaining(api.db, [dogId])).toEqual([
    'public.ancestors',
    'public.breeding_events',
    'public.outing_dogs',
    'public.outings',
  ]);
  expect(await findTablesContaining(api.db, [chip])).toEqual([]);
  expect(await listStoredKeys(api, user.id)).not.toContainEqual(expect.stringContaining(dogId));
});

test('a teammate cannot delete a shared dog', async () => {
  const { teammate, dogId } = await createFullAccount(api);

  expect((await teammate.delete(`/dogs/${dogId}`)).status).toBe(404);
  expect((await teammate.get(`/dogs/${dogId}`)).status).toBe(200);
});

describe("a deleted dog's id, which gives the dates and scores of its private outings,", () => {
  async function deleteScoredDog() {
    const owner = await api.createUser();
    const { id: dogId } = await createDog(owner);
    await createOuting(owner, { dogs: [{ dogId, score: 4 }] });
    await owner.ok.delete(`/dogs/${dogId}`);
    return { dog: { id: dogId, name: 'Sultan', sex: 'm' }, stranger: await api.createUser() };
  }

  test('is refused for a new dog', async () => {
    const { dog, stranger } = await deleteScoredDog();

    expect((await stranger.put(`/dogs/${dog.id}`, dog)).status).toBe(404);
  });

  test('is refused for a puppy', async () => {
    const { dog, stranger } = await deleteScoredDog();
    const female = await createFemale(stranger);
    const whelping = { kind: 'whelping', date: TEST_DAY, puppies: [dog] };

    expect((await stranger.put(`${female.path}/${randomUUID()}`, whelping)).status).toBe(404);
  });
});

test.each(['m', 'f'])(
  "a deleted parent's id is not available to another user's dog of sex %s",
  async (sex) => {
    const [owner, stranger] = await Promise.all([api.createUser(), api.createUser()]);
    const sire = await createDog(owner);
    await fillSlot(owner, (await createDog(owner)).id, 1, { dogId: sire.id });
    await owner.ok.delete(`/dogs/${sire.id}`);

    expect((await stranger.put(`/dogs/${sire.id}`, { name: 'Sultan', sex })).status).toBe(404);
  },
);
