import type { FieldError } from '../errors.ts';
import { LIMITS, MEGABYTE } from '../limits.ts';
import type { MediaKind } from './schemas.ts';

const MAX_BYTES: Record<MediaKind, number> = {
  photo: LIMITS.photoBytes,
  video: LIMITS.videoBytes,
  certificate: LIMITS.pdfBytes,
};

/** The error's `limit` is in megabytes. */
export function findSizeError(kind: MediaKind, bytes: number): FieldError | null {
  const maxBytes = MAX_BYTES[kind];
  return bytes > maxBytes ? { code: `${kind}_too_large`, limit: maxBytes / MEGABYTE } : null;
}

export function findDurationError(durationSec: number): FieldError | null {
  // Rounded, because a camera told to stop at the limit overshoots it by a few frames.
  const isTooLong = Math.round(durationSec) > LIMITS.videoSeconds;
  return isTooLong ? { code: 'video_too_long', limit: LIMITS.videoSeconds } : null;
}
