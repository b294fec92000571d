import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterEach, expect, test, vi } from 'vitest';
import { createPhoto, getFirstHalf } from '../support/media-files.ts';
import { fetchSignedUrl, reserveMedia, sendFile } from '../support/media.ts';
import { createOuting } from '../support/outings.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { createAuthor } from './create-author.ts';

// With one connection, a request that held it while waiting for the store would block all others.
const api = setUpTestApi({ poolSize: 1 });
const PHOTO = await createPhoto();

afterEach(() => vi.restoreAllMocks());

async function reservePhoto() {
  const author = await createAuthor(api);
  const input = { ...author.getTarget('photo'), bytes: PHOTO.length };
  const listMedia = async () => (await author.ok.get(`/outings/${author.outingId}`)).media;
  return { author, input, listMedia, ...(await reserveMedia(author, input, input.bytes)) };
}

async function sendHalfAndDisconnect(uploadUrl: string) {
  const upload = request(new URL(uploadUrl, api.origin), {
    method: 'PUT',
    headers: { 'Content-Length': PHOTO.length, Expect: '100-continue' },
  });
  await once(upload, 'continue');
  upload.write(getFirstHalf(PHOTO), () => upload.destroy());
  await once(upload, 'error');
}

test('nothing is listed or served before the file has arrived', async () => {
  const { author, id, listMedia } = await reservePhoto();

  expect(await listMedia()).toEqual([]);
  expect((await author.get(`/media/${id}`)).status).toBe(404);
});

test('an expired upload URL is refused', async () => {
  const { uploadUrl } = await reservePhoto();
  api.clock.advanceMinutes(30);

  expect(await sendFile(api, uploadUrl, PHOTO)).toMatchObject({
    status: 403,
    error: { code: 'url_expired' },
  });
});

test.each(['viewer', 'session', 'expires', 'signature'])(
  'an upload URL with an altered %s is refused',
  async (parameter) => {
    const { uploadUrl } = await reservePhoto();
    const alteredUrl = uploadUrl.replace(`${parameter}=`, `${parameter}=9`);

    expect(await sendFile(api, alteredUrl, PHOTO)).toMatchObject({
      status: 403,
      error: { code: 'url_invalid' },
    });
  },
);

test('an upload URL is valid for no other media', async () => {
  const { author, id, input, uploadUrl } = await reservePhoto();
  const other = await reserveMedia(author, input, input.bytes);

  expect((await sendFile(api, uploadUrl.replace(id, other.id), PHOTO)).status).toBe(403);
});

test('an upload URL cannot download', async () => {
  const { uploadUrl } = await reservePhoto();
  await sendFile(api, uploadUrl, PHOTO);

  expect((await fetchSignedUrl(api, uploadUrl)).status).toBe(403);
});

test('a used upload URL is refused', async () => {
  const { uploadUrl } = await reservePhoto();
  await sendFile(api, uploadUrl, PHOTO);

  expect(await sendFile(api, uploadUrl, PHOTO)).toMatchObject({
    status: 409,
    error: { code: 'already_uploaded' },
  });
});

test('a reservation repeated after a lost response ends with one copy', async () => {
  const { author, id, input, listMedia } = await reservePhoto();
  const ticket = await author.ok.put(`/media/${id}`, input);
  await sendFile(api, ticket.uploadUrl, PHOTO);

  expect(ticket.isUploaded).toBe(false);
  expect(await listMedia()).toMatchObject([{ id }]);
});

test('a client that lost the response to its upload learns that the file is stored', async () => {
  const { author, id, input, uploadUrl } = await reservePhoto();
  await sendFile(api, uploadUrl, PHOTO);

  expect((await author.ok.put(`/media/${id}`, input)).isUploaded).toBe(true);
});

test('concurrent uploads to one URL end with one copy', async () => {
  const { author, uploadUrl } = await reservePhoto();
  const responses = await Promise.all([1, 2, 3].map(() => sendFile(api, uploadUrl, PHOTO)));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  expect(await author.listStoredKeys()).toHaveLength(2);
});

test('an upload cut off half way stores nothing and can be sent again', async () => {
  const { author, uploadUrl } = await reservePhoto();
  await sendHalfAndDisconnect(uploadUrl);

  expect(await author.listStoredKeys()).toEqual([]);
  expect((await sendFile(api, uploadUrl, PHOTO)).status).toBe(204);
});

test('an id cannot be reused for another file', async () => {
  const { author, id, input } = await reservePhoto();

  expect((await author.put(`/media/${id}`, { ...input, bytes: 1 })).status).toBe(409);
});

test("another user's media id is not available", async () => {
  const { id } = await reservePhoto();
  const other = await createAuthor(api);

  expect((await other.put(`/media/${id}`, { ...other.getTarget('photo'), bytes: 1 })).status).toBe(
    404,
  );
});

test.each(['photo', 'certificate'] as const)(
  "nobody adds a %s to another user's record",
  async (kind) => {
    const author = await createAuthor(api, { visibility: 'public' });
    const stranger = await api.createUser();

    expect(
      (await stranger.put(`/media/${randomUUID()}`, { ...author.getTarget(kind), bytes: 1 }))
        .status,
    ).toBe(404);
  },
);

test('adding media does not outdate a copy of the outing', async () => {
  const author = await createAuthor(api);
  const { revision } = await author.ok.get(`/outings/${author.outingId}`);
  await author.uploadFile('photo', PHOTO);

  expect(
    (await author.put(`/outings/${author.outingId}`, { revision, story: 'Edited' })).status,
  ).toBe(200);
});

test('an upload gets 503 while the store is down and succeeds when it returns', async () => {
  const { id, listMedia, uploadUrl } = await reservePhoto();
  vi.spyOn(api.services.mediaStore, 'saveFile').mockRejectedValueOnce(new Error('Store is down.'));

  expect((await sendFile(api, uploadUrl, PHOTO)).status).toBe(503);
  expect((await sendFile(api, uploadUrl, PHOTO)).status).toBe(204);
  expect(await listMedia()).toMatchObject([{ id }]);
});

test('outings still save while the store hangs', async () => {
  const { author, uploadUrl } = await reservePhoto();
  const store = new EventTarget();
  vi.spyOn(api.services.mediaStore, 'saveFile').mockImplementationOnce(async () => {
    store.dispatchEvent(new Event('called'));
    await once(store, 'resumed');
  });
  const upload = sendFile(api, uploadUrl, PHOTO);
  await once(store, 'called');

  await expect(createOuting(author)).resolves.toMatchObject({ revision: 1 });
  store.dispatchEvent(new Event('resumed'));
  await upload;
});
