import { afterEach, expect, test, vi } from 'vitest';
import { createPhoto, PDF, readFixture, WEB_PAGE } from '../support/media-files.ts';
import { attemptUpload, reserveMedia, uploadMedia } from '../support/media.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { createAuthor } from './create-author.ts';

const api = setUpTestApi();
const PHOTO = await createPhoto();

afterEach(() => vi.restoreAllMocks());

test('deleting one photo removes its files and leaves the others', async () => {
  const author = await createAuthor(api);
  const kept = await author.uploadFile('photo', PHOTO);
  const keptKeys = await author.listStoredKeys();
  const removed = await author.uploadFile('photo', PHOTO);
  await author.ok.delete(`/media/${removed.id}`);
  await api.runJobs();

  expect((await author.ok.get(`/outings/${author.outingId}`)).media).toMatchObject([kept]);
  expect(await author.listStoredKeys()).toEqual(keptKeys);
});

test('only the owner deletes a photo', async () => {
  const author = await createAuthor(api, { visibility: 'public' });
  const { id } = await author.uploadFile('photo', PHOTO);
  const stranger = await api.createUser();

  expect((await stranger.delete(`/media/${id}`)).status).toBe(404);
  expect(await author.listMediaRows()).toEqual([{ id }]);
});

test('files go with their outing', async () => {
  const author = await createAuthor(api);
  await author.uploadFile('photo', PHOTO);
  await author.ok.delete(`/outings/${author.outingId}`);
  await api.runJobs();

  expect(await author.listStoredKeys()).toEqual([]);
});

test('files go with their dog', async () => {
  const owner = await createAuthor(api);
  await uploadMedia(api, owner, { kind: 'photo', dogId: owner.dogId }, PHOTO);
  await owner.uploadFile('certificate', PDF);
  await owner.ok.delete(`/dogs/${owner.dogId}`);
  await api.runJobs();

  expect(await owner.listStoredKeys()).toEqual([]);
});

test('every row and file goes with the account, unfinished uploads included', async () => {
  const author = await createAuthor(api);
  await author.uploadFile('photo', PHOTO);
  await author.uploadFile('video', readFixture('portrait.mp4'));
  await author.uploadFile('certificate', PDF);
  await reserveMedia(author, author.getTarget('video'), 1000);
  await author.ok.post('/me/deletion', { password: author.password });
  await api.runJobs();

  expect(await author.listMediaRows()).toEqual([]);
  expect(await author.listStoredKeys()).toEqual([]);
});

test("a dog's new photo replaces the previous one and its files", async () => {
  const owner = await createAuthor(api);
  const target = { kind: 'photo', dogId: owner.dogId } as const;
  await uploadMedia(api, owner, target, PHOTO);
  const { id, url } = await uploadMedia(api, owner, target, PHOTO);
  await api.runJobs();

  const key = `users/${owner.id}/dogs/${owner.dogId}/${id}`;
  expect((await owner.ok.get(`/dogs/${owner.dogId}`)).photoUrl).toBe(url);
  expect(await owner.listStoredKeys()).toEqual([key, `${key}-thumbnail`]);
});

test("a refused replacement leaves the dog's photo in place", async () => {
  const owner = await createAuthor(api);
  const target = { kind: 'photo', dogId: owner.dogId } as const;
  const { url } = await uploadMedia(api, owner, target, PHOTO);
  await attemptUpload(api, owner, target, WEB_PAGE);

  expect((await owner.ok.get(`/dogs/${owner.dogId}`)).photoUrl).toBe(url);
});

test('files written after their outing was deleted are removed too', async () => {
  const author = await createAuthor(api);
  const { saveFile } = api.services.mediaStore;
  vi.spyOn(api.services.mediaStore, 'saveFile').mockImplementationOnce(async (...parameters) => {
    await author.ok.delete(`/outings/${author.outingId}`);
    await api.runJobs();
    await saveFile(...parameters);
  });
  const { status } = await author.attemptUpload('photo', PHOTO);
  await api.runJobs();

  expect(status).toBe(404);
  expect(await author.listStoredKeys()).toEqual([]);
});

test('a deletion completes when the store comes back', async () => {
  const author = await createAuthor(api);
  const { id } = await author.uploadFile('certificate', PDF);
  const deleteFile = vi
    .spyOn(api.services.mediaStore, 'deleteFile')
    .mockRejectedValue(new Error('Store is down.'));
  await author.ok.delete(`/media/${id}`);
  await api.runJobs();
  expect(await author.listStoredKeys()).toHaveLength(1);

  deleteFile.mockRestore();
  await api.runJobs();
  expect(await author.listStoredKeys()).toEqual([]);
});

test('the cleanup job removes uploads abandoned for two hours, and no others', async () => {
  const author = await createAuthor(api);
  const finished = await author.uploadFile('photo', PHOTO);
  await reserveMedia(author, author.getTarget('photo'), 1000);
  api.clock.advanceMinutes(121);
  const recent = await reserveMedia(author, author.getTarget('photo'), 1000);
  await api.pool.query("select graphile_worker.add_job('delete-abandoned-uploads')");
  await api.runJobs();

  const remainingIds = (await author.listMediaRows()).map(({ id }) => id);
  expect(remainingIds.sort()).toEqual([finished.id, recent.id].sort());
});
