import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Services } from '../../../services.ts';
import { getThumbnailKey } from '../../media/storage.ts';
import type { PdfWriter } from './pdf-writer.ts';
import { PRINT_PHRASES } from './phrases.ts';
import { drawText } from './text.ts';
import { COLORS, TEXT_STYLES } from './theme.ts';

/** About 220 dots per inch at the largest printed size. */
const LARGE_EDGE_PIXELS = 900;
const CORNER_RADIUS = 5;

// Leaves libuv's other threads to password hashing, uploads and file access.
const limitResizes = pLimit(2);

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Resolves to a JPEG, or to null when the photo was just deleted or the store fails. */
export async function loadPhoto(
  { mediaStore, logger }: Services,
  storageKey: string,
  size: 'small' | 'large',
): Promise<Buffer | null> {
  try {
    if (size === 'small')
      return await buffer(await mediaStore.readFile(getThumbnailKey(storageKey)));
    const original = await buffer(await mediaStore.readFile(storageKey));
    return await limitResizes(() =>
      sharp(original)
        .resize(LARGE_EDGE_PIXELS, LARGE_EDGE_PIXELS, {
          fit: 'inside',
          withoutEnlargement: true,
          kernel: 'linear',
        })
        .jpeg()
        .toBuffer(),
    );
  } catch (err) {
    logger.warn({ err }, 'photo left out of a PDF');
    return null;
  }
}

/** Fills `frame`, cropping the photo if its proportions differ. */
export function drawPhoto(pdf: PdfWriter, jpeg: Buffer | null, frame: Rectangle): void {
  const { document, language } = pdf;
  const { x, y, width, height } = frame;
  document.save().roundedRect(x, y, width, height, CORNER_RADIUS).clip();
  if (jpeg) {
    document.image(jpeg, x, y, { cover: [width, height], align: 'center', valign: 'center' });
  } else {
    document.rect(x, y, width, height).fill(COLORS.paper);
    drawText(document, PRINT_PHRASES[language].photoUnavailable, TEXT_STYLES.caption, {
      ...frame,
      y: y + (height - TEXT_STYLES.caption.lineHeight) / 2,
      align: 'center',
    });
  }
  document.restore();
}
