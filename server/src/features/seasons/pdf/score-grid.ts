import { MAX_SCORE } from '@kennel/domain/outings/score';
import { chunk } from 'es-toolkit';
import type { PdfWriter } from './pdf-writer.ts';
import { drawText } from './text.ts';
import { BODY, COLORS, TEXT_STYLES } from './theme.ts';

const COLUMN_COUNT = 3;
const COLUMN_GAP = 18;
const COLUMN_WIDTH = (BODY.width + COLUMN_GAP) / COLUMN_COUNT - COLUMN_GAP;
const ROW_HEIGHT = 15;
const BAR_WIDTH = 36;
const SCORE_WIDTH = 11;
const BAR_OFFSET = COLUMN_WIDTH - BAR_WIDTH - SCORE_WIDTH;
const ELLIPSIS_WIDTH = 10;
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
  drawText(document, label, isBest ? BEST_STYLE : TEXT_STYLES.body, {
    x,
    y,
    width: BAR_OFFSET - ELLIPSIS_WIDTH,
    maxLineCount: 1,
  });
  document.rect(x + BAR_OFFSET, y + 5.5, BAR_WIDTH, 4).fill(COLORS.rule);
  if (score) {
    document
      .rect(x + BAR_OFFSET, y + 5.5, (BAR_WIDTH * score) / MAX_SCORE, 4)
      .fill(isBest ? COLORS.gold : COLORS.green);
  }
  drawText(document, String(score ?? '–'), TEXT_STYLES.strong, {
    x,
    y,
    width: COLUMN_WIDTH,
    align: 'right',
  });
}

export function measureScoreGrid(entryCount: number): number {
  return Math.ceil(entryCount / COLUMN_COUNT) * ROW_HEIGHT;
}

/** Labels in columns, each with its score from 0 to 5 as a bar and as a digit. */
export function writeScoreGrid(pdf: PdfWriter, entries: GridEntry[]): void {
  for (const row of chunk(entries, COLUMN_COUNT)) {
    pdf.ensureSpace(ROW_HEIGHT);
    for (const [index, entry] of row.entries()) {
      drawEntry(pdf, entry, BODY.left + index * (COLUMN_WIDTH + COLUMN_GAP));
    }
    pdf.y += ROW_HEIGHT;
  }
}
