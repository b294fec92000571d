import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFemale } from '../support/breeding.ts';
import { createDog } from '../support/dogs.ts';
import { createAncestor, fillSlot } from '../support/pedigree.ts';
import { shareWithNewTeam } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function createFemaleWithHeats(...dates: string[]) {
  const owner = await api.createUser();
  const female = await createFemale(owner);
  for (const date of dates) await female.recordEvent('heat', date);
  return { owner, female };
}

test('a heat on 25 October is favourable from 4 to 8 November, across the clock change', async () => {
  const { female } = await createFemaleWithHeats('2027-10-25');

  const { bands, alerts } = await female.getBreeding();

  expect(bands).toContainEqual({ kind: 'mating', from: '2027-11-04', to: '2027-11-08' });
  expect(alerts).toContainEqual({ kind: 'mating', date: '2027-11-04' });
});

test('a heat entered twice counts once, and a long interval raises the question', async () => {
  const dates = ['2025-01-01', '2025-06-30', '2025-06-30', '2026-06-25'];
  const { female } = await createFemaleWithHeats(...dates);

  expect(await female.getBreeding()).toMatchObject({
    nextHeat: '2027-03-22',
    missedHeat: { from: '2025-06-30', to: '2026-06-25' },
  });
});

test('an answered missed-heat question is not asked again', async () => {
  const { owner, female } = await createFemaleWithHeats('2025-01-01', '2025-06-30', '2026-06-25');

  await owner.ok.patch(female.path, { heatsCheckedUntil: '2026-06-25' });

  expect(await female.getBreeding()).toMatchObject({ nextHeat: '2027-03-22', missedHeat: null });
});

test('a mating keeps its sire when only the date is sent again', async () => {
  const { owner, female } = await createFemaleWithHeats();
  const sire = await createDog(owner, { name: 'Tambour' });
  const eventPath = await female.recordEvent('mating', '2027-01-02', { sireId: sire.id });

  const { events } = await owner.ok.put(eventPath, { kind: 'mating', date: '2027-01-03' });

  expect(events).toMatchObject([{ date: '2027-01-03', sireName: 'Tambour' }]);
});

test('a mating still names a sire who was deleted', async () => {
  const { owner, female } = await createFemaleWithHeats();
  const sire = await createDog(owner, { name: 'Tambour' });
  await female.recordEvent('mating', '2027-01-02', { sireId: sire.id });

  await owner.ok.delete(`/dogs/${sire.id}`);

  expect((await female.getBreeding()).events).toMatchObject([{ sireName: 'Tambour' }]);
});

test('a female is refused as the sire', async () => {
  const { owner, female } = await createFemaleWithHeats();
  const mating = { kind: 'mating', date: '2027-01-02', sireId: female.id };

  const response = await owner.put(`${female.path}/${randomUUID()}`, mating);

  expect(response).toMatchObject({ status: 400, body: { code: 'wrong_sex' } });
});

test('a male has no heats', async () => {
  const owner = await api.createUser();
  const male = await createDog(owner);
  const heat = { kind: 'heat', date: '2027-01-02' };

  const response = await owner.put(`/dogs/${male.id}/breeding/${randomUUID()}`, heat);

  expect(response).toMatchObject({ status: 400, body: { code: 'not_a_female' } });
});

test('a female with breeding records cannot become a male', async () => {
  const { owner, female } = await createFemaleWithHeats('2027-01-02');

  const response = await owner.put(`/dogs/${female.id}`, { name: 'Sonate', sex: 'm' });

  expect(response).toMatchObject({ status: 409, body: { code: 'sex_in_use' } });
});

test('an event past the limit of a female is refused', async () => {
  const { owner, female } = await createFemaleWithHeats();
  const heat = { kind: 'heat', date: '2027-01-02' };
  await api.pool.query(
    `insert into breeding_events (id, owner_id, dog_id, kind, date)
     select gen_random_uuid(), $1, $2, $3, $4 from generate_series(1, 200)`,
    [owner.id, female.id, heat.kind, heat.date],
  );

  const response = await owner.put(`${female.path}/${randomUUID()}`, heat);

  expect(response.body).toMatchObject({ code: 'too_many_breeding_events', limit: 200 });
});

test('a planned mating of half siblings has an inbreeding of 12.5 %', async () => {
  const { owner, female } = await createFemaleWithHeats();
  const male = await createDog(owner);
  const { id: ancestorId } = await createAncestor(owner, { name: 'Néron' });
  await fillSlot(owner, female.id, 1, { ancestorId });
  await fillSlot(owner, male.id, 1, { ancestorId });

  expect(await owner.ok.get(`/dogs/${female.id}/planned-matings/${male.id}`)).toEqual({
    inbreeding: 0.125,
    generationCount: 2,
    completeGenerationCount: 1,
    commonAncestorNames: ['Néron'],
  });
});

test('a teammate who sees the female gets 404 on every route', async () => {
  const { owner, female } = await createFemaleWithHeats();
  const eventPath = await female.recordEvent('heat', '2027-01-02');
  const sire = await createDog(owner);
  const teammate = await api.createUser();
  const ownFemale = await createFemale(teammate);
  await shareWithNewTeam(owner, female.id, teammate);
  const mating = { kind: 'mating', date: '2027-01-05' };

  const responses = await Promise.all([
    teammate.get(female.path),
    teammate.patch(female.path, { isMuted: true }),
    ...[eventPath, eventPath.replace(female.id, ownFemale.id)].flatMap((path) => [
      teammate.put(path, mating),
      teammate.delete(path),
    ]),
    teammate.put(`${ownFemale.path}/${randomUUID()}`, { ...mating, sireId: sire.id }),
    teammate.get(`/dogs/${female.id}/planned-matings/${sire.id}`),
    teammate.get(`/dogs/${ownFemale.id}/planned-matings/${sire.id}`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
  expect((await female.getBreeding()).events).toMatchObject([{ kind: 'heat' }]);
});
