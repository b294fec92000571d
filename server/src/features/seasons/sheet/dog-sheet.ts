import type { Readable } from 'node:stream';
import type { PrintOptions } from '@kennel/domain/seasons/schemas';
import type { Caller } from '../../../services.ts';
import { joinDetails } from '../pdf/format.ts';
import { loadPhoto } from '../pdf/photos.ts';
import { PRINT_PHRASES } from '../pdf/phrases.ts';
import { streamPdf } from '../pdf/stream-pdf.ts';
import { writeEmptySections } from './empty-sections.ts';
import { writeIdentity } from './identity.ts';
import { loadDogSheet } from './load-sheet.ts';
import { writePedigree } from './pedigree-tree.ts';
import { writeCare, writeResults } from './record-tables.ts';
import { writeRatings, writeSeasons } from './working-record.ts';

export async function streamDogSheet(
  caller: Caller,
  dogId: string,
  options: PrintOptions,
): Promise<Readable> {
  const sheet = await loadDogSheet(caller, dogId);
  const language = options.language ?? caller.language;
  const title = joinDetails([PRINT_PHRASES[language].dogSheet, sheet.dog.name]);

  return streamPdf(caller, { title, language }, async (pdf) => {
    const photo = sheet.photoKey ? await loadPhoto(caller, sheet.photoKey, 'large') : null;
    writeIdentity(pdf, sheet, photo, options);
    writeEmptySections(pdf, sheet);
    if (sheet.pedigree.slots.length > 0) writePedigree(pdf, sheet.pedigree);
    if (sheet.latestRatings) writeRatings(pdf, sheet.latestRatings);
    if (sheet.seasons.length > 0) await writeSeasons(pdf, sheet.seasons);
    if (sheet.results.length > 0) await writeResults(pdf, sheet.results, options);
    if (sheet.careEntries.length > 0) await writeCare(pdf, sheet.careEntries, options);
  });
}
