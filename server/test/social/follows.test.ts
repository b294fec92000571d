import { beforeEach, expect, test } from 'vitest';
import { listInbox } from '../support/notifications.ts';
import { createOuting } from '../support/outings.ts';
import { addFollower, listIds, requestFollow } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let hunter: TestUser;
let follower: TestUser;
let outingPath: string;

beforeEach(async () => {
  [hunter, follower] = await Promise.all([api.createUser(), api.createUser()]);
  outingPath = `/outings/${(await createOuting(hunter, { visibility: 'followers' })).id}`;
});

test('a pending follower does not see a followers outing', async () => {
  const profile = await follower.ok.put(`/hunters/${hunter.id}/follow`);

  expect(profile.outgoingFollow).toBe('pending');
  expect((await follower.get(outingPath)).status).toBe(404);
});

test('an approved follower sees a followers outing', async () => {
  await addFollower(hunter, follower);

  expect((await follower.get(outingPath)).status).toBe(200);
});

test('a removed follower no longer sees a followers outing', async () => {
  await addFollower(hunter, follower);
  await hunter.ok.delete(`/me/followers/${follower.id}`);

  expect((await follower.get(outingPath)).status).toBe(404);
});

test('following again after unfollowing needs a new approval', async () => {
  await addFollower(hunter, follower);
  await follower.ok.delete(`/hunters/${hunter.id}/follow`);
  await requestFollow(follower, hunter);

  expect((await follower.get(outingPath)).status).toBe(404);
});

test('a repeated request keeps the approval', async () => {
  await addFollower(hunter, follower);

  expect((await follower.ok.put(`/hunters/${hunter.id}/follow`)).outgoingFollow).toBe('approved');
});

test('a hunter who accepts everyone is followed at once', async () => {
  await hunter.ok.patch('/me', { acceptsAllFollowers: true });
  await requestFollow(follower, hunter);

  expect((await follower.get(outingPath)).status).toBe(200);
});

test('accepting everyone approves the waiting requests, and tells their senders', async () => {
  await requestFollow(follower, hunter);

  await hunter.ok.patch('/me', { acceptsAllFollowers: true });

  expect((await follower.get(outingPath)).status).toBe(200);
  expect(await listInbox(follower)).toMatchObject([{ event: 'follow-approved' }]);
});

test('a requester cannot approve their own request', async () => {
  await requestFollow(follower, hunter);

  expect((await follower.put(`/me/followers/${hunter.id}`)).status).toBe(404);
  expect((await follower.get(outingPath)).status).toBe(404);
});

test('a withdrawn request cannot be approved', async () => {
  await requestFollow(follower, hunter);
  await follower.ok.delete(`/hunters/${hunter.id}/follow`);

  expect((await hunter.put(`/me/followers/${follower.id}`)).status).toBe(404);
});

test('following oneself is refused', async () => {
  expect((await hunter.put(`/hunters/${hunter.id}/follow`)).status).toBe(400);
});

test('requests, followers and followed hunters are listed and counted apart', async () => {
  const [requester, followee] = await Promise.all([api.createUser(), api.createUser()]);
  await requestFollow(requester, hunter);
  await addFollower(hunter, follower);
  await addFollower(followee, hunter);

  expect(await listIds(hunter, '/me/relations/requests')).toEqual([requester.id]);
  expect(await listIds(hunter, '/me/relations/followers')).toEqual([follower.id]);
  expect(await listIds(hunter, '/me/relations/following')).toEqual([followee.id]);
  expect(await hunter.ok.get('/me/relations')).toEqual({
    requests: 1,
    followers: 1,
    following: 1,
    blocked: 0,
  });
});

test('a sixth request to one hunter in a day is refused', async () => {
  for (let count = 0; count < 5; count++) await requestFollow(follower, hunter);

  expect((await follower.put(`/hunters/${hunter.id}/follow`)).status).toBe(429);
});

test('a 61st follow request in an hour is refused', async () => {
  await Promise.all(
    Array.from({ length: 60 }, () => follower.put(`/hunters/${crypto.randomUUID()}/follow`)),
  );

  expect((await follower.put(`/hunters/${hunter.id}/follow`)).status).toBe(429);
});
