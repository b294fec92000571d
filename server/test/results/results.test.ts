import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { shareWithNewTeam } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

const TRIAL = { kind: 'hunt_trial', date: '2026-03-14', event: 'Brevet de Lozère' };
const AWARDS = { points: 152, placing: 2, grade: 'Excellent', judgeNotes: 'Belle gorge.' };

async function createResult() {
  const owner = await api.createUser();
  const dog = await createDog(owner);
  const id = randomUUID();
  const listPath = `/dogs/${dog.id}/results`;
  await owner.ok.put(`${listPath}/${id}`, { ...TRIAL, ...AWARDS });
  return { owner, dog, id, listPath, path: `${listPath}/${id}` };
}

test('a result keeps its points, placing, grade and judge’s notes', async () => {
  const { owner, id, path } = await createResult();

  expect(await owner.ok.get(path)).toEqual({ id, ...TRIAL, ...AWARDS });
});

test('an update keeps a field left out and clears a null one', async () => {
  const { owner, path } = await createResult();

  const result = await owner.ok.put(path, { ...TRIAL, placing: null });

  expect(result).toMatchObject({ points: 152, placing: null });
});

test('results are listed newest first across pages', async () => {
  const { owner, id, listPath } = await createResult();
  const laterTrial = { ...TRIAL, date: '2026-04-01' };
  await Promise.all(
    Array.from({ length: 50 }, () => owner.ok.put(`${listPath}/${randomUUID()}`, laterTrial)),
  );

  const firstPage = await owner.ok.get(listPath);
  const secondPage = await owner.ok.get(`${listPath}?cursor=${firstPage.next}`);

  expect(firstPage.items).toHaveLength(50);
  expect(secondPage).toMatchObject({ items: [{ id }], next: null });
});

test('a deleted result leaves the list', async () => {
  const { owner, listPath, path } = await createResult();

  await owner.ok.delete(path);

  expect((await owner.ok.get(listPath)).items).toEqual([]);
});

test.each([
  ['event', ' ', 'required'],
  ['points', -1, 'too_small'],
  ['points', 100_000, 'too_large'],
  ['points', 12.5, 'not_an_integer'],
  ['placing', 0, 'too_small'],
  ['date', '2026-02-30', 'invalid_date'],
])('%s %j is refused as %s', async (field, value, code) => {
  const { owner, path } = await createResult();

  const response = await owner.put(path, { ...TRIAL, [field]: value });

  expect(response).toMatchObject({ status: 400, body: { fields: { [field]: { code } } } });
});

test('a teammate who sees the dog gets 404 on every route', async () => {
  const { owner, dog, id, listPath, path } = await createResult();
  const teammate = await api.createUser();
  const ownDog = await createDog(teammate);
  await shareWithNewTeam(owner, dog.id, teammate);

  const responses = await Promise.all([
    teammate.get(listPath),
    ...[path, `/dogs/${ownDog.id}/results/${id}`].flatMap((resultPath) => [
      teammate.get(resultPath),
      teammate.put(resultPath, { ...TRIAL, points: 0 }),
      teammate.delete(resultPath),
    ]),
  ]);

  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
  expect(await owner.ok.get(path)).toMatchObject(AWARDS);
});
