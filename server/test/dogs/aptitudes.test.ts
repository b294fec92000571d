import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function setUpDog() {
  const user = await api.createUser({ timeZone: 'Europe/Paris' });
  return { user, dogPath: `/dogs/${(await createDog(user)).id}` };
}

test('rating one aptitude leaves the others unchanged', async () => {
  const { user, dogPath } = await setUpDog();
  await user.ok.put(`${dogPath}/aptitudes/2026`, { trailing: 4 });
  const { items } = await user.ok.put(`${dogPath}/aptitudes/2026`, { closeWork: 0 });
  expect(items).toMatchObject([{ season: 2026, trailing: 4, closeWork: 0, speed: null }]);
});

test('each season keeps its own ratings, newest first', async () => {
  const { user, dogPath } = await setUpDog();
  await user.ok.put(`${dogPath}/aptitudes/2024`, { speed: 2 });
  const { items } = await user.ok.put(`${dogPath}/aptitudes/2026`, { speed: 4 });
  expect(items).toMatchObject([
    { season: 2026, speed: 4 },
    { season: 2024, speed: 2 },
  ]);
});

test('the pack gives the stamina of each season that has one', async () => {
  const { user, dogPath } = await setUpDog();
  await user.ok.put(`${dogPath}/aptitudes/2025`, { stamina: 0 });
  await user.ok.put(`${dogPath}/aptitudes/2026`, { speed: 4 });
  expect((await user.ok.get('/dogs')).items[0].staminaBySeason).toEqual({ 2025: 0 });
});

test('clearing the last rating removes the season', async () => {
  const { user, dogPath } = await setUpDog();
  await user.ok.put(`${dogPath}/aptitudes/2026`, { speed: 4 });
  expect((await user.ok.put(`${dogPath}/aptitudes/2026`, { speed: null })).items).toEqual([]);
});

test.each([6, -1, 2.5, '3'])('a rating of %j is refused', async (speed) => {
  const { user, dogPath } = await setUpDog();
  expect((await user.put(`${dogPath}/aptitudes/2026`, { speed })).status).toBe(400);
});

test.each(['2027', '1989', 'last'])('season %s is refused', async (season) => {
  const { user, dogPath } = await setUpDog();
  expect((await user.put(`${dogPath}/aptitudes/${season}`, { speed: 3 })).status).toBe(400);
});

test('a season opens on 1 July in the time zone of the user', async () => {
  const { user, dogPath } = await setUpDog();
  api.clock.setTime('2027-06-30T22:30:00Z');
  expect((await user.put(`${dogPath}/aptitudes/2027`, { speed: 3 })).status).toBe(200);
});
