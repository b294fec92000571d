import { gzipSync } from 'node:zlib';
import type { Context, MiddlewareHandler } from 'hono';
import { accepts } from 'hono/accepts';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const MIN_COMPRESSED_BYTES = 1024;
// Takes half the CPU time of the default level, for a body that is under a tenth larger.
const GZIP_LEVEL = 2;

function acceptsGzip(c: Context): boolean {
  return accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: '' }) === 'gzip';
}

function createJsonResponse(
  c: Context,
  value: unknown,
  status?: ContentfulStatusCode,
  extraHeaders?: Record<string, string>,
): Response {
  const body = Buffer.from(JSON.stringify(value));
  const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding', ...extraHeaders };
  if (body.length < MIN_COMPRESSED_BYTES || !acceptsGzip(c)) return c.body(body, status, headers);
  // For a page of JSON, this costs the event loop no more than a stream on the thread pool does.
  const compressedBody = gzipSync(body, { level: GZIP_LEVEL });
  return c.body(compressedBody, status, { ...headers, 'Content-Encoding': 'gzip' });
}

/** Makes `c.json` compress. Hono's middleware copies every body through web streams. */
export const compressJson: MiddlewareHandler = (c, next) => {
  c.json = createJsonResponse.bind(null, c) as Context['json'];
  return next();
};
