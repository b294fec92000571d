import { describe, expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createOuting, LES_VANS } from '../support/outings.ts';
import { listIds, listPageIds } from '../support/social.ts';
import { createTeamWithMember } from '../support/team-fixtures.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

async function createTeammates() {
  const { admin: user, member: teammate, teamId } = await createTeamWithMember(api);
  return { user, teammate, teamId };
}

describe('list', () => {
  test("it holds the user's and the team's outings, newest first, and no others", async () => {
    const { user, teammate, teamId } = await createTeammates();
    const oldest = await createOuting(user, { date: '2026-12-01', teamId });
    const newest = await createOuting(user, { date: '2027-01-05' });
    const signed = await createOuting(teammate, { date: '2026-12-20', teamId });
    await createOuting(teammate, { visibility: 'public' });

    expect(await listIds(user, '/outings')).toEqual([newest.id, signed.id, oldest.id]);
  });

  test('paging neither repeats nor skips outings of the same day', async () => {
    const { user, teammate, teamId } = await createTeammates();
    const outings = await Promise.all(
      Array.from({ length: 55 }, (_item, index) =>
        createOuting(index % 2 ? user : teammate, { teamId }),
      ),
    );

    const pages = await listPageIds(user, '/outings');

    expect(pages.map((page) => page.length)).toEqual([50, 5]);
    expect(pages.flat().sort()).toEqual(outings.map(({ id }) => id).sort());
  });

  test('the dog, game and season filters combine', async () => {
    const user = await api.createUser();
    const dog = await createDog(user);
    const fields = { date: '2026-07-01', game: 'hare', dogs: [{ dogId: dog.id }] };
    const match = await createOuting(user, fields);
    await createOuting(user, { ...fields, date: '2026-06-30' });
    await createOuting(user, { ...fields, game: 'fox' });
    await createOuting(user, { ...fields, dogs: [] });

    const ids = await listIds(user, `/outings?dogId=${dog.id}&game=hare&season=2026`);

    expect(ids).toEqual([match.id]);
  });

  test('a card names the best dog and counts the others', async () => {
    const user = await api.createUser();
    const dogs = [
      { dogId: (await createDog(user)).id, score: 3 },
      { dogId: (await createDog(user, { name: 'Sonate' })).id, score: 5 },
    ];
    await createOuting(user, { dogs });

    const { items } = await user.ok.get('/outings');

    expect(items).toMatchObject([{ dogCount: 2, bestDog: { name: 'Sonate', score: 5 } }]);
  });

  test('a story excerpt is cut between characters', async () => {
    const user = await api.createUser();
    await createOuting(user, { story: `a${'🐗'.repeat(300)}` });

    const { items } = await user.ok.get('/outings');

    expect(items[0].storyExcerpt).toBe(`a${'🐗'.repeat(279)}…`);
  });

  test('the filter options are the seasons and game of the listed outings', async () => {
    const { user, teammate, teamId } = await createTeammates();
    await createOuting(user, { date: '2024-10-01', game: 'hare' });
    await createOuting(user, { date: '2026-10-01', game: 'hare', teamId });
    await createOuting(teammate, { game: 'fox', teamId });
    await createOuting(teammate, { game: 'rabbit' });

    expect(await user.ok.get('/outing-filters')).toEqual({
      seasons: [
        { season: 2026, outingCount: 2 },
        { season: 2024, outingCount: 1 },
      ],
      games: ['fox', 'hare'],
    });
  });

  test('a game typed in two cases is one filter option', async () => {
    const user = await api.createUser();
    await createOuting(user, { date: '2026-10-01', game: 'bécasse' });
    await createOuting(user, { game: 'Bécasse' });

    expect((await user.ok.get('/outing-filters')).games).toEqual(['Bécasse']);
  });
});

describe('suggestions', () => {
  test("they come from the user's own outings, most recent first", async () => {
    const { user, teammate, teamId } = await createTeammates();
    const last = await createOuting(user, { ...LES_VANS, date: '2027-01-05', game: 'wild_boar' });
    await createOuting(user, { placeName: 'Païolive', date: '2026-12-01', game: 'hare' });
    await createOuting(user, { ...LES_VANS, date: '2026-11-01', game: 'wild_boar' });
    await createOuting(teammate, { placeName: 'Banne', game: 'fox', teamId });

    expect(await user.ok.get('/outing-suggestions')).toMatchObject({
      lastOuting: { id: last.id },
      places: [{ name: 'Les Vans', lat: LES_VANS.lat }, { name: 'Païolive' }],
      games: ['wild_boar', 'hare'],
    });
  });

  test('a name typed without coordinates gives way to the located place', async () => {
    const user = await api.createUser();
    await createOuting(user, { ...LES_VANS, date: '2026-12-01' });
    await createOuting(user, { placeName: 'Les Vans' });

    const { places } = await user.ok.get('/outing-suggestions');

    expect(places).toMatchObject([{ name: 'Les Vans', lat: LES_VANS.lat }]);
  });
});

test('the latest outings are the first five of the list, in full', async () => {
  const { admin, member, teamId } = await createTeamWithMember(api);
  for (const author of [admin, admin, admin, admin, admin, member]) {
    await createOuting(author, { teamId, privateNotes: 'Cold scent' });
  }

  const { items } = await admin.ok.get('/latest-outings');

  const ids = (await listIds(admin, '/outings')).slice(0, 5);
  expect(items).toEqual(await Promise.all(ids.map((id) => admin.ok.get(`/outings/${id}`))));
});
