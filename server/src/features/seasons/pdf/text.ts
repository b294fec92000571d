import { sumBy } from 'es-toolkit';
import { splitFontRuns, splitGraphemes } from './fonts.ts';
import type { TextStyle } from './theme.ts';

type Document = PDFKit.PDFDocument;

export interface TextBox {
  x: number;
  y: number;
  width: number;
  /** Left by default. */
  align?: 'center' | 'right';
  /** Further lines are replaced by an ellipsis. */
  maxLineCount?: number;
}

function normalizeText(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replaceAll('\t', ' ')
      // Control characters, direction marks and variation selectors have no glyph.
      .replace(/[^\P{Cc}\n]|\p{Bidi_Control}|\p{Variation_Selector}/gu, '')
      // Thousands of blank lines would fill pages, and a stack of accents would cover other lines.
      .replace(/\n\s+\n/g, '\n\n')
      .replace(/(\p{Mark}{2})\p{Mark}+/gu, '$1')
  );
}

function measureWidth(document: Document, text: string, style: TextStyle): number {
  return sumBy(splitFontRuns(text, style.font), (run) =>
    document.font(run.font, style.size).widthOfString(run.text),
  );
}

function wrapParagraph(
  document: Document,
  text: string,
  style: TextStyle,
  width: number,
): string[] {
  // A word that is wider than the line is broken between any two characters.
  const fragments = text
    .split(/(?<=[ -])/)
    .flatMap((word) => (measureWidth(document, word, style) > width ? splitGraphemes(word) : word));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const fragment of fragments) {
    const fragmentWidth = measureWidth(document, fragment, style);
    if (line !== '' && lineWidth + fragmentWidth > width) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += fragment;
    lineWidth += fragmentWidth;
  }
  return [...lines, line.trimEnd()];
}

/** pdfkit's own wrapping measures a text in one font, so it cannot place an emoji in a sentence. */
export function wrapText(
  document: Document,
  text: string,
  style: TextStyle,
  width: number,
): string[] {
  return normalizeText(text)
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(document, paragraph, style, width));
}

export function measureHeight(
  document: Document,
  text: string,
  style: TextStyle,
  width: number,
): number {
  return wrapText(document, text, style, width).length * style.lineHeight;
}

/** Draws one of the lines that `wrapText` returned. */
export function drawLine(document: Document, line: string, style: TextStyle, box: TextBox): void {
  const freeWidth = box.align ? box.width - measureWidth(document, line, style) : 0;
  const baselineY = box.y + style.lineHeight / 2 + style.size / 3;
  document.x = box.x + (box.align === 'center' ? freeWidth / 2 : freeWidth);
  document.fillColor(style.color);
  for (const run of splitFontRuns(line, style.font)) {
    document
      .font(run.font, style.size)
      .text(run.text, document.x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
  }
}

/** Draws `text` on the current page, and returns the `y` of its bottom edge. */
export function drawText(document: Document, text: string, style: TextStyle, box: TextBox): number {
  const allLines = wrapText(document, text, style, box.width);
  const lines = allLines.slice(0, box.maxLineCount);
  for (const [index, line] of lines.entries()) {
    const isTruncated = index === lines.length - 1 && lines.length < allLines.length;
    const y = box.y + index * style.lineHeight;
    drawLine(document, isTruncated ? `${line}…` : line, style, { ...box, y });
  }
  return box.y + lines.length * style.lineHeight;
}
