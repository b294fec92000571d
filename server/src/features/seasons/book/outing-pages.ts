import { compareByRank } from '@kennel/domain/outings/best-dog';
import { OUTING_LABELS } from '@kennel/domain/outings/labels';
import { OUTING_TEXTS } from '@kennel/domain/outings/text';
import type { OutingView } from '@kennel/domain/outings/views';
import type { PrintOptions } from '@kennel/domain/seasons/schemas';
import { capitalizeFirstLetter } from '@kennel/domain/text';
import { sumBy } from 'es-toolkit';
import { formatDay, joinLabelledValues } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import { measureScoreGrid, writeScoreGrid } from '../pdf/score-grid.ts';
import { measureHeight } from '../pdf/text.ts';
import { BODY, COLORS, TEXT_STYLES, type TextStyle } from '../pdf/theme.ts';
import type { BookOuting } from './load-outings.ts';
import { DATE_TILE_SIZE, writeOutingHeader } from './outing-header.ts';
import { formatOutcome } from './outing-lines.ts';
import { measurePhotoRows, writePhotoRows } from './photo-rows.ts';

const BLOCK_GAP = 7;
const OUTING_GAP = 16;
const MONTH_HEADING_HEIGHT = TEXT_STYLES.title.lineHeight + 4;
/** An outing that does not fit starts on a new page, unless that leaves more than this blank. */
const MAX_BLANK_HEIGHT = 300;

interface Paragraph {
  text: string;
  style: TextStyle;
}

function listParagraphs(
  { language }: PdfWriter,
  outing: OutingView,
  options: PrintOptions,
): Paragraph[] {
  const privateNotes = joinLabelledValues(language, [
    [
      OUTING_LABELS[language].fields.privateNotes,
      options.privateNotes ? outing.privateNotes : null,
    ],
  ]);
  return [
    { text: formatOutcome(language, outing), style: TEXT_STYLES.strong },
    { text: outing.story ?? '', style: TEXT_STYLES.body },
    { text: privateNotes, style: { ...TEXT_STYLES.body, color: COLORS.mutedInk } },
  ].filter(({ text }) => text !== '');
}

function measureOuting(
  { document }: PdfWriter,
  { outing, photos }: BookOuting,
  paragraphs: Paragraph[],
): number {
  const textHeight = sumBy(
    paragraphs,
    ({ text, style }) => BLOCK_GAP + measureHeight(document, text, style, BODY.width),
  );
  const dogsHeight = BLOCK_GAP + measureScoreGrid(outing.dogs.length);
  return DATE_TILE_SIZE + textHeight + dogsHeight + measurePhotoRows(photos);
}

/** Starts a month with its heading, and otherwise separates two outings of a page with a rule. */
function writeSeparator(pdf: PdfWriter, newMonth: string | null, outingHeight: number): void {
  if (pdf.y > BODY.top) pdf.y += OUTING_GAP;
  const headingHeight = newMonth ? MONTH_HEADING_HEIGHT : 0;
  pdf.ensureSpace(Math.min(headingHeight + OUTING_GAP + outingHeight, MAX_BLANK_HEIGHT));
  if (newMonth) {
    pdf.document.outline.addItem(newMonth);
    pdf.writeParagraph(newMonth, { ...TEXT_STYLES.title, lineHeight: MONTH_HEADING_HEIGHT });
  }
  if (pdf.y === BODY.top) return;
  pdf.drawRule(newMonth ? COLORS.green : COLORS.rule);
  pdf.y += OUTING_GAP;
}

async function writeOuting(
  pdf: PdfWriter,
  { outing, photos }: BookOuting,
  paragraphs: Paragraph[],
): Promise<void> {
  const { getDogLabel } = OUTING_TEXTS[pdf.language];
  writeOutingHeader(pdf, outing);
  for (const { text, style } of paragraphs) {
    pdf.y += BLOCK_GAP;
    pdf.writeParagraph(text, style);
  }
  pdf.y += BLOCK_GAP;
  const rankedDogs = outing.dogs.toSorted(compareByRank);
  writeScoreGrid(
    pdf,
    rankedDogs.map((dog) => ({ ...dog, label: getDogLabel(dog) })),
  );
  await writePhotoRows(pdf, photos);
}

export async function writeOutings(
  pdf: PdfWriter,
  bookOutings: AsyncIterable<BookOuting>,
  options: PrintOptions,
): Promise<void> {
  let previousMonth: string | null = null;
  for await (const bookOuting of bookOutings) {
    if (previousMonth === null) pdf.addPage();
    const month = capitalizeFirstLetter(
      formatDay(pdf.language, bookOuting.outing.date, 'monthYear'),
    );
    const paragraphs = listParagraphs(pdf, bookOuting.outing, options);
    const height = measureOuting(pdf, bookOuting, paragraphs);
    writeSeparator(pdf, month === previousMonth ? null : month, height);
    await writeOuting(pdf, bookOuting, paragraphs);
    await pdf.flush();
    previousMonth = month;
  }
}
