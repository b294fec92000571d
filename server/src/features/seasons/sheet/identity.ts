import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import type { PrintOptions } from '@kennel/domain/seasons/schemas';
import { chunk } from 'es-toolkit';
import { listPrintedIdentifiers } from '../identifiers.ts';
import { formatDay, joinDetails, type LabelledValue } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { drawPhoto } from '../pdf/photos.ts';
import { drawText } from '../pdf/text.ts';
import { BODY, COLORS, TEXT_STYLES } from '../pdf/theme.ts';
import type { DogSheet } from './load-sheet.ts';

const PHOTO_SIZE = 140;
const GAP = 12;
const FIELDS_PER_ROW = 3;

function writeFields(pdf: PdfWriter, fields: LabelledValue[], totalWidth: number): void {
  const width = (totalWidth + GAP) / FIELDS_PER_ROW - GAP;
  const filledFields = fields.filter(([, value]) => value);
  for (const row of chunk(filledFields, FIELDS_PER_ROW)) {
    const bottoms = row.map(([label, value], index) => {
      const x = BODY.left + index * (width + GAP);
      const y = drawText(pdf.document, label, TEXT_STYLES.caption, { x, y: pdf.y + 9, width });
      return drawText(pdf.document, String(value), TEXT_STYLES.strong, { x, y, width });
    });
    pdf.y = Math.max(...bottoms);
  }
}

export function writeIdentity(
  pdf: PdfWriter,
  { dog, ownerName }: DogSheet,
  photo: Buffer | null,
  options: PrintOptions,
): void {
  const { document, language } = pdf;
  const { fields, sexes } = DOG_LABELS[language];
  const column = { x: BODY.left, width: photo ? BODY.width - PHOTO_SIZE - GAP : BODY.width };
  const subtitle = joinDetails([dog.breed, sexes[dog.sex]]);
  const details: LabelledValue[] = [
    [fields.birthDate, dog.birthDate && formatDay(language, dog.birthDate, 'full')],
    [fields.specialty, dog.specialty],
    [fields.owner, ownerName],
    [fields.studbookNo, dog.studbookNo],
    ...listPrintedIdentifiers(language, dog, options),
  ];

  pdf.y = drawText(document, dog.name, TEXT_STYLES.display, { ...column, y: pdf.y });
  pdf.y = drawText(document, subtitle, TEXT_STYLES.lead, { ...column, y: pdf.y });
  document.rect(BODY.left, pdf.y + 8, 44, 2).fill(COLORS.gold);
  pdf.y += GAP;
  writeFields(pdf, details, column.width);

  if (!photo) return;
  drawPhoto(pdf, photo, {
    x: BODY.right - PHOTO_SIZE,
    y: BODY.top,
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
  });
  pdf.y = Math.max(pdf.y, BODY.top + PHOTO_SIZE);
}
