import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { PEDIGREE_LABELS } from '@kennel/domain/pedigree/labels';
import { getChildSlot, ROOT_SLOT, type Slot, SLOTS } from '@kennel/domain/pedigree/slots';
import type { OwnPedigreeView, OwnSlotView } from '@kennel/domain/pedigree/views';
import { joinLabelledValues } from '../pdf/format.ts';
import type { PdfWriter } from '../pdf/pdf-writer.ts';
import type { Rectangle } from '../pdf/photos.ts';
import { PRINT_PHRASES } from '../pdf/phrases.ts';
import { drawText, measureHeight } from '../pdf/text.ts';
import { BODY, COLORS, TEXT_STYLES } from '../pdf/theme.ts';

const BOX_HEIGHT = 34;
const ROW_HEIGHT = BOX_HEIGHT + 2;
/** Two parents alone still need room for the label above each. */
const MIN_ROW_COUNT = 3;
const COLUMN_GAP = 16;
const BOX_WIDTH = (BODY.width - 2 * COLUMN_GAP) / 3;
const BOX_PADDING = 8;
const MAX_NAME_LINE_COUNT = 2;
const NAME_STYLE = { ...TEXT_STYLES.strong, size: 10, lineHeight: 10.5 };
const NUMBER_STYLE = { ...TEXT_STYLES.caption, size: 8, lineHeight: 10.5 };

/** 1 for a parent, 3 for a great-grandparent. */
function getGeneration(slot: number): number {
  return Math.floor(Math.log2(slot + 1));
}

function getSlotBox(slot: number, treeTop: number, treeHeight: number): Rectangle {
  const generation = getGeneration(slot);
  const slotCount = 2 ** generation;
  const rowIndex = slot + 1 - slotCount;
  return {
    x: BODY.left + (generation - 1) * (BOX_WIDTH + COLUMN_GAP),
    y: treeTop + (treeHeight * (rowIndex + 0.5)) / slotCount - BOX_HEIGHT / 2,
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
  };
}

function drawConnector({ document }: PdfWriter, child: Rectangle, parent: Rectangle): void {
  const middleX = parent.x - COLUMN_GAP / 2;
  document
    .moveTo(child.x + BOX_WIDTH, child.y + BOX_HEIGHT / 2)
    .lineTo(middleX, child.y + BOX_HEIGHT / 2)
    .lineTo(middleX, parent.y + BOX_HEIGHT / 2)
    .lineTo(parent.x, parent.y + BOX_HEIGHT / 2)
    .stroke(COLORS.comparison);
}

function drawAncestor({ document }: PdfWriter, ancestor: OwnSlotView, box: Rectangle): void {
  const { name, studbookNo, isRepeated } = ancestor;
  const column = { x: box.x + BOX_PADDING, width: box.width - 2 * BOX_PADDING };
  const nameHeight = Math.min(
    measureHeight(document, name, NAME_STYLE, column.width),
    MAX_NAME_LINE_COUNT * NAME_STYLE.lineHeight,
  );
  const textHeight = nameHeight + (studbookNo ? NUMBER_STYLE.lineHeight : 0);
  const y = box.y + (box.height - textHeight) / 2;

  document
    .roundedRect(box.x, box.y, box.width, box.height, 5)
    .fill(isRepeated ? COLORS.paleGold : COLORS.paper);
  drawText(document, name, NAME_STYLE, { ...column, y, maxLineCount: MAX_NAME_LINE_COUNT });
  if (!studbookNo) return;
  drawText(document, studbookNo, NUMBER_STYLE, { ...column, y: y + nameHeight, maxLineCount: 1 });
}

function drawSlot(
  pdf: PdfWriter,
  slot: Slot,
  ancestor: OwnSlotView | undefined,
  treeHeight: number,
): void {
  const { document, language } = pdf;
  const box = getSlotBox(slot, pdf.y, treeHeight);
  const childSlot = getChildSlot(slot);
  if (childSlot === ROOT_SLOT) {
    const label = PEDIGREE_LABELS[language].slots[`slot${slot}`];
    drawText(document, label, TEXT_STYLES.label, { ...box, y: box.y - 14 });
  } else {
    drawConnector(pdf, getSlotBox(childSlot, pdf.y, treeHeight), box);
  }
  if (ancestor) drawAncestor(pdf, ancestor, box);
  document.roundedRect(box.x, box.y, box.width, box.height, 5).stroke(COLORS.rule);
}

/** Stops at the last generation that has a known ancestor. */
export function writePedigree(pdf: PdfWriter, pedigree: OwnPedigreeView): void {
  const { language } = pdf;
  const heading = DOG_LABELS[language].tabs.pedigree;
  const lastGeneration = Math.max(...pedigree.slots.map(({ slot }) => getGeneration(slot)));
  const treeHeight = ROW_HEIGHT * Math.max(MIN_ROW_COUNT, 2 ** lastGeneration);
  pdf.writeHeading(heading, treeHeight);
  pdf.document.lineWidth(0.6);
  for (const slot of SLOTS.filter((slot) => getGeneration(slot) <= lastGeneration)) {
    const ancestor = pedigree.slots.find((filledSlot) => filledSlot.slot === slot);
    drawSlot(pdf, slot, ancestor, treeHeight);
  }
  pdf.y += treeHeight + 4;
  const summary = joinLabelledValues(language, [
    [
      PEDIGREE_LABELS[language].inbreeding,
      NUMBER_FORMATS[language].formatPercent(pedigree.inbreeding),
    ],
    [PRINT_PHRASES[language].generationsKnown, pedigree.generationCount],
    [PRINT_PHRASES[language].commonAncestors, pedigree.commonAncestorNames.join(', ')],
  ]);
  pdf.writeParagraph(summary, TEXT_STYLES.body);
}
