import { readFileSync } from 'node:fs';
import sharp from 'sharp';

/** Written into the metadata of every fixture, as a place name that must not be served. */
export const SECRET_PLACE = 'Chambord';

export const WEB_PAGE = Buffer.from('<!doctype html><script>alert(1)</script>');

export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export function readFixture(fileName: string) {
  return readFileSync(new URL(`../media/fixtures/${fileName}`, import.meta.url));
}

/** Stored as landscape with a red left half. Upright, it is a portrait with a red top half. */
export function createPhoto(format: 'jpeg' | 'png' | 'webp' = 'jpeg', width = 128) {
  return sharp({
    create: { width: width / 2, height: width * 0.75, channels: 3, background: 'red' },
  })
    .extend({ right: width / 2, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { ImageDescription: SECRET_PLACE, Model: 'Phone 12' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 36/1 58/1' },
    })
    .toFormat(format)
    .toBuffer();
}

export function getFirstHalf(file: Buffer) {
  return file.subarray(0, Math.floor(file.length / 2));
}
