import { LIMITS } from '@kennel/domain/limits';
import { PHOTO_EDGE_PIXELS } from '@kennel/domain/media/photo-sizes';
import pLimit from 'p-limit';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { ApiError } from '../../../http/api-error.ts';
import { type CleanedFile, createDamagedFileError, toFileContent } from './cleaned-file.ts';
import type { RgbaImage } from './heic-worker.ts';
import { isTruncated } from './iso-boxes.ts';
import { createCleaningTask } from './cleaning-task.ts';

const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];

const decodeHeic = createCleaningTask<Uint8Array, RgbaImage | null>('heic-worker');
// Bounds memory, and leaves libuv's other threads to password hashing and file access.
const runExclusively = pLimit(1);
// No photo is processed twice.
sharp.cache(false);

function detectFormat(original: Buffer): 'jpeg' | 'png' | 'webp' | 'heic' | null {
  const header = original.toString('latin1', 0, 12);
  if (header.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (header.startsWith('\x89PNG\r\n')) return 'png';
  if (header.startsWith('RIFF') && header.endsWith('WEBP')) return 'webp';
  if (HEIC_BRANDS.some((brand) => header.endsWith(`ftyp${brand}`))) return 'heic';
  return null;
}

function rejectAsDamaged(): never {
  throw createDamagedFileError();
}

async function openImage(original: Buffer): Promise<Sharp> {
  const format = detectFormat(original);
  if (!format) {
    throw new ApiError(
      415,
      'photo_unsupported',
      'The file is not a JPEG, PNG, WebP or HEIC photo.',
    );
  }

  // Some phones write JPEGs that decode with warnings, which sharp refuses by default.
  const image = sharp(original, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectAsDamaged);
  if (width * height > LIMITS.photoPixels) {
    const limit = LIMITS.photoPixels / 1_000_000;
    throw new ApiError(
      413,
      'too_many_pixels',
      `The photo exceeds the limit of ${limit} megapixels.`,
      { limit },
    );
  }
  if (format !== 'heic') return image.autoOrient();

  // libheif decodes a file whose last tile is cut short.
  const source = { size: original.length, read: original.subarray.bind(original) };
  if (isTruncated(source)) rejectAsDamaged();
  // sharp reads the header of a HEIC file but has no HEVC decoder.
  const { data, ...size } = (await decodeHeic(original)) ?? rejectAsDamaged();
  return sharp(data, { raw: { ...size, channels: 4 } });
}

/** sharp writes no metadata unless asked to. */
function encodeJpeg(
  image: Sharp,
  maxEdgePixels: number,
): Promise<{ data: Buffer; info: OutputInfo }> {
  return image
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: 60 })
    .toBuffer({ resolveWithObject: true });
}

export function cleanPhoto(readOriginal: () => Promise<Buffer>): Promise<CleanedFile> {
  return runExclusively(async () => {
    const image = await openImage(await readOriginal());
    const display = await encodeJpeg(image, PHOTO_EDGE_PIXELS.display).catch(rejectAsDamaged);
    const thumbnail = await encodeJpeg(sharp(display.data), PHOTO_EDGE_PIXELS.thumbnail);
    return {
      contentType: 'image/jpeg',
      content: toFileContent(display.data),
      thumbnail: toFileContent(thumbnail.data),
      width: display.info.width,
      height: display.info.height,
    };
  });
}
