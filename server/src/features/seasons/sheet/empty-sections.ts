import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { PRINT_PHRASES } from '../pdf/phrases.ts';
import { TEXT_STYLES } from '../pdf/theme.ts';
import type { DogSheet } from './load-sheet.ts';

const GAP = 10;

/** Tells a vet or a buyer which sections are empty, rather than left out. */
export function writeEmptySections(pdf: PdfWriter, sheet: DogSheet): void {
  const { tabs } = DOG_LABELS[pdf.language];
  const { colon, nothingRecorded } = PRINT_PHRASES[pdf.language];
  const headings = [
    sheet.pedigree.slots.length === 0 && tabs.pedigree,
    sheet.results.length === 0 && tabs.results,
    sheet.careEntries.length === 0 && tabs.care,
  ].filter(Boolean);
  if (headings.length === 0) return;

  pdf.y += GAP;
  pdf.writeParagraph(`${nothingRecorded}${colon}${headings.join(', ')}`, TEXT_STYLES.caption);
}
