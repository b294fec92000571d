import { sumBy } from 'es-toolkit';
import type { PdfWriter } from './pdf-writer.ts';
import { drawText, measureHeight, type TextBox } from './text.ts';
import { BODY, COLORS, TEXT_STYLES, type TextStyle } from './theme.ts';

const COLUMN_GAP = 4;
const ROW_PADDING = 3.5;

export interface TableColumn {
  heading: string;
  /** Relative to the other columns. */
  weight: number;
  align?: TextBox['align'];
  isStrong?: boolean;
}

interface TableRow {
  cells: (string | null)[];
  /** Small text under the cells, over the whole width. */
  note?: string | null;
}

interface Cell {
  text: string;
  style: TextStyle;
  box: Omit<TextBox, 'y'>;
}

function layOutCells(columns: TableColumn[], texts: TableRow['cells'], style?: TextStyle): Cell[] {
  const gapsWidth = COLUMN_GAP * (columns.length - 1);
  const pointsPerWeight = (BODY.width - gapsWidth) / sumBy(columns, ({ weight }) => weight);
  let nextX = BODY.left;
  return columns.map(({ weight, align, isStrong }, index) => {
    const box = { x: nextX, width: weight * pointsPerWeight, align };
    nextX += box.width + COLUMN_GAP;
    const columnStyle = isStrong ? TEXT_STYLES.strong : TEXT_STYLES.body;
    return { text: texts[index] || '–', style: style ?? columnStyle, box };
  });
}

function measureCells({ document }: PdfWriter, cells: Cell[]): number {
  return Math.max(
    ...cells.map(({ text, style, box }) => measureHeight(document, text, style, box.width)),
  );
}

function writeCells(pdf: PdfWriter, cells: Cell[]): void {
  const y = pdf.y + ROW_PADDING;
  pdf.y = Math.max(
    ...cells.map(({ text, style, box }) => drawText(pdf.document, text, style, { ...box, y })),
  );
}

function writeHeadings(pdf: PdfWriter, columns: TableColumn[]): void {
  const headings = columns.map(({ heading }) => heading);
  writeCells(pdf, layOutCells(columns, headings, TEXT_STYLES.label));
  pdf.y += ROW_PADDING;
  pdf.drawRule(COLORS.green);
}

/** Repeats the headings on each page. An empty cell is printed as a dash. */
export async function writeTable(
  pdf: PdfWriter,
  columns: TableColumn[],
  rows: TableRow[],
): Promise<void> {
  writeHeadings(pdf, columns);
  for (const { cells: texts, note } of rows) {
    const cells = layOutCells(columns, texts);
    const firstNoteLineHeight = note ? TEXT_STYLES.caption.lineHeight : 0;
    if (!pdf.hasSpace(measureCells(pdf, cells) + firstNoteLineHeight + 2 * ROW_PADDING)) {
      pdf.addPage();
      writeHeadings(pdf, columns);
    }
    writeCells(pdf, cells);
    if (note) pdf.writeParagraph(note, TEXT_STYLES.caption);
    pdf.y += ROW_PADDING;
    pdf.drawRule();
    await pdf.flush();
  }
}
