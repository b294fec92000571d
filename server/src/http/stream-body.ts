import { finished, PassThrough, type Readable } from 'node:stream';
import type { Context } from 'hono';
import { routePath } from 'hono/route';
import type { PublicEnv } from './api-env.ts';

/**
 * Returns a response body that reads `content` no faster than the client does. If `content` fails,
 * the connection is closed early, which every client reports as a failed download.
 */
export function createStreamBody<Env extends PublicEnv>(
  c: Context<Env>,
  content: Readable,
): ReadableStream {
  const { outgoing } = c.env;
  // The body is never read for a HEAD request, or when the client has already disconnected.
  finished(outgoing, () => content.destroy());
  content.on('error', (err) => {
    c.var.services.logger.error({ err, route: routePath(c) }, 'download failed');
    outgoing.destroy();
  });
  // `pipe` forwards no error. Hono would print its message, which can hold user data.
  return ReadableStream.from(content.pipe(new PassThrough()));
}
