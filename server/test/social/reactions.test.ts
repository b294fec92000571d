import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createOuting } from '../support/outings.ts';
import { addComment, listIds, listPageIds } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();
let author: TestUser;
let reader: TestUser;
let outingId: string;
let commentsPath: string;
let commentPath: string;

beforeEach(async () => {
  [author, reader] = await Promise.all([api.createUser(), api.createUser()]);
  outingId = (await createOuting(author, { visibility: 'public' })).id;
  commentsPath = `/outings/${outingId}/comments`;
  commentPath = `${commentsPath}/${randomUUID()}`;
});

test('a like sent twice counts once', async () => {
  await reader.ok.put(`/outings/${outingId}/like`);
  await reader.ok.put(`/outings/${outingId}/like`);

  expect(await author.ok.get(`/outings/${outingId}/reactions`)).toMatchObject({
    likeCount: 1,
    liked: false,
  });
});

test("removing a like leaves other users' likes", async () => {
  await author.ok.put(`/outings/${outingId}/like`);
  await reader.ok.put(`/outings/${outingId}/like`);
  await reader.ok.delete(`/outings/${outingId}/like`);

  expect(await listIds(reader, `/outings/${outingId}/likes`)).toEqual([author.id]);
});

test('a comment sent three times at once is stored once, and is not marked as edited', async () => {
  await Promise.all([1, 2, 3].map(() => reader.ok.put(commentPath, { text: 'Belle menée' })));

  expect((await author.ok.get(commentsPath)).items).toMatchObject([
    { text: 'Belle menée', isEdited: false, author: { id: reader.id } },
  ]);
});

test('a comment changed by its writer is marked as edited', async () => {
  await reader.ok.put(commentPath, { text: 'Bravi' });

  expect(await reader.ok.put(commentPath, { text: 'Bravo' })).toMatchObject({
    text: 'Bravo',
    isEdited: true,
  });
});

test("the outing's author cannot edit another user's comment", async () => {
  await reader.ok.put(commentPath, { text: 'Bravo' });

  expect((await author.put(commentPath, { text: 'Forged' })).status).toBe(404);
});

test("the outing's author deletes any comment", async () => {
  await reader.ok.put(commentPath, { text: 'Bravo' });
  await author.ok.delete(commentPath);

  expect(await listIds(reader, commentsPath)).toEqual([]);
});

test('a reader deletes their own comment', async () => {
  const { id } = await addComment(reader, outingId);

  expect((await reader.delete(`${commentsPath}/${id}`)).status).toBe(204);
});

test("a reader cannot delete another user's comment", async () => {
  const { id } = await addComment(author, outingId);

  expect((await reader.delete(`${commentsPath}/${id}`)).status).toBe(404);
});

test('a late retry does not restore a deleted comment', async () => {
  await reader.ok.put(commentPath, { text: 'Bravo' });
  await author.ok.delete(commentPath);

  expect((await reader.put(commentPath, { text: 'Bravo' })).status).toBe(404);
});

test.each([
  [' \n ', { code: 'required' }],
  ['x'.repeat(1001), { code: 'too_long', limit: 1000 }],
])('a blank or overlong comment is refused (%#)', async (text, expected) => {
  const { status, body } = await reader.put(commentPath, { text });

  expect([status, body.fields]).toEqual([400, { text: expected }]);
});

test('comments are paged newest first', async () => {
  const comments = Array.from({ length: 55 }, (_, index) => ({
    id: randomUUID(),
    outingId,
    userId: reader.id,
    text: 'Bravo',
    createdAt: new Date(Date.UTC(2027, 0, 8, 0, -index)),
  }));
  await api.db.insertInto('comments').values(comments).execute();

  const ids = comments.map(({ id }) => id);
  expect(await listPageIds(author, commentsPath)).toEqual([ids.slice(0, 50), ids.slice(50)]);
});

test('a 31st comment in ten minutes is refused', async () => {
  await Promise.all(Array.from({ length: 30 }, () => addComment(reader, outingId)));

  expect((await reader.put(commentPath, { text: 'Bravo' })).status).toBe(429);
});
