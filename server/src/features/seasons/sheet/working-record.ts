import { APTITUDES } from '@kennel/domain/dogs/aptitudes';
import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import type { SeasonRatingsView } from '@kennel/domain/dogs/views';
import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { formatMeanScore } from '@kennel/domain/seasons/format';
import { SEASON_LABELS } from '@kennel/domain/seasons/labels';
import type { DogSeasonFigures } from '@kennel/domain/seasons/views';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { measureScoreGrid, writeScoreGrid } from '../pdf/score-grid.ts';
import { type TableColumn, writeTable } from '../pdf/table.ts';

export function writeRatings(pdf: PdfWriter, ratings: SeasonRatingsView): void {
  const { tabs, aptitudes } = DOG_LABELS[pdf.language];
  const seasonName = NUMBER_FORMATS[pdf.language].formatSeason(ratings.season);
  const entries = APTITUDES.map((aptitude) => ({
    label: aptitudes[aptitude],
    score: ratings[aptitude],
  }));
  pdf.writeHeading(`${tabs.aptitudes} ${seasonName}`, measureScoreGrid(entries.length));
  writeScoreGrid(pdf, entries);
}

export function writeSeasons(pdf: PdfWriter, seasons: DogSeasonFigures[]): Promise<void> {
  const labels = SEASON_LABELS[pdf.language];
  const format = NUMBER_FORMATS[pdf.language];
  const columns: TableColumn[] = [
    { heading: labels.season, weight: 1, isStrong: true },
    { heading: labels.columns.outings, weight: 1, align: 'right' },
    { heading: labels.columns.mean, weight: 1, align: 'right' },
    { heading: labels.columns.bestDog, weight: 1, align: 'right' },
  ];
  const rows = seasons.map(({ season, outingCount, meanScore, bestDogCount }) => ({
    cells: [
      format.formatSeason(season),
      format.formatNumber(outingCount),
      formatMeanScore(format, meanScore),
      bestDogCount > 0 ? `× ${bestDogCount}` : null,
    ],
  }));
  pdf.writeHeading(labels.bySeason);
  return writeTable(pdf, columns, rows);
}
