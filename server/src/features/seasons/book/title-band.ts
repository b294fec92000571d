import { SEASON_LABELS } from '@kennel/domain/seasons/labels';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { drawText, measureHeight } from '../pdf/text.ts';
import { BODY, COLORS, TEXT_STYLES } from '../pdf/theme.ts';

const PADDING = 24;
const NAME_OFFSET = 54;
const TITLE_STYLE = { ...TEXT_STYLES.display, color: COLORS.white };
const NAME_STYLE = { ...TEXT_STYLES.lead, color: COLORS.paleGreen };

export function writeTitleBand(pdf: PdfWriter, seasonName: string, holderName: string): void {
  const { document, language } = pdf;
  const box = { x: BODY.left + PADDING, y: pdf.y + PADDING, width: BODY.width - 2 * PADDING };
  const nameHeight = measureHeight(document, holderName, NAME_STYLE, box.width);
  const height = 2 * PADDING + NAME_OFFSET + nameHeight;

  document.roundedRect(BODY.left, pdf.y, BODY.width, height, 10).fill(COLORS.green);
  const titleBottom = drawText(
    document,
    `${SEASON_LABELS[language].book} ${seasonName}`,
    TITLE_STYLE,
    box,
  );
  document.rect(box.x, titleBottom + 7, 44, 2).fill(COLORS.gold);
  drawText(document, holderName, NAME_STYLE, { ...box, y: box.y + NAME_OFFSET });
  pdf.y += height + 12;
}
