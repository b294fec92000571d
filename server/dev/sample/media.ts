import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { reserveMedia } from '../../src/features/media/reserve.ts';
import { receiveUpload } from '../../src/features/media/upload.ts';
import type { Caller } from '../../src/services.ts';
import type { SampleContext } from './context.ts';

const WIDTH = 1200;
const HEIGHT = 900;
const RIDGE_COLORS = ['#a9b8bd', '#7b9498', '#4c6d62', '#24422f'];
const SKY_COLORS = ['#f6cf9c', '#dfe8ea', '#f0b090'];
/** For an account's latest outings, newest first. */
const PHOTO_COUNTS = [3, 0, 1, 2];

function drawRidge(color: string, depth: number, variant: number): string {
  const points = Array.from({ length: WIDTH / 10 + 1 }, (_, index) => {
    const hills =
      55 * Math.sin(index / 17 + variant * 2 + depth * 4) +
      20 * Math.sin(index / 6 + variant + depth);
    const treeTop = index % 2 === 0 ? depth ** 2 * (4 + 2 * Math.sin(index * 7)) : 0;
    return `${index * 10},${400 + depth * 120 + hills - treeTop}`;
  });
  return `<polygon fill="${color}" points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}"/>`;
}

/** Wooded ridges under a low sun. Each `variant` gives other hills and another sky. */
function drawLandscape(variant: number): Promise<Buffer> {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.5">
      <stop stop-color="#8fb0c9"/><stop offset="1" stop-color="${SKY_COLORS[variant % SKY_COLORS.length]}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${250 + ((variant * 310) % 700)}" cy="280" r="56" fill="#fff8e6"/>
    ${RIDGE_COLORS.map((color, depth) => drawRidge(color, depth, variant)).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function addPhoto(author: Caller, outingId: string, photo: Buffer): Promise<void> {
  const id = randomUUID();
  await reserveMedia(author, id, { outingId, kind: 'photo', bytes: photo.length });
  await receiveUpload(author, author.viewerId, id, Readable.from(photo));
}

export async function addSampleMedia({ caller, neighbours }: SampleContext): Promise<void> {
  let variant = 0;
  for (const author of [caller, ...neighbours]) {
    const outings = await author.db
      .selectFrom('outings')
      .select('id')
      .where('authorId', '=', author.viewerId)
      .orderBy('date', 'desc')
      .limit(PHOTO_COUNTS.length)
      .execute();
    for (const [outingIndex, outing] of outings.entries()) {
      for (let count = 0; count < (PHOTO_COUNTS[outingIndex] ?? 0); count++) {
        await addPhoto(author, outing.id, await drawLandscape(variant++));
      }
    }
  }
}
