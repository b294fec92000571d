import { sumBy } from 'es-toolkit';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { drawPhoto } from '../pdf/photos.ts';
import { BODY } from '../pdf/theme.ts';
import type { BookPhoto } from './load-outings.ts';

const GAP = 6;
const MAX_ROW_HEIGHT = 150;
const MAX_LONE_PHOTO_HEIGHT = 215;

/** The height at which `row` fills the width of the page. */
function computeFullWidthHeight(row: BookPhoto[]): number {
  return (BODY.width - GAP * (row.length - 1)) / sumBy(row, ({ aspectRatio }) => aspectRatio);
}

/** Rows of photos of equal height, none of them cropped. */
function layOutRows(photos: BookPhoto[]): { photos: BookPhoto[]; height: number }[] {
  const maxHeight = photos.length === 1 ? MAX_LONE_PHOTO_HEIGHT : MAX_ROW_HEIGHT;
  const rows: BookPhoto[][] = [];
  for (const photo of photos) {
    const lastRow = rows.at(-1);
    if (lastRow && computeFullWidthHeight(lastRow) > maxHeight) lastRow.push(photo);
    else rows.push([photo]);
  }
  return rows.map((row) => ({
    photos: row,
    height: Math.min(maxHeight, computeFullWidthHeight(row)),
  }));
}

export function measurePhotoRows(photos: BookPhoto[]): number {
  return sumBy(layOutRows(photos), ({ height }) => GAP + height);
}

export async function writePhotoRows(pdf: PdfWriter, allPhotos: BookPhoto[]): Promise<void> {
  for (const { photos, height } of layOutRows(allPhotos)) {
    pdf.y += GAP;
    pdf.ensureSpace(height);
    let x = BODY.left;
    for (const { jpeg, aspectRatio } of photos) {
      const width = height * aspectRatio;
      drawPhoto(pdf, await jpeg, { x, y: pdf.y, width, height });
      x += width + GAP;
    }
    pdf.y += height;
  }
}
