import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { convertMeet, createMeet } from '../support/meets.ts';
import { createOuting, LES_VANS, TEST_DAY, updateOuting } from '../support/outings.ts';
import { listIds } from '../support/social.ts';
import { addMember, createTeam, removeMember, shareDog, unshareDog } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';

const api = setUpTestApi();

/** `fields` make a team outing with the author's Tambour and the admin's Sultan, the best dog. */
async function createSharedPack() {
  const [admin, author] = [await api.createUser(), await api.createUser()];
  const { id: teamId } = await createTeam(admin);
  await addMember(admin, teamId, author);
  const ownDog = await createDog(author, { name: 'Tambour' });
  const sharedDog = await createDog(admin, { name: 'Sultan', breed: 'Poitevin' });
  await shareDog(admin, teamId, sharedDog.id);
  const dogs = [
    { dogId: ownDog.id, score: 3 },
    { dogId: sharedDog.id, score: 5 },
  ];
  return { admin, author, teamId, sharedDog, fields: { date: TEST_DAY, teamId, dogs } };
}

describe('hidden fields', () => {
  const bag = [{ species: 'hare', count: 2 }];

  async function getAsStranger(fields: object) {
    const outing = await createOuting(await api.createUser(), { visibility: 'public', ...fields });
    return (await api.createUser()).ok.get(`/outings/${outing.id}`);
  }

  test('others get the place and the bag unless they are hidden', async () => {
    expect(await getAsStranger({ ...LES_VANS, bag })).toMatchObject({ ...LES_VANS, bag });
  });

  test.each([
    [
      { hidePlace: true },
      ['placeName', 'commune', 'department', 'lat', 'lon', 'weather', 'daylight'],
    ],
    [{ hideBag: true }, ['bag', 'animalsStarted']],
    [{}, ['privateNotes', 'status', 'revision', 'draftId']],
  ])('with %j, others get none of %j', async (flags, hiddenKeys) => {
    const outing = await getAsStranger({ ...LES_VANS, bag, ...flags });

    expect(hiddenKeys.filter((key) => key in outing)).toEqual([]);
  });

  test('outings that differ only by a hidden place are the same to a stranger', async () => {
    const [author, stranger] = [await api.createUser(), await api.createUser()];
    const fields = { visibility: 'public', hidePlace: true };
    const unlocated = await createOuting(author, fields);
    const located = await updateOuting(author, (await createOuting(author, fields)).id, LES_VANS);

    expect(await stranger.ok.get(`/outings/${located.id}`)).toEqual({
      ...(await stranger.ok.get(`/outings/${unlocated.id}`)),
      id: located.id,
    });
  });

  test('the author still gets the hidden fields', async () => {
    const fields = { ...LES_VANS, bag, hidePlace: true, hideBag: true };

    expect(await createOuting(await api.createUser(), fields)).toMatchObject(fields);
  });

  test('the preview of a public outing is what a stranger gets', async () => {
    const { author, fields } = await createSharedPack();
    const { id } = await createOuting(author, { ...fields, visibility: 'public', hidePlace: true });
    const expected = await (await api.createUser()).ok.get(`/outings/${id}`);

    expect(await author.ok.get(`/outings/${id}/preview`)).toEqual(expected);
  });

  test('the preview of a private team outing is what a teammate gets', async () => {
    const { admin, author, fields } = await createSharedPack();
    const { id } = await createOuting(author, { ...fields, ...LES_VANS, hideBag: true });
    const expected = await admin.ok.get(`/outings/${id}`);

    expect(await author.ok.get(`/outings/${id}/preview`)).toEqual(expected);
  });
});

