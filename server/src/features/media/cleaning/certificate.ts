import { ApiError } from '../../../http/api-error.ts';
import { type CleanedFile, createDamagedFileError, toFileContent } from './cleaned-file.ts';

// Some scanners pad the file after the end-of-file marker.
const MAX_TRAILER_BYTES = 4096;

/** A certificate is stored unchanged: only its owner sees it, and it may carry a signature. */
export function checkCertificate(original: Buffer): CleanedFile {
  if (original.toString('latin1', 0, 5) !== '%PDF-') {
    throw new ApiError(415, 'certificate_unsupported', 'The file is not a PDF.');
  }
  if (!original.subarray(-MAX_TRAILER_BYTES).includes('%%EOF')) throw createDamagedFileError();
  return { contentType: 'application/pdf', content: toFileContent(original) };
}
