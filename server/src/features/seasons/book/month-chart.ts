import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { compareMonths, countOutings } from '@kennel/domain/seasons/comparison';
import { SEASON_LABELS } from '@kennel/domain/seasons/labels';
import type { SeasonReview } from '@kennel/domain/seasons/views';
import { formatDay } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { drawText } from '../pdf/text.ts';
import { BODY, COLORS, TEXT_STYLES } from '../pdf/theme.ts';

const MAX_BAR_HEIGHT = 84;
const BAR_WIDTH = 17;
const LABEL_HEIGHT = 14;
const LEGEND_ENTRY_WIDTH = 96;

interface Series {
  season: number;
  color: string;
  values: number[];
}

function writeLegend(pdf: PdfWriter, allSeries: Series[]): void {
  const { document, language, y } = pdf;
  for (const [index, { season, color }] of allSeries.entries()) {
    const x = BODY.left + index * LEGEND_ENTRY_WIDTH;
    const label = `${SEASON_LABELS[language].metrics.outings} ${NUMBER_FORMATS[language].formatSeason(season)}`;
    document.roundedRect(x, y + 2, 8, 8, 2).fill(color);
    drawText(document, label, TEXT_STYLES.caption, { x: x + 12, y, width: LEGEND_ENTRY_WIDTH });
  }
  pdf.y += LABEL_HEIGHT + 4;
}

/** Outings by month, beside those of the season before. Each bar carries its value as text. */
export function writeMonthChart(pdf: PdfWriter, review: SeasonReview): void {
  const { document, language } = pdf;
  const { current, previous } = review;
  const months = compareMonths(review, countOutings);
  const allSeries: Series[] = [
    { season: current.season, color: COLORS.green, values: months.map(({ value }) => value) },
  ];
  if (previous.outingCount > 0) {
    const values = months.map(({ previousValue }) => previousValue);
    allSeries.unshift({ season: previous.season, color: COLORS.comparison, values });
  }
  const maxValue = Math.max(1, ...allSeries.flatMap(({ values }) => values));
  const monthWidth = BODY.width / months.length;
  const barsOffset = (monthWidth - allSeries.length * BAR_WIDTH) / 2;

  writeLegend(pdf, allSeries);
  pdf.y += LABEL_HEIGHT + MAX_BAR_HEIGHT;
  for (const [monthIndex, { firstDay }] of months.entries()) {
    const monthX = BODY.left + monthIndex * monthWidth;
    drawText(document, formatDay(language, firstDay, 'month'), TEXT_STYLES.caption, {
      x: monthX,
      y: pdf.y + 3,
      width: monthWidth,
      align: 'center',
    });
    for (const [seriesIndex, { color, values }] of allSeries.entries()) {
      const value = values[monthIndex];
      if (!value) continue;
      const x = monthX + barsOffset + seriesIndex * BAR_WIDTH;
      const height = (MAX_BAR_HEIGHT * value) / maxValue;
      document.rect(x + 0.5, pdf.y - height, BAR_WIDTH - 1, height).fill(color);
      drawText(document, String(value), TEXT_STYLES.label, {
        x: x - BAR_WIDTH,
        y: pdf.y - height - LABEL_HEIGHT,
        width: 3 * BAR_WIDTH,
        align: 'center',
      });
    }
  }
  pdf.drawRule(COLORS.comparison);
  pdf.y += LABEL_HEIGHT;
}
