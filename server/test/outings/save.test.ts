import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createOuting, LES_VANS, TEST_DAY, updateOuting } from '../support/outings.ts';
import { listIds } from '../support/social.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

const createPath = () => `/outings/${randomUUID()}`;

describe('fields', () => {
  test('an outing returns everything that was entered', async () => {
    const user = await api.createUser();
    const [first, second] = [await createDog(user), await createDog(user)];
    const fields = {
      ...LES_VANS,
      date: '2027-01-07',
      start: '08:30',
      end: '13:00',
      kind: 'followed_hunt',
      huntName: 'Équipage de Mercoire',
      game: 'Chamois',
      bag: [
        { species: 'wild_boar', count: 999 },
        { species: 'Chamois', count: 0 },
      ],
      animalsStarted: 3,
      dogs: [
        { dogId: second.id, score: null },
        { dogId: first.id, score: 0 },
      ],
      story: '<b>Voie froide</b>\n« Tayaut ! »',
      privateNotes: 'Boiterie à surveiller',
    };

    const { id } = await createOuting(user, fields);

    expect(await user.ok.get(`/outings/${id}`)).toMatchObject(fields);
  });

  test('a new outing is private and needs only a date', async () => {
    const outing = await createOuting(await api.createUser());

    expect(outing).toMatchObject({ visibility: 'private', status: 'saved', revision: 1, dogs: [] });
  });

  test('an outing as returned is accepted as the body of an edit', async () => {
    const author = await api.createUser();
    const outing = await createOuting(author, { dogs: [{ dogId: (await createDog(author)).id }] });

    const edited = await author.ok.put(`/outings/${outing.id}`, { ...outing, game: 'fox' });

    expect(edited).toEqual({ ...outing, game: 'fox', revision: 2 });
  });

  test('an update keeps the fields left out and clears those set to null', async () => {
    const user = await api.createUser();
    const bag = [{ species: 'hare', count: 1 }];
    const { id } = await createOuting(user, { game: 'hare', story: 'Belle menée', bag });

    const outing = await updateOuting(user, id, { story: null, bag: null });

    expect(outing).toMatchObject({ date: TEST_DAY, game: 'hare', story: null, bag: [] });
  });

  const dogId = randomUUID();
  const tooManyDogs = Array.from({ length: 201 }, () => ({ dogId: randomUUID() }));
  test.each([
    ['date', { code: 'required' }, { date: undefined }],
    ['date', { code: 'invalid_date' }, { date: '2026-02-30' }],
    ['date', { code: 'date_in_future' }, { date: '2027-01-09' }],
    ['start', { code: 'invalid_time' }, { start: '24:00' }],
    ['end', { code: 'end_before_start' }, { start: '09:00', end: '09:00' }],
    ['lon', { code: 'required' }, { lat: 44 }],
    ['bag.0.count', { code: 'too_large', limit: 999 }, { bag: [{ species: 'fox', count: 1000 }] }],
    ['bag.0.count', { code: 'too_small', limit: 0 }, { bag: [{ species: 'fox', count: -1 }] }],
    ['dogs.0.score', { code: 'invalid_score' }, { dogs: [{ dogId, score: 6 }] }],
    ['dogs.0.score', { code: 'invalid_score' }, { dogs: [{ dogId, score: 2.5 }] }],
    ['dogs', { code: 'duplicate_dog' }, { dogs: [{ dogId }, { dogId: dogId.toUpperCase() }] }],
    ['dogs', { code: 'too_many', limit: 200 }, { dogs: tooManyDogs }],
    ['story', { code: 'too_long', limit: 10_000 }, { story: 'a'.repeat(10_001) }],
  ])('%s is refused with %j', async (field, expectedError, fields) => {
    const user = await api.createUser();

    const response = await user.put(createPath(), { date: TEST_DAY, ...fields });

    expect([response.status, response.body.fields]).toEqual([400, { [field]: expectedError }]);
  });

  test('a new end time is checked against the stored start time', async () => {
    const user = await api.createUser();
    const { id } = await createOuting(user, { start: '09:00' });

    const response = await user.put(`/outings/${id}`, { revision: 1, end: '08:00' });

    expect(response.body.fields).toEqual({ end: { code: 'end_before_start' } });
  });

  test.each([
    ['Europe/Paris', 200],
    ['America/Martinique', 400],
  ])('at 22:30 UTC on 30 June, an outing of 1 July in %s gets %i', async (timeZone, expected) => {
    api.clock.setTime('2027-06-30T22:30:00Z');
    const user = await api.createUser({ timeZone });

    expect((await user.put(createPath(), { date: '2027-07-01' })).status).toBe(expected);
  });

  test('publishing again keeps the time of the first publication', async () => {
    const user = await api.createUser();
    const { id } = await createOuting(user);
    api.clock.setTime('2027-01-08T15:00:00Z');
    await updateOuting(user, id, { visibility: 'followers' });
    api.clock.advanceMinutes(60);
    await updateOuting(user, id, { visibility: 'private' });

    const outing = await updateOuting(user, id, { visibility: 'public' });

    expect(outing.publishedAt).toBe('2027-01-08T15:00:00.000Z');
  });
});

