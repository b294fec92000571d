import { Readable } from 'node:stream';
import type { Language } from '@kennel/domain/language';
import type { RateLimit } from '../../../http/rate-limiter.ts';
import type { Caller } from '../../../services.ts';
import { formatDay } from './format.ts';
import { PdfWriter } from './pdf-writer.ts';
import { PRINT_PHRASES } from './phrases.ts';

const PDF_RATE_LIMIT: RateLimit = { name: 'pdf', maxRequests: 100, windowMinutes: 60 };

/** Resolves before the pages are written. If `writePages` fails, the stream ends with its error. */
export async function streamPdf(
  caller: Caller,
  { title, language }: { title: string; language: Language },
  writePages: (pdf: PdfWriter) => Promise<void>,
): Promise<Readable> {
  await caller.rateLimiter.countRequest(PDF_RATE_LIMIT, caller.viewerId);
  const createdAt = caller.clock.now();
  const printDay = formatDay(language, caller.today, 'full');
  const footer = `${title} · ${PRINT_PHRASES[language].printedOn} ${printDay}`;

  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const output = writable.getWriter();
  const pdf = new PdfWriter({ language, title, footer, createdAt }, output);
  void writePages(pdf)
    .then(() => pdf.end())
    .catch((error: unknown) => output.abort(error));
  return Readable.fromWeb(readable);
}
