import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPhoto, readFixture, SECRET_PLACE } from '../support/media-files.ts';
import { fetchSignedUrl } from '../support/media.ts';
import { setUpTestApi } from '../support/test-api.ts';
import { createAuthor } from './create-author.ts';

const api = setUpTestApi();

const PHOTOS = [
  { format: 'JPEG', file: await createPhoto('jpeg') },
  { format: 'PNG', file: await createPhoto('png') },
  { format: 'WebP', file: await createPhoto('webp') },
  { format: 'HEIC', file: readFixture('portrait.heic') },
];

async function readTopRightPixel(image: Buffer) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const offset = (info.width - 1) * info.channels;
  return [...data.subarray(offset, offset + 3)].map((channel) => Math.round(channel / 255));
}

test.each(PHOTOS)('a $format photo is served upright', async ({ file }) => {
  const author = await createAuthor(api);
  const { bytes } = await author.uploadAndDownload('photo', file);

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 128 });
  expect(await readTopRightPixel(bytes)).toEqual([1, 0, 0]);
});

test.each(PHOTOS)('a $format photo and its thumbnail lose all metadata', async ({ file }) => {
  const author = await createAuthor(api);
  const { url } = await author.uploadFile('photo', file);

  expect(file.includes(SECRET_PLACE)).toBe(true);
  for (const size of ['display', 'thumbnail']) {
    const { bytes } = await fetchSignedUrl(api, `${url}&size=${size}`);
    const { exif, xmp, iptc, icc } = await sharp(bytes).metadata();
    expect({ exif, xmp, iptc, icc }).toEqual({});
    expect(bytes.includes(SECRET_PLACE)).toBe(false);
  }
});

test('a large photo is reduced to a display size and a thumbnail', async () => {
  const author = await createAuthor(api);
  const { url } = await author.uploadFile('photo', await createPhoto('jpeg', 2400));
  const display = await fetchSignedUrl(api, url);
  const thumbnail = await fetchSignedUrl(api, `${url}&size=thumbnail`);

  expect(await sharp(display.bytes).metadata()).toMatchObject({ width: 1536, height: 2048 });
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ width: 360, height: 480 });
});

test('transparent areas become white', async () => {
  const author = await createAuthor(api);
  const transparent = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } });
  const { bytes } = await author.uploadAndDownload('photo', await transparent.png().toBuffer());

  expect(await readTopRightPixel(bytes)).toEqual([1, 1, 1]);
});

test('only the two cleaned sizes are stored, under the path of their user and outing', async () => {
  const author = await createAuthor(api);
  const { id } = await author.uploadFile('photo', await createPhoto());

  const key = `users/${author.id}/outings/${author.outingId}/${id}`;
  expect(await author.listStoredKeys()).toEqual([key, `${key}-thumbnail`]);
});

test('a file name sent by the client is in no URL, body or header', async () => {
  const author = await createAuthor(api);
  const file = await createPhoto();
  const fileName = 'Chambord-mirador.jpg';
  const ticket = await author.ok.put(`/media/${crypto.randomUUID()}`, {
    ...author.getTarget('photo'),
    bytes: file.length,
    fileName,
  });
  const headers = { 'Content-Disposition': `attachment; filename="${fileName}"` };
  await fetchSignedUrl(api, ticket.uploadUrl, { method: 'PUT', body: file, headers });

  const outing = await author.ok.get(`/outings/${author.outingId}`);
  const download = await fetchSignedUrl(api, outing.media[0].url);
  const served = JSON.stringify([ticket, outing, [...download.headers], download.bytes.toString()]);
  expect(download.status).toBe(200);
  expect(served).not.toMatch(/chambord|mirador/i);
});
