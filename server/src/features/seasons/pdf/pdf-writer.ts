import { setImmediate } from 'node:timers/promises';
import type { Language } from '@kennel/domain/language';
import PDFDocument from 'pdfkit';
import { registerFonts } from './fonts.ts';
import { drawLine, drawText, wrapText } from './text.ts';
import { BODY, COLORS, PAGE, TEXT_STYLES, type TextStyle } from './theme.ts';

const FOOTER_Y = BODY.bottom + 18;
const PAGE_NUMBER_WIDTH = 40;

interface PdfProperties {
  language: Language;
  title: string;
  footer: string;
  createdAt: Date;
}

/** Lays blocks out from the top of each page, and streams the finished pages to `output`. */
export class PdfWriter {
  readonly document: PDFKit.PDFDocument;
  readonly language: Language;
  /** Where the next block starts. */
  y = BODY.top;
  private readonly footer: string;
  private readonly output: WritableStreamDefaultWriter<Uint8Array>;
  private pageCount = 0;

  constructor(
    { language, title, footer, createdAt }: PdfProperties,
    output: WritableStreamDefaultWriter<Uint8Array>,
  ) {
    this.language = language;
    this.footer = footer;
    this.output = output;
    this.document = new PDFDocument({
      size: [PAGE.width, PAGE.height],
      autoFirstPage: false,
      lang: language,
      info: { Title: title, CreationDate: createdAt },
    });
    registerFonts(this.document);
    this.addPage();
  }

  addPage(): void {
    this.document.addPage();
    this.pageCount += 1;
    this.y = BODY.top;
    const box = { x: BODY.left, y: FOOTER_Y, width: BODY.width, maxLineCount: 1 };
    drawText(this.document, this.footer, TEXT_STYLES.caption, {
      ...box,
      width: BODY.width - PAGE_NUMBER_WIDTH,
    });
    drawText(this.document, String(this.pageCount), TEXT_STYLES.label, { ...box, align: 'right' });
  }

  hasSpace(height: number): boolean {
    return this.y + height <= BODY.bottom;
  }

  /** Starts a new page unless `height` fits on this one. */
  ensureSpace(height: number): void {
    if (!this.hasSpace(height)) this.addPage();
  }

  /** Continues on further pages as needed. */
  writeParagraph(text: string, style: TextStyle): void {
    for (const line of wrapText(this.document, text, style, BODY.width)) {
      this.ensureSpace(style.lineHeight);
      drawLine(this.document, line, style, { x: BODY.left, y: this.y, width: BODY.width });
      this.y += style.lineHeight;
    }
  }

  /** Keeps the heading on the same page as the first `contentHeight` points of its section. */
  writeHeading(text: string, contentHeight = 70): void {
    this.y += 22;
    this.ensureSpace(TEXT_STYLES.heading.lineHeight + 6 + contentHeight);
    this.document.outline.addItem(text);
    this.writeParagraph(text, { ...TEXT_STYLES.heading, color: COLORS.green });
    this.y += 6;
  }

  drawRule(color = COLORS.rule): void {
    this.document.moveTo(BODY.left, this.y).lineTo(BODY.right, this.y).lineWidth(0.6).stroke(color);
  }

  /**
   * Sends what is ready, no faster than the client reads, then lets other requests run.
   * Rejects once the client has disconnected.
   */
  async flush(): Promise<void> {
    for (let chunk: unknown = this.document.read(); chunk !== null; chunk = this.document.read()) {
      await this.output.write(chunk as Buffer);
    }
    await setImmediate();
  }

  async end(): Promise<void> {
    this.document.end();
    await this.flush();
    await this.output.close();
  }
}
