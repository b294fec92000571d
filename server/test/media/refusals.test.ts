import { randomBytes, randomUUID } from 'node:crypto';
import { LIMITS, MEGABYTE } from '@kennel/domain/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPhoto, getFirstHalf, PDF, readFixture, WEB_PAGE } from '../support/media-files.ts';
import { reserveMedia, sendFile } from '../support/media.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { createAuthor } from './create-author.ts';

const QUOTA_BYTES = 128 * MEGABYTE;
const api = setUpTestApi({ settings: { mediaQuotaBytes: QUOTA_BYTES } });

const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');
const NOISE_JPEG = await sharp(randomBytes(64 * 64 * 3), {
  raw: { width: 64, height: 64, channels: 3 },
})
  .jpeg()
  .toBuffer();
const HEIC = readFixture('portrait.heic');
const MP4 = readFixture('portrait.mp4');

test.each([
  ['a web page sent as a photo', 'photo', WEB_PAGE, 415, 'photo_unsupported'],
  ['a web page sent as a video', 'video', WEB_PAGE, 415, 'video_unsupported'],
  ['a web page sent as a PDF', 'certificate', WEB_PAGE, 415, 'certificate_unsupported'],
  ['an SVG image', 'photo', SVG, 415, 'photo_unsupported'],
  ['a video sent as a photo', 'photo', MP4, 415, 'photo_unsupported'],
  ['half of a JPEG', 'photo', getFirstHalf(NOISE_JPEG), 422, 'file_damaged'],
  ['half of a HEIC', 'photo', getFirstHalf(HEIC), 422, 'file_damaged'],
  ['a HEIC without its last bytes', 'photo', HEIC.subarray(0, -20), 422, 'file_damaged'],
  ['half of an MP4', 'video', getFirstHalf(MP4), 422, 'file_damaged'],
  ['half of a MOV', 'video', getFirstHalf(readFixture('portrait.mov')), 422, 'file_damaged'],
  ['half of a PDF', 'certificate', getFirstHalf(PDF), 422, 'file_damaged'],
] as const)('%s is refused and nothing is kept', async (_name, kind, file, status, code) => {
  const author = await createAuthor(api);
  const response = await author.attemptUpload(kind, file);

  expect(response).toMatchObject({ status, error: { code } });
  expect(await author.listStoredKeys()).toEqual([]);
  expect(await author.listMediaRows()).toEqual([]);
});

test.each([
  ['photo', 15],
  ['video', 100],
  ['certificate', 10],
] as const)('a %s may have %i MB and not one byte more', async (kind, limit) => {
  const author = await createAuthor(api);
  const reserveBytes = (bytes: number) =>
    author.put(`/media/${randomUUID()}`, { ...author.getTarget(kind), bytes });

  expect((await reserveBytes(limit * MEGABYTE)).status).toBe(200);
  expect(await reserveBytes(limit * MEGABYTE + 1)).toMatchObject({
    status: 413,
    body: { code: `${kind}_too_large`, limit },
  });
});

test('a photo of more than 110 megapixels is refused from its header', async () => {
  const author = await createAuthor(api);
  const file = Buffer.from(NOISE_JPEG);
  const frameHeaderOffset = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(11_000, frameHeaderOffset + 5);
  file.writeUInt16BE(10_001, frameHeaderOffset + 7);

  expect(await author.attemptUpload('photo', file)).toMatchObject({
    status: 413,
    error: { code: 'too_many_pixels', limit: 110 },
  });
});

test('concurrent requests cannot give an outing more than 20 media', async () => {
  const author = await createAuthor(api);
  const responses = await Promise.all(
    Array.from({ length: 22 }, () =>
      author.put(`/media/${randomUUID()}`, { ...author.getTarget('photo'), bytes: 1 }),
    ),
  );

  const refusal = { status: 422, body: { code: 'too_many_media', limit: 20 } };
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([refusal, refusal]);
});

test('a file that would exceed the quota is refused before it is sent', async () => {
  const author = await createAuthor(api);
  const input = { ...author.getTarget('video'), bytes: LIMITS.videoBytes };
  await author.ok.put(`/media/${randomUUID()}`, input);

  expect(await author.put(`/media/${randomUUID()}`, input)).toMatchObject({
    status: 413,
    body: { code: 'media_quota_exceeded', limit: 0.125 },
  });
});

test('a file that grows past the quota when cleaned is refused', async () => {
  const author = await createAuthor(api);
  const file = await createPhoto('webp', 800);
  await reserveMedia(author, author.getTarget('video'), QUOTA_BYTES / 2);
  await reserveMedia(author, author.getTarget('video'), QUOTA_BYTES / 2 - file.length);

  expect((await author.attemptUpload('photo', file)).error.code).toBe('media_quota_exceeded');
  expect(await author.listStoredKeys()).toEqual([]);
});

test.each([
  ['longer', PDF.length - 1, 413],
  ['shorter', PDF.length + 1, 400],
])('a body %s than declared is refused', async (_name, declaredBytes, status) => {
  const author = await createAuthor(api);
  const { uploadUrl } = await reserveMedia(author, author.getTarget('certificate'), declaredBytes);

  expect(await sendFile(api, uploadUrl, PDF)).toMatchObject({
    status,
    error: { code: 'file_size_mismatch' },
  });
});

test.each([
  ['a photo of nothing', { kind: 'photo' }],
  ['a video of a dog', { kind: 'video', dogId: randomUUID() }],
  ['a certificate of an outing', { kind: 'certificate', outingId: randomUUID() }],
  [
    'a photo of both a dog and an outing',
    { kind: 'photo', dogId: randomUUID(), outingId: randomUUID() },
  ],
])('%s is invalid', async (_name, target) => {
  const user = await api.createUser();

  expect(await user.put(`/media/${randomUUID()}`, { ...target, bytes: 1 })).toMatchObject({
    status: 400,
    body: { code: 'validation_failed' },
  });
});