describe('team outings', () => {
  const refusedSharedDog = { 'dogs.1.dogId': { code: 'dog_unavailable' } };

  test("a teammate's dog is refused in an outing that the team does not sign", async () => {
    const { author, fields } = await createSharedPack();

    const response = await author.put(`/outings/${randomUUID()}`, { ...fields, teamId: null });

    expect([response.status, response.body.fields]).toEqual([422, refusedSharedDog]);
  });

  test('a dog shared with one team is refused in the outing of another', async () => {
    const { author, fields } = await createSharedPack();
    const { id: teamId } = await createTeam(author);

    const response = await author.put(`/outings/${randomUUID()}`, { ...fields, teamId });

    expect(response.body.fields).toEqual(refusedSharedDog);
  });

  test('a refusal names only the dog whose share was withdrawn', async () => {
    const { admin, author, teamId, sharedDog, fields } = await createSharedPack();
    await unshareDog(admin, teamId, sharedDog.id);

    const response = await author.put(`/outings/${randomUUID()}`, fields);

    expect(response.body.fields).toEqual(refusedSharedDog);
  });

  test('a refusal names only the dog that was deleted', async () => {
    const { admin, author, sharedDog, fields } = await createSharedPack();
    await admin.ok.delete(`/dogs/${sharedDog.id}`);

    const response = await author.put(`/outings/${randomUUID()}`, fields);

    expect(response.body.fields).toEqual(refusedSharedDog);
  });

  test('a removed member is refused the team and its dogs in one response', async () => {
    const { admin, author, teamId, fields } = await createSharedPack();
    await removeMember(admin, teamId, author);

    const response = await author.put(`/outings/${randomUUID()}`, fields);

    expect(response.body.fields).toEqual({
      teamId: { code: 'team_unavailable' },
      ...refusedSharedDog,
    });
  });

  test('an edit keeps a dog that is no longer shared, as a former dog', async () => {
    const { admin, author, teamId, sharedDog, fields } = await createSharedPack();
    const { id } = await createOuting(author, fields);
    await unshareDog(admin, teamId, sharedDog.id);

    const outing = await updateOuting(author, id, { ...fields, game: 'fox' });

    expect(outing.dogs[1]).toMatchObject({ display: 'former', name: null, breed: null, score: 5 });
  });

  test('an edit keeps a deleted dog, which stays the best dog', async () => {
    const { admin, author, sharedDog, fields } = await createSharedPack();
    const { id } = await createOuting(author, fields);
    await admin.ok.delete(`/dogs/${sharedDog.id}`);

    const outing = await updateOuting(author, id, { ...fields, game: 'fox' });

    expect(outing.dogs[1]).toMatchObject({ display: 'deleted', score: 5, isBest: true });
  });

  test('a removed member can still edit an outing signed earlier', async () => {
    const { admin, author, teamId, fields } = await createSharedPack();
    const { id } = await createOuting(author, fields);
    await removeMember(admin, teamId, author);

    expect(await updateOuting(author, id, { ...fields, game: 'fox' })).toMatchObject(fields);
  });

  test('the dog filter finds a former dog for its owner only', async () => {
    const { admin, author, teamId, sharedDog, fields } = await createSharedPack();
    const { id } = await createOuting(author, fields);
    await unshareDog(admin, teamId, sharedDog.id);

    expect(await listIds(admin, `/outings?dogId=${sharedDog.id}`)).toEqual([id]);
    expect(await listIds(author, `/outings?dogId=${sharedDog.id}`)).toEqual([]);
  });

  test("outside the team, nothing identifies another owner's dog", async () => {
    const { author, fields } = await createSharedPack();
    const { id } = await createOuting(author, { ...fields, visibility: 'public' });

    const outing = await (await api.createUser()).ok.get(`/outings/${id}`);

    expect(outing).toMatchObject({
      bestDogId: null,
      dogs: [{ name: 'Tambour' }, { display: 'teammate', dogId: null, name: null, breed: null }],
    });
  });

  test('outside the team, a dog is named if its owner allows it', async () => {
    const { admin, author, fields } = await createSharedPack();
    const { id } = await createOuting(author, { ...fields, visibility: 'public' });
    await admin.ok.patch('/me', { allowsDogNaming: true });

    const outing = await (await api.createUser()).ok.get(`/outings/${id}`);

    expect(outing.dogs[1]).toMatchObject({ name: 'Sultan', breed: 'Poitevin' });
  });

  test("outside the team, a suspended owner's dog is not named", async () => {
    const { admin, author, fields } = await createSharedPack();
    const { id } = await createOuting(author, { ...fields, visibility: 'public' });
    await admin.ok.patch('/me', { allowsDogNaming: true });
    await api.pool.query('update users set suspended_at = now() where id = $1', [admin.id]);

    const outing = await (await api.createUser()).ok.get(`/outings/${id}`);

    expect(outing.dogs[1]).toMatchObject({ display: 'teammate', name: null });
  });

  test('a meet report is listed for the team only once it is saved, even unchanged', async () => {
    const { admin, author: member, teamId } = await createSharedPack();
    const meet = await createMeet(admin, teamId, { date: TEST_DAY });
    const outingId = await convertMeet(admin, meet.id);
    expect(await listIds(member, '/outings')).toEqual([]);

    await updateOuting(admin, outingId, {});

    expect(await listIds(member, '/outings')).toEqual([outingId]);
  });

  test('a meet report cannot be signed once its author has left the team', async () => {
    const { admin, author: member, teamId } = await createSharedPack();
    const meet = await createMeet(admin, teamId, { date: TEST_DAY });
    const outingId = await convertMeet(admin, meet.id);
    await admin.ok.put(`/teams/${teamId}/admin`, { userId: member.id });
    await removeMember(member, teamId, admin);

    const response = await admin.put(`/outings/${outingId}`, { teamId });

    expect(response.body.fields).toEqual({ teamId: { code: 'team_unavailable' } });
  });
});
