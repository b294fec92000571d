import { expect, test } from 'vitest';
import { listStoredKeys } from '../support/media.ts';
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
