import { expect, test } from 'vitest';
import { createDog } from '../support/dogs.ts';
import { createPhoto, PDF, readFixture } from '../support/media-files.ts';
import { fetchSignedUrl, uploadMedia } from '../support/media.ts';
import { createOuting, updateOuting } from '../support/outings.ts';
import { shareWithNewTeam, unshareDog } from '../support/teams.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { createAuthor } from './create-author.ts';

const api = setUpTestApi();
const PHOTO = await createPhoto();

const getStatus = async (url: string) => (await fetchSignedUrl(api, url)).status;

async function publishPhoto() {
  const author = await createAuthor(api, { visibility: 'public' });
  const { id } = await author.uploadFile('photo', PHOTO);
  const viewer = await api.createUser();
  const url: string = (await viewer.ok.get(`/outings/${author.outingId}`)).media[0].url;
  expect(await getStatus(url)).toBe(200);
  return { author, viewer, id, url };
}

async function shareDogWithPhoto() {
  const [owner, teammate] = [await api.createUser(), await api.createUser()];
  const dogId = (await createDog(owner)).id;
  const teamId = await shareWithNewTeam(owner, dogId, teammate);
  const photo = await uploadMedia(api, owner, { kind: 'photo', dogId }, PHOTO);
  return { owner, teammate, teamId, dogId, photo };
}

test('a download URL is refused once its outing turns private', async () => {
  const { author, viewer, id, url } = await publishPhoto();
  await updateOuting(author, author.outingId, { visibility: 'private' });

  expect(await getStatus(url)).toBe(404);
  expect((await viewer.get(`/media/${id}`)).status).toBe(404);
});

test('a download URL is refused once its outing is deleted', async () => {
  const { author, url } = await publishPhoto();
  await author.ok.delete(`/outings/${author.outingId}`);

  expect(await getStatus(url)).toBe(404);
});

test('a download URL is refused once its viewer signs out', async () => {
  const { viewer, url } = await publishPhoto();
  await api.anonymous.ok.post('/auth/sign-out', { refreshToken: viewer.refreshToken });

  expect(await getStatus(url)).toBe(404);
});

test('a download URL cannot be altered to name another viewer', async () => {
  const { author, viewer, url } = await publishPhoto();

  expect(await getStatus(url.replace(viewer.id, author.id))).toBe(403);
});

test('an expired download URL is refused and can be renewed', async () => {
  const { viewer, id, url } = await publishPhoto();
  api.clock.advanceMinutes(30);

  expect(await getStatus(url)).toBe(403);
  expect(await getStatus((await viewer.ok.get(`/media/${id}`)).url)).toBe(200);
});

test("a teammate sees a dog's photo until the dog is unshared", async () => {
  const { owner, teammate, teamId, dogId } = await shareDogWithPhoto();
  const { photoUrl } = await teammate.ok.get(`/dogs/${dogId}`);

  expect(await getStatus(photoUrl)).toBe(200);
  await unshareDog(owner, teamId, dogId);
  expect(await getStatus(photoUrl)).toBe(404);
});

test("a stranger sees a dog's photo only while a visible outing names the dog", async () => {
  const { owner, dogId } = await shareDogWithPhoto();
  const outing = await createOuting(owner, { visibility: 'public', dogs: [{ dogId, score: 4 }] });
  const stranger = await api.createUser();
  const { photoUrl } = (await stranger.ok.get(`/outings/${outing.id}`)).dogs[0];

  expect(await getStatus(photoUrl)).toBe(200);
  await updateOuting(owner, outing.id, { dogs: [] });
  expect(await getStatus(photoUrl)).toBe(404);
});

test("a stranger does not see the photo of a teammate's dog that is not named", async () => {
  const { teammate, teamId, dogId, photo } = await shareDogWithPhoto();
  const outing = await createOuting(teammate, {
    teamId,
    visibility: 'public',
    dogs: [{ dogId, score: 4 }],
  });
  const stranger = await api.createUser();

  expect(JSON.stringify(await stranger.ok.get(`/outings/${outing.id}`))).not.toContain(photo.id);
  expect((await stranger.get(`/media/${photo.id}`)).status).toBe(404);
});

test('the owner gets a certificate back unchanged, as a PDF that is not cached or sniffed', async () => {
  const owner = await createAuthor(api);
  await owner.uploadFile('certificate', PDF);
  const { certificateUrl } = await owner.ok.get(`/dogs/${owner.dogId}`);
  const { bytes, headers } = await fetchSignedUrl(api, certificateUrl);

  expect(bytes).toEqual(PDF);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  });
});

test("a teammate does not see a shared dog's certificate", async () => {
  const { owner, teammate, dogId } = await shareDogWithPhoto();
  const { id } = await uploadMedia(api, owner, { kind: 'certificate', dogId }, PDF);

  expect(JSON.stringify(await teammate.ok.get(`/dogs/${dogId}`))).not.toContain(id);
  expect((await teammate.get(`/media/${id}`)).status).toBe(404);
});

test("a player's probe of a video's first two bytes gets 206", async () => {
  const author = await createAuthor(api);
  const { url } = await author.uploadFile('video', readFixture('portrait.mp4'));
  const { status, bytes, headers } = await fetchSignedUrl(api, url, {
    headers: { Range: 'bytes=0-1' },
  });

  expect([status, bytes.length, headers.get('Content-Type')]).toEqual([206, 2, 'video/mp4']);
});

const LAST_OFFSET = PDF.length - 1;

test.each([
  ['bytes=2-5', 2, 5],
  ['bytes=10-', 10, LAST_OFFSET],
  ['bytes=-6', PDF.length - 6, LAST_OFFSET],
  ['bytes=10-99999', 10, LAST_OFFSET],
])('Range %s returns bytes %i to %i', async (range, start, end) => {
  const author = await createAuthor(api);
  const { url } = await author.uploadFile('certificate', PDF);
  const response = await fetchSignedUrl(api, url, { headers: { Range: range } });

  expect(response).toMatchObject({ status: 206, bytes: PDF.subarray(start, end + 1) });
  expect(response.headers.get('Content-Range')).toBe(`bytes ${start}-${end}/${PDF.length}`);
});

test('a range past the end gets 416 with the size', async () => {
  const author = await createAuthor(api);
  const { url } = await author.uploadFile('certificate', PDF);
  const { status, headers } = await fetchSignedUrl(api, url, { headers: { Range: 'bytes=9999-' } });

  expect([status, headers.get('Content-Range')]).toEqual([416, `bytes */${PDF.length}`]);
});
