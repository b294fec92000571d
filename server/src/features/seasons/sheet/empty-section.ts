import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { PRINT_PHRASES } from '../pdf/phrases.ts';
import { COLORS, TEXT_STYLES } from '../pdf/theme.ts';

const GAP = 12;
const STYLE = { ...TEXT_STYLES.body, color: COLORS.mutedInk };

/** One line that tells a vet or a buyer that the section is empty, not left out. */
export function writeEmptySection(pdf: PdfWriter, heading: string): void {
  const { colon, nothingRecorded } = PRINT_PHRASES[pdf.language];
  pdf.y += GAP;
  pdf.writeParagraph(`${heading}${colon}${nothingRecorded}`, STYLE);
}
