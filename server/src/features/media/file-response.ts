import type { Context } from 'hono';
import parseRange from 'range-parser';
import type { PublicEnv } from '../../http/api-env.ts';
import { ApiError } from '../../http/api-error.ts';
import { createStreamBody } from '../../http/stream-body.ts';
import type { ByteRange } from '../../ports.ts';
import type { StoredFile } from './download.ts';
import { callMediaStore } from './storage.ts';

const RANGE_UNSATISFIABLE = -1;
const RANGE_MALFORMED = -2;

/** A malformed or multipart range is ignored, as RFC 9110 allows. */
function getRequestedRange(c: Context, byteCount: number): ByteRange | undefined {
  const ranges = parseRange(byteCount, c.req.header('Range') ?? '');
  if (ranges === RANGE_UNSATISFIABLE) {
    c.header('Content-Range', `bytes */${byteCount}`);
    throw new ApiError(416, 'invalid_request', `Range is outside the file's ${byteCount} bytes.`);
  }
  return ranges !== RANGE_MALFORMED && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

export async function createFileResponse(
  c: Context<PublicEnv>,
  file: StoredFile,
): Promise<Response> {
  const range = getRequestedRange(c, file.byteCount);
  const content = await callMediaStore(c.var.services, (store) => store.readFile(file.key, range));

  if (range) c.header('Content-Range', `bytes ${range.start}-${range.end}/${file.byteCount}`);
  return c.body(createStreamBody(c, content), range ? 206 : 200, {
    'Content-Type': file.contentType,
    'Content-Length': String(range ? range.end - range.start + 1 : file.byteCount),
    'Accept-Ranges': 'bytes',
    // Access is checked on every request. The app keeps its own cache, keyed by media id.
    'Cache-Control': 'private, no-store',
    'X-Content-Type-Options': 'nosniff',
  });
}
