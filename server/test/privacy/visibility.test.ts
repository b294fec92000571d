import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createPhoto } from '../support/media-files.ts';
import { fetchSignedUrl, uploadMedia } from '../support/media.ts';
import { createOuting, updateOuting } from '../support/outings.ts';
import { addComment, addFollower, listIds } from '../support/social.ts';
import { setUpTestApi, type TestUser } from '../support/test-api.ts';

const api = setUpTestApi();

/** Resolves to whether each way to the outing is open to `reader`. */
async function checkAccess(reader: TestUser, authorId: string, outingId: string, mediaUrl: string) {
  const path = `/outings/${outingId}`;
  const isListed = async (listPath: string) => (await listIds(reader, listPath)).includes(outingId);
  const isFound = async (response: Promise<{ status: number }>) => (await response).status !== 404;
  return {
    detail: await isFound(reader.get(path)),
    feed: await isListed('/feed'),
    followingFeed: await isListed('/feed?scope=following'),
    profile: await isListed(`/hunters/${authorId}/outings`),
    inbox: JSON.stringify(await reader.ok.get('/notifications')).includes(outingId),
    counts: await isFound(reader.get(`${path}/reactions`)),
    likes: await isFound(reader.get(`${path}/likes`)),
    comments: await isFound(reader.get(`${path}/comments`)),
    liking: await isFound(reader.put(`${path}/like`)),
    commenting: await isFound(reader.put(`${path}/comments/${randomUUID()}`, { text: 'Bravo' })),
    mediaUrl: await isFound(fetchSignedUrl(api, mediaUrl)),
  };
}

test('a public outing that turns private is gone at once from everywhere', async () => {
  const [author, reader] = await Promise.all([api.createUser(), api.createUser()]);
  await addFollower(author, reader);
  const { id: outingId } = await createOuting(author, { visibility: 'public' });
  await uploadMedia(api, author, { kind: 'photo', outingId }, await createPhoto());
  const { media } = await reader.ok.get(`/outings/${outingId}`);
  // Only an outing's author is notified of it, so the inbox's own check needs a planted row.
  const { id: commentId } = await addComment(author, outingId);
  await api.db
    .insertInto('notifications')
    .values({
      userId: reader.id,
      event: 'comment',
      actorId: author.id,
      outingId,
      commentId,
      sentAt: api.clock.now(),
    })
    .execute();

  const before = await checkAccess(reader, author.id, outingId, media[0].url);
  await updateOuting(author, outingId, { visibility: 'private' });
  const after = await checkAccess(reader, author.id, outingId, media[0].url);

  expect(before).toEqual(mapValues(before, () => true));
  expect(after).toEqual(mapValues(before, () => false));
});
