import { beforeEach, expect, test } from 'vitest';
import { listInbox, registerDevice } from '../support/notifications.ts';
import { createOuting } from '../support/outings.ts';
import { addComment, addFollower, blockHunter, requestFollow } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let author: TestUser;
let reader: TestUser;
let outingId: string;

beforeEach(async () => {
  [author, reader] = await Promise.all([api.createUser(), api.createUser()]);
  outingId = (await createOuting(author, { visibility: 'public' })).id;
  await registerDevice(author);
});

async function followLikeAndComment() {
  await requestFollow(reader, author);
  await reader.ok.put(`/outings/${outingId}/like`);
  await addComment(reader, outingId);
}

async function listInboxEvents(user: TestUser) {
  return (await listInbox(user)).map(({ event }) => event).sort();
}

async function listPushEvents(user: TestUser) {
  await api.runJobs();
  return api.notifier
    .getPushesTo(user.id)
    .map((push) => push.event)
    .sort();
}

test('requests, likes and comments reach the inbox', async () => {
  await followLikeAndComment();

  expect(await listInboxEvents(author)).toEqual(['comment', 'follow-request', 'like']);
});

test('requests and comments are pushed, and likes are not', async () => {
  await followLikeAndComment();

  expect(await listPushEvents(author)).toEqual(['comment', 'follow-request']);
});

test('nothing is pushed to a user who turned social pushes off', async () => {
  await author.ok.patch('/me', { allowsSocialPush: false });
  await followLikeAndComment();

  expect(await listPushEvents(author)).toEqual([]);
});

test('an edited comment is not pushed again', async () => {
  const comment = await addComment(reader, outingId);
  await api.runJobs();
  await reader.ok.put(`/outings/${outingId}/comments/${comment.id}`, { text: 'Edited' });

  expect(await listPushEvents(author)).toEqual(['comment']);
});

test('an approval reaches the inbox of the requester', async () => {
  await addFollower(author, reader);

  expect(await listInboxEvents(reader)).toEqual(['follow-approved']);
});

test('a deleted comment leaves the inbox', async () => {
  const comment = await addComment(reader, outingId);
  await reader.ok.delete(`/outings/${outingId}/comments/${comment.id}`);

  expect(await listInboxEvents(author)).toEqual([]);
});

test("a blocked user's notifications leave the inbox", async () => {
  await followLikeAndComment();
  await blockHunter(author, reader);

  expect(await listInboxEvents(author)).toEqual([]);
});
