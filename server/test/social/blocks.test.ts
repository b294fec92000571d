import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createOuting } from '../support/outings.ts';
import { addComment, addFollower, blockHunter, listIds } from '../support/social.ts';
import { addMember, createTeam, inviteMember } from '../support/teams.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let blocker: TestUser;
let blocked: TestUser;

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([api.createUser(), api.createUser()]);
});

async function addReactions(user: TestUser, outingId: string) {
  await user.ok.put(`/outings/${outingId}/like`);
  await addComment(user, outingId);
}

async function countReactions(viewer: TestUser, outingId: string) {
  const { likeCount, commentCount } = await viewer.ok.get(`/outings/${outingId}/reactions`);
  const likeIds = await listIds(viewer, `/outings/${outingId}/likes`);
  const commentIds = await listIds(viewer, `/outings/${outingId}/comments`);
  return [likeCount, commentCount, likeIds.length, commentIds.length];
}

test('a block hides each profile from the other user', async () => {
  await blockHunter(blocker, blocked);

  expect((await blocked.get(`/hunters/${blocker.id}`)).status).toBe(404);
  expect((await blocker.get(`/hunters/${blocked.id}`)).status).toBe(404);
});

test('a block ends follows both ways, and unblocking does not restore them', async () => {
  await addFollower(blocker, blocked);
  await addFollower(blocked, blocker);
  await blockHunter(blocker, blocked);
  await blocker.ok.delete(`/hunters/${blocked.id}/block`);

  expect(await blocker.ok.get(`/hunters/${blocked.id}`)).toMatchObject({
    outgoingFollow: null,
    incomingFollow: null,
  });
});

test('a follow sent at the same time as a block does not survive it', async () => {
  await blocker.ok.patch('/me', { acceptsAllFollowers: true });
  const followers = await Promise.all(Array.from({ length: 12 }, () => api.createUser()));

  for (const follower of followers) {
    await Promise.all([
      follower.put(`/hunters/${blocker.id}/follow`),
      blockHunter(blocker, follower),
    ]);
  }

  const follows = api.db.selectFrom('follows').selectAll().where('followeeId', '=', blocker.id);
  expect(await follows.execute()).toEqual([]);
});

test('a repeated block is listed once', async () => {
  await blockHunter(blocker, blocked);
  await blockHunter(blocker, blocked);

  expect(await listIds(blocker, '/me/relations/blocked')).toEqual([blocked.id]);
});

test('a block is not listed for the blocked user', async () => {
  await blockHunter(blocker, blocked);

  expect(await listIds(blocked, '/me/relations/blocked')).toEqual([]);
});

test('an author who publishes without having chosen a handle can be blocked', async () => {
  await api.db.updateTable('users').set({ handle: null }).where('id', '=', blocked.id).execute();
  const outing = await createOuting(blocked, { visibility: 'public' });
  await blockHunter(blocker, blocked);

  expect((await blocker.get(`/outings/${outing.id}`)).status).toBe(404);
});

test('a blocked user cannot lift the block', async () => {
  await blockHunter(blocker, blocked);
  await blocked.delete(`/hunters/${blocker.id}/block`);

  expect((await blocked.put(`/hunters/${blocker.id}/follow`)).status).toBe(404);
});

test("a block withdraws the other user's pending team invitation", async () => {
  await inviteMember(blocked, (await createTeam(blocked)).id, blocker);
  await blockHunter(blocker, blocked);

  expect((await blocker.ok.get('/team-invitations')).items).toEqual([]);
});

test("on a third user's outing, a blocked user's reactions are hidden from the blocker only", async () => {
  const author = await api.createUser();
  const outing = await createOuting(author, { visibility: 'public' });
  await addReactions(blocked, outing.id);
  await blockHunter(blocker, blocked);

  expect(await countReactions(blocker, outing.id)).toEqual([0, 0, 0, 0]);
  expect(await countReactions(author, outing.id)).toEqual([1, 1, 1, 1]);
});

test("blocking an outing's author hides the blocker's reactions to it from everyone", async () => {
  const outing = await createOuting(blocked, { visibility: 'public' });
  await addReactions(blocker, outing.id);
  await blockHunter(blocker, blocked);

  expect(await countReactions(await api.createUser(), outing.id)).toEqual([0, 0, 0, 0]);
});

test('inside a shared team, a block stops only likes and comments', async () => {
  const team = await createTeam(blocker);
  await addMember(blocker, team.id, blocked);
  const path = `/outings/${(await createOuting(blocker, { teamId: team.id })).id}`;
  await blockHunter(blocker, blocked);

  expect((await blocked.get(path)).status).toBe(200);
  expect((await blocked.ok.get(`${path}/reactions`)).canReact).toBe(false);
  expect((await blocked.put(`${path}/like`)).status).toBe(404);
  expect((await blocked.put(`${path}/comments/${randomUUID()}`, { text: 'Hi' })).status).toBe(404);
});

describe.each([
  { relation: 'teammate', join: addMember, status: 204 },
  { relation: 'user who is only invited', join: inviteMember, status: 404 },
])('a blocked $relation', ({ join, status }) => {
  beforeEach(async () => {
    await join(blocker, (await createTeam(blocker)).id, blocked);
    await blockHunter(blocker, blocked);
  });

  test(`gets ${status} for blocking the blocker`, async () => {
    expect((await blocked.put(`/hunters/${blocker.id}/block`)).status).toBe(status);
  });

  test(`gets ${status} for reporting the blocker`, async () => {
    const report = { subject: 'hunter', subjectId: blocker.id, reason: 'spam' };

    expect((await blocked.post('/reports', report)).status).toBe(status);
  });
});
