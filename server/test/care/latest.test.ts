import { beforeEach, expect, test } from 'vitest';
import { createCareEntry } from '../support/care.ts';
import { createDog } from '../support/dogs.ts';
import { listIds } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let owner: TestUser;
let dogIds: string[];

beforeEach(async () => {
  owner = await api.createUser();
  dogIds = [(await createDog(owner)).id];
});

test('a repeated treatment is listed once, with its latest date', async () => {
  const latest = await createCareEntry(owner, { dogIds, doneOn: '2026-12-01' });
  await createCareEntry(owner, { dogIds, doneOn: '2026-09-01' });

  expect(await owner.ok.get('/latest-care')).toEqual({ items: [latest], next: null });
});

test('an old vaccine is listed beside a newer one of another product', async () => {
  const vaccine = { dogIds, type: 'vaccine' };
  const older = await createCareEntry(owner, { ...vaccine, product: 'Rage', doneOn: '2024-01-10' });
  const newer = await createCareEntry(owner, { ...vaccine, product: 'CHPPiL' });

  expect(await listIds(owner, '/latest-care')).toEqual([newer.id, older.id]);
});

test('an entry stays listed while it is the latest of one of its dogs', async () => {
  const packIds = [...dogIds, (await createDog(owner)).id];
  const older = await createCareEntry(owner, { dogIds: packIds, doneOn: '2026-09-01' });
  const newer = await createCareEntry(owner, { dogIds, doneOn: '2026-12-01' });

  expect(await listIds(owner, '/latest-care')).toEqual([newer.id, older.id]);
});

test("the kennel's entries are not listed", async () => {
  await createCareEntry(owner, { type: 'disinfection' });

  expect(await listIds(owner, '/latest-care')).toEqual([]);
});