describe('retries and revisions', () => {
  test('the same request sent ten times at once makes one outing', async () => {
    const user = await api.createUser();
    const path = createPath();
    const dogs = [{ dogId: (await createDog(user)).id, score: 4 }];
    const body = { ...LES_VANS, date: TEST_DAY, story: ' Belle menée ', dogs };

    const outings = await Promise.all(Array.from({ length: 10 }, () => user.ok.put(path, body)));

    expect(outings.map((outing) => outing.revision)).toEqual(Array(10).fill(1));
    expect(await listIds(user, '/outings')).toHaveLength(1);
  });

  test('an edit whose response was lost succeeds when sent again', async () => {
    const user = await api.createUser();
    const path = `/outings/${(await createOuting(user)).id}`;
    await user.ok.put(path, { revision: 1, game: 'fox' });

    const outing = await user.ok.put(path, { revision: 1, game: 'fox' });

    expect(outing).toMatchObject({ game: 'fox', revision: 2 });
  });

  test.each([1, undefined])(
    'an edit of revision %s gets 409 with the stored revision 2',
    async (revision) => {
      const user = await api.createUser();
      const { id } = await createOuting(user);
      const current = await updateOuting(user, id, { game: 'fox', draftId: randomUUID() });

      const response = await user.put(`/outings/${id}`, { revision, game: 'hare' });

      expect(response).toMatchObject({ status: 409, body: { code: 'outing_conflict', current } });
    },
  );

  test('of several concurrent edits of one revision, exactly one is stored', async () => {
    const user = await api.createUser();
    const path = `/outings/${(await createOuting(user)).id}`;

    const responses = await Promise.all(
      ['fox', 'hare', 'rabbit'].map((species) =>
        user.put(path, { revision: 1, game: species, bag: [{ species, count: 1 }] }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await user.ok.get(path)).toEqual(responses.find(({ status }) => status === 200)?.body);
  });

  test('a late retry does not bring back a deleted outing', async () => {
    const user = await api.createUser();
    const path = `/outings/${(await createOuting(user)).id}`;
    await user.ok.delete(path);

    expect((await user.put(path, { date: TEST_DAY })).status).toBe(404);
    expect(await listIds(user, '/outings')).toEqual([]);
  });

  test('retries that race with the deletion do not bring the outing back', async () => {
    const user = await api.createUser();
    const path = `/outings/${(await createOuting(user)).id}`;
    const retrySave = () => user.put(path, { date: TEST_DAY });

    await Promise.all([retrySave(), user.ok.delete(path), retrySave(), retrySave()]);

    expect((await user.get(path)).status).toBe(404);
  });

  test("another user's outing can be neither changed nor deleted", async () => {
    const [author, stranger] = [await api.createUser(), await api.createUser()];
    const outing = await createOuting(author, { visibility: 'public' });
    const path = `/outings/${outing.id}`;

    const responses = [
      await stranger.put(path, { revision: 1, date: TEST_DAY, game: 'fox' }),
      await stranger.put(`${path}/weather`, { tempC: 1, condition: 'fog', windKph: 0 }),
      await stranger.delete(path),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect(await author.ok.get(path)).toEqual(outing);
  });
});

describe('best dog', () => {
  async function createTiedDogs() {
    const user = await api.createUser();
    const [first, second] = [await createDog(user), await createDog(user)];
    const dogs = [first, second].map((dog) => ({ dogId: dog.id, score: 4 }));
    const rateSecondDog = (season: number) =>
      user.ok.put(`/dogs/${second.id}/aptitudes/${season}`, { stamina: 3 });
    return { user, first, second, dogs, rateSecondDog };
  }

  test("a tie uses the stamina of the outing's season", async () => {
    const { user, first, second, dogs, rateSecondDog } = await createTiedDogs();
    await rateSecondDog(2025);

    expect((await createOuting(user, { dogs, date: '2026-06-30' })).bestDogId).toBe(second.id);
    expect((await createOuting(user, { dogs, date: '2026-07-01' })).bestDogId).toBe(first.id);
  });

  test('it stands while the dogs and scores are unchanged', async () => {
    const { user, first, dogs, rateSecondDog } = await createTiedDogs();
    const { id } = await createOuting(user, { dogs });
    await rateSecondDog(2026);

    expect((await updateOuting(user, id, { dogs, game: 'fox' })).bestDogId).toBe(first.id);
  });

  test('it is computed again when the scores change', async () => {
    const { user, second, dogs, rateSecondDog } = await createTiedDogs();
    const { id } = await createOuting(user, { dogs });
    await rateSecondDog(2026);

    const rescoredDogs = dogs.map((dog) => ({ ...dog, score: 5 }));

    expect((await updateOuting(user, id, { dogs: rescoredDogs })).bestDogId).toBe(second.id);
  });

  test('there is none once every dog is deselected', async () => {
    const { user, dogs } = await createTiedDogs();
    const { id } = await createOuting(user, { dogs });

    expect((await updateOuting(user, id, { dogs: [] })).bestDogId).toBeNull();
  });
});
