import { describe, expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { answerMeet, convertMeet, createMeet } from '../support/meets.ts';
import { createOuting, LES_VANS, TEST_DAY, updateOuting } from '../support/outings.ts';
import { createTeamWithDog } from '../support/team-fixtures.ts';
import { inviteMember, removeMember, unshareDog } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const BAG = { bag: [{ species: 'wild_boar', count: 2 }], animalsStarted: 3 };

const api = setUpTestApi();

async function createOwnerWithDog(fields?: object) {
  const owner = await api.createUser();
  return { owner, dogId: (await createDog(owner, fields)).id };
}

async function createDraftWithDog() {
  const team = await createTeamWithDog(api);
  const meet = await createMeet(team.author, team.teamId);
  await answerMeet(team.owner, meet.id, 'yes', [{ id: team.dogId }]);
  return { ...team, draftId: await convertMeet(team.author, meet.id) };
}

describe('the table of the pack', () => {
  test('an unscored outing counts as an outing and stays out of the mean, unlike a 0', async () => {
    const { owner, dogId } = await createOwnerWithDog();
    for (const score of [4, null, 0]) await createOuting(owner, { dogs: [{ dogId, score }] });

    const { items } = await owner.ok.get('/seasons/2026/dogs');

    expect(items).toMatchObject([{ outingCount: 3, meanScore: 2, recentScores: [4, 0] }]);
  });

  test('a dog that has not run this season keeps the day of its last outing', async () => {
    const { owner, dogId } = await createOwnerWithDog();
    await createOuting(owner, { date: '2026-03-28', dogs: [{ dogId, score: 3 }] });

    const { items } = await owner.ok.get('/seasons/2026/dogs');

    expect(items).toMatchObject([{ outingCount: 0, meanScore: null, lastOutOn: '2026-03-28' }]);
  });

  test('a dog that is gone is listed only in the seasons in which it ran', async () => {
    const { owner, dogId } = await createOwnerWithDog({ status: 'dead' });
    await createOuting(owner, { date: '2026-03-28', dogs: [{ dogId }] });

    expect((await owner.ok.get('/seasons/2025/dogs')).items).toMatchObject([{ dogId }]);
    expect((await owner.ok.get('/seasons/2026/dogs')).items).toEqual([]);
  });

  test('an outing whose date is edited moves to its new season', async () => {
    const { owner, dogId } = await createOwnerWithDog();
    const outing = await createOuting(owner, { dogs: [{ dogId, score: 3 }] });
    await updateOuting(owner, outing.id, { date: '2026-06-30' });

    expect((await owner.ok.get('/seasons/2025/dogs')).items).toMatchObject([{ outingCount: 1 }]);
    expect((await owner.ok.get('/seasons/2026/dogs')).items).toMatchObject([{ outingCount: 0 }]);
  });

  test("a team's table lists a shared dog before its first outing", async () => {
    const { author, teamId } = await createTeamWithDog(api);

    const { items } = await author.ok.get(`/seasons/2026/dogs?teamId=${teamId}`);

    expect(items).toMatchObject([{ name: 'Sonate', outingCount: 0, recentScores: [] }]);
  });

  test("a former dog leaves the team's table", async () => {
    const { author, owner, teamId, dogId } = await createTeamWithDog(api);
    await createOuting(author, { teamId, dogs: [{ dogId, score: 5 }] });
    await unshareDog(owner, teamId, dogId);

    expect((await author.ok.get(`/seasons/2026/dogs?teamId=${teamId}`)).items).toEqual([]);
  });
});

describe('drafts', () => {
  test('a draft counts neither for its author nor for its dogs', async () => {
    const { author, owner } = await createDraftWithDog();

    expect(await author.ok.get('/seasons/2026')).toMatchObject({
      current: { outingCount: 0 },
      firstSeason: null,
    });
    expect((await owner.ok.get('/seasons/2026/dogs')).items).toMatchObject([
      { outingCount: 0, lastOutOn: null },
    ]);
  });

  test('a draft counts once it is saved, even unchanged', async () => {
    const { author, owner, draftId } = await createDraftWithDog();
    await updateOuting(author, draftId, {});

    expect((await owner.ok.get('/seasons/2026/dogs')).items).toMatchObject([{ outingCount: 1 }]);
  });
});

describe('what a teammate may count', () => {
  test.each(['own', 'team'])(
    "a hidden place and bag stay out of a teammate's %s totals",
    async (scope) => {
      const { author, owner, teamId, dogId } = await createTeamWithDog(api);
      await createOuting(author, {
        teamId,
        dogs: [{ dogId }],
        ...LES_VANS,
        ...BAG,
        hidePlace: true,
        hideBag: true,
      });

      const { current } = await owner.ok.get(
        `/seasons/2026${scope === 'team' ? `?teamId=${teamId}` : ''}`,
      );

      expect(current).toMatchObject({ outingCount: 1, partlyHiddenCount: 1, startedCount: 0 });
      expect(JSON.stringify(current)).not.toMatch(/Les Vans|wild_boar/);
    },
  );

  test('a hidden bag stays out of the bag of a visible place', async () => {
    const { author, owner, teamId } = await createTeamWithDog(api);
    await createOuting(author, { teamId, ...LES_VANS, ...BAG, hideBag: true });

    const { current } = await owner.ok.get(`/seasons/2026?teamId=${teamId}`);

    expect(current.places).toMatchObject([{ name: 'Les Vans', outingCount: 1, bag: [] }]);
  });

  test("a hidden place stays out of a dog's outings", async () => {
    const { author, owner, teamId, dogId } = await createTeamWithDog(api);
    await createOuting(author, { teamId, dogs: [{ dogId }], ...LES_VANS, hidePlace: true });

    const { items } = await owner.ok.get(`/dogs/${dogId}/seasons/2026/outings`);

    expect(items).toMatchObject([{ outing: { placeName: null } }]);
  });

  test('an outing that the owner can no longer see gives only its date and score', async () => {
    const { author, owner, teamId, dogId } = await createTeamWithDog(api);
    await createOuting(author, { teamId, game: 'hare', dogs: [{ dogId, score: 5 }] });
    await removeMember(author, teamId, owner);

    const dogOutings = await owner.ok.get(`/dogs/${dogId}/seasons/2026/outings`);
    const pack = await owner.ok.get('/seasons/2026/dogs');

    expect(dogOutings.items).toEqual([{ date: TEST_DAY, score: 5, outing: null }]);
    expect(pack.items).toMatchObject([{ outingCount: 1, meanScore: 5, bestDogCount: 0 }]);
  });

  test.each(['', '/dogs', '/book'])(
    'an invited user gets no /seasons/2026%s of the team',
    async (suffix) => {
      const { author, teamId } = await createTeamWithDog(api);
      const invitedUser = await api.createUser();
      await inviteMember(author, teamId, invitedUser);

      expect((await invitedUser.get(`/seasons/2026${suffix}?teamId=${teamId}`)).status).toBe(404);
    },
  );
});

test("the first season goes back to a dog's first outing with a teammate", async () => {
  const { author, owner, teamId, dogId } = await createTeamWithDog(api);
  await createOuting(author, { date: '2024-06-30', teamId, dogs: [{ dogId }] });
  await createOuting(owner);

  expect((await owner.ok.get('/seasons/2026')).firstSeason).toBe(2023);
});

test.each(['/seasons/26', '/seasons/2026?teamId=1', '/seasons/2026/book?chip=yes'])(
  '%s is refused as invalid',
  async (path) => {
    const user = await api.createUser();

    expect((await user.get(path)).body.code).toBe('validation_failed');
  },
);
