import { getMediaFilePath } from '@kennel/domain/media/urls';
import { type } from 'arktype';
import { findSessionUser } from '../../access/sessions.ts';
import { computeHmac, verifyHmac } from '../../hmac.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { Caller, Services } from '../../services.ts';

// A URL lives for one to two windows. Within a window it is constant, so that an unchanged record
// compares equal in the app and is not rendered again.
const WINDOW_MS = 15 * 60_000;

type Purpose = 'media-upload' | 'media-download';

export const signedQuerySchema = type({
  viewer: 'string',
  session: 'string',
  expires: 'string',
  signature: 'string',
});
type SignedQuery = typeof signedQuerySchema.infer;

export function createSignedUrl(caller: Caller, purpose: Purpose, mediaId: string): string {
  const { clock, settings, viewerId: viewer, sessionId: session } = caller;
  const expires = String((Math.floor(clock.now().getTime() / WINDOW_MS) + 2) * WINDOW_MS);
  const signature = computeHmac(settings.secret, [purpose, mediaId, viewer, session, expires]);
  // UUIDs, digits and base64url need no escaping.
  const query = `viewer=${viewer}&session=${session}&expires=${expires}&signature=${signature}`;
  return `${getMediaFilePath(mediaId)}?${query}`;
}

/** Returns the id of the user whom the URL was signed for, provided that they are still signed in. */
export async function verifySignedUrl(
  { db, clock, settings }: Services,
  purpose: Purpose,
  mediaId: string,
  { viewer, session, expires, signature }: SignedQuery,
): Promise<string> {
  if (!verifyHmac(settings.secret, [purpose, mediaId, viewer, session, expires], signature)) {
    throw new ApiError(403, 'url_invalid', 'The signature does not match the URL.');
  }
  if (Number(expires) <= clock.now().getTime()) {
    throw new ApiError(403, 'url_expired', 'The URL has expired. Request a new one.');
  }
  if (!(await findSessionUser(db, session))) throw createNotFoundError();
  return viewer;
}
