import { OUTING_TEXTS } from '@kennel/domain/outings/text';
import type { OutingView } from '@kennel/domain/outings/views';
import { formatDay } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { drawText } from '../pdf/text.ts';
import { BODY, COLORS, TEXT_STYLES } from '../pdf/theme.ts';
import { formatCircumstances, formatWeatherAndDaylight } from './outing-lines.ts';

export const DATE_TILE_SIZE = 42;

const TEXT_COLUMN = { x: BODY.left + DATE_TILE_SIZE + 10, width: BODY.width - DATE_TILE_SIZE - 10 };

function drawDateTile({ document, language, y }: PdfWriter, { date }: OutingView): void {
  const box = { x: BODY.left, width: DATE_TILE_SIZE, align: 'center' } as const;
  const color = COLORS.green;
  document.roundedRect(box.x, y, DATE_TILE_SIZE, DATE_TILE_SIZE, 7).fill(COLORS.paleGreen);
  drawText(
    document,
    String(Number(date.slice(8))),
    { ...TEXT_STYLES.heading, color },
    { ...box, y: y + 6 },
  );
  drawText(
    document,
    formatDay(language, date, 'month'),
    { ...TEXT_STYLES.label, color },
    { ...box, y: y + 24 },
  );
}

export function writeOutingHeader(pdf: PdfWriter, outing: OutingView): void {
  const { document, language } = pdf;
  const { heading, caption } = TEXT_STYLES;
  drawDateTile(pdf, outing);
  let y = drawText(document, OUTING_TEXTS[language].getTitle(outing), heading, {
    ...TEXT_COLUMN,
    y: pdf.y,
  });
  y = drawText(document, formatCircumstances(language, outing), caption, { ...TEXT_COLUMN, y });
  // The data's licence requires this link beside every display.
  if (outing.weather?.source === 'open-meteo') {
    document.link(
      TEXT_COLUMN.x,
      y,
      TEXT_COLUMN.width,
      caption.lineHeight,
      'https://open-meteo.com/',
    );
  }
  y = drawText(document, formatWeatherAndDaylight(language, outing), caption, {
    ...TEXT_COLUMN,
    y,
  });
  pdf.y = Math.max(y, pdf.y + DATE_TILE_SIZE);
}
