import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { PRINT_PHRASES } from '../pdf/phrases.ts';
import { COLORS, TEXT_STYLES } from '../pdf/theme.ts';

/** Tells a vet or a buyer that the section is empty, not left out. */
export function writeEmptySection(pdf: PdfWriter, heading: string): void {
  const style = { ...TEXT_STYLES.body, color: COLORS.mutedInk };
  pdf.writeHeading(heading, style.lineHeight);
  pdf.writeParagraph(PRINT_PHRASES[pdf.language].nothingRecorded, style);
}
