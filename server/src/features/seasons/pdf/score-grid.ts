import { MAX_SCORE } from '@kennel/domain/outings/score';
import { chunk } from 'es-toolkit';
import type { PdfWriter } from './pdf-writer.ts';
import { drawText } from './text.ts';
import { BODY, COLORS, TEXT_STYLES } from './theme.ts';

const COLUMN_COUNT = 3;
const COLUMN_GAP = 18;
const COLUMN_WIDTH = (BODY.width + COLUMN_GAP) / COLUMN_COUNT - COLUMN_GAP;
const ROW_HEIGHT = 15;
const BAR_WIDTH = 30;
const BAR_HEIGHT = 4;
const TEXT_OFFSET = BAR_WIDTH + 6;
const BEST_STYLE = { ...TEXT_STYLES.strong, color: COLORS.goldInk };

interface GridEntry {
  label: string;
  score: number | null;
  isBest?: boolean;
}

function drawEntry(
  { document, y }: PdfWriter,
  { label, score, isBest }: GridEntry,
  x: number,
): void {
  const barY = y + (ROW_HEIGHT - BAR_HEIGHT) / 2;
  document.rect(x, barY, BAR_WIDTH, BAR_HEIGHT).fill(COLORS.rule);
  if (score) {
    document
      .rect(x, barY, (BAR_WIDTH * score) / MAX_SCORE, BAR_HEIGHT)
      .fill(isBest ? COLORS.gold : COLORS.green);
  }
  drawText(
    document,
    `${score ?? '–'}\u00a0\u00a0\u00a0${label}`,
    isBest ? BEST_STYLE : TEXT_STYLES.body,
    {
      x: x + TEXT_OFFSET,
      y,
      width: COLUMN_WIDTH - TEXT_OFFSET,
      maxLineCount: 1,
    },
  );
}

export function measureScoreGrid(entryCount: number): number {
  return Math.ceil(entryCount / COLUMN_COUNT) * ROW_HEIGHT;
}

/** Labels in columns, each after its score from 0 to 5 as a bar and as a digit. */
export function writeScoreGrid(pdf: PdfWriter, entries: GridEntry[]): void {
  for (const row of chunk(entries, COLUMN_COUNT)) {
    pdf.ensureSpace(ROW_HEIGHT);
    for (const [index, entry] of row.entries()) {
      drawEntry(pdf, entry, BODY.left + index * (COLUMN_WIDTH + COLUMN_GAP));
    }
    pdf.y += ROW_HEIGHT;
  }
}
