import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { OUTING_LABELS } from '@kennel/domain/outings/labels';
import { OUTING_TEXTS } from '@kennel/domain/outings/text';
import { compareMonths, compareSeasons, countOutings } from '@kennel/domain/seasons/comparison';
import { formatPlace } from '@kennel/domain/seasons/format';
import { SEASON_LABELS } from '@kennel/domain/seasons/labels';
import { countSpecies } from '@kennel/domain/seasons/totals';
import type { PlaceTotals, SeasonReview } from '@kennel/domain/seasons/views';
import { formatDay } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { PRINT_PHRASES } from '../pdf/phrases.ts';
import { type TableColumn, writeTable } from '../pdf/table.ts';
import { drawText } from '../pdf/text.ts';
import { BODY, COLORS, TEXT_STYLES } from '../pdf/theme.ts';
import { writeMonthChart } from './month-chart.ts';

const TILE_GAP = 8;

function writeFigureTiles(pdf: PdfWriter, review: SeasonReview): void {
  const { document, language } = pdf;
  const { formatNumber, formatSeason } = NUMBER_FORMATS[language];
  const comparisons = compareSeasons(review);
  const hasPrevious = review.previous.outingCount > 0;
  const inPreviousSeason = `${PRINT_PHRASES[language].in} ${formatSeason(review.previous.season)}`;
  const width = (BODY.width + TILE_GAP) / comparisons.length - TILE_GAP;
  const height = hasPrevious ? 74 : 62;

  for (const [index, { metric, value, previousValue }] of comparisons.entries()) {
    const box = { x: BODY.left + index * (width + TILE_GAP), width, align: 'center' } as const;
    document.roundedRect(box.x, pdf.y, width, height, 8).fill(COLORS.paper);
    let y = drawText(document, formatNumber(value), TEXT_STYLES.title, { ...box, y: pdf.y + 9 });
    y = drawText(document, SEASON_LABELS[language].metrics[metric], TEXT_STYLES.strong, {
      ...box,
      y,
    });
    if (!hasPrevious) continue;
    const comparison = `${formatNumber(previousValue)} ${inPreviousSeason}`;
    drawText(document, comparison, TEXT_STYLES.caption, { ...box, y });
  }
  pdf.y += height;
}

function writeBagTable(pdf: PdfWriter, review: SeasonReview): Promise<void> {
  const { language } = pdf;
  const { fields } = OUTING_LABELS[language];
  const { formatNumber, formatSeason } = NUMBER_FORMATS[language];
  const monthColumns = compareMonths(review, countOutings).map(({ firstDay }): TableColumn => ({
    heading: formatDay(language, firstDay, 'month'),
    weight: 1,
    align: 'right',
  }));
  const rows = review.current.bag.map(({ species, count }) => {
    const months = compareMonths(review, ({ bag }) => countSpecies(bag, species));
    const counts = [
      ...months.map(({ value }) => value),
      count,
      countSpecies(review.previous.bag, species),
    ];
    const countCells = counts.map((value) => (value > 0 ? formatNumber(value) : null));
    return { cells: [OUTING_TEXTS[language].getSpeciesLabel(species), ...countCells] };
  });
  const columns: TableColumn[] = [
    { heading: fields.game, weight: 3, isStrong: true },
    ...monthColumns,
    { heading: PRINT_PHRASES[language].total, weight: 1.3, align: 'right', isStrong: true },
    { heading: formatSeason(review.previous.season), weight: 1.6, align: 'right' },
  ];
  pdf.writeHeading(fields.bag);
  return writeTable(pdf, columns, rows);
}

function writePlaceTable(pdf: PdfWriter, places: PlaceTotals[]): Promise<void> {
  const { language } = pdf;
  const labels = SEASON_LABELS[language];
  const columns: TableColumn[] = [
    { heading: OUTING_LABELS[language].fields.place, weight: 4, isStrong: true },
    { heading: labels.metrics.bag, weight: 4 },
    { heading: labels.metrics.outings, weight: 1, align: 'right' },
  ];
  const rows = places.map((place) => ({
    cells: [
      formatPlace(place),
      OUTING_TEXTS[language].formatBag(place.bag),
      String(place.outingCount),
    ],
  }));
  pdf.writeHeading(labels.places);
  return writeTable(pdf, columns, rows);
}

export async function writeSummary(pdf: PdfWriter, review: SeasonReview): Promise<void> {
  const labels = SEASON_LABELS[pdf.language];
  const { outingCount, bag, places, partlyHiddenCount } = review.current;
  if (outingCount === 0) return pdf.writeParagraph(labels.noOuting, TEXT_STYLES.lead);

  writeFigureTiles(pdf, review);
  pdf.writeHeading(labels.byMonth);
  writeMonthChart(pdf, review);
  if (bag.length > 0) await writeBagTable(pdf, review);
  if (places.length > 0) await writePlaceTable(pdf, places);
  if (partlyHiddenCount > 0) {
    pdf.y += 8;
    pdf.writeParagraph(labels.hiddenNote, TEXT_STYLES.caption);
  }
}
