import { finished, PassThrough } from 'node:stream';
import { ARCHIVE_MIME_TYPE } from '@kennel/domain/transfer/mime-types';
import type { Context } from 'hono';
import type { ApiEnv } from '../../../http/api-env.ts';
import type { ZipStream } from './zip-stream.ts';

export function createArchiveResponse(
  c: Context<ApiEnv>,
  { content, byteCount }: ZipStream,
): Response {
  const { outgoing } = c.env;
  // The body is never read for a HEAD request, or when the client has already disconnected.
  finished(outgoing, () => content.destroy());
  content.on('error', (err) => {
    c.var.services.logger.warn({ err }, 'export failed');
    // A connection that ends before Content-Length is a failed download for every client.
    outgoing.destroy();
  });
  // `pipe` forwards no error. Hono would print its message, which can hold a storage key.
  return c.body(ReadableStream.from(content.pipe(new PassThrough())), 200, {
    'Content-Type': ARCHIVE_MIME_TYPE,
    'Content-Length': String(byteCount),
    'Content-Disposition': 'attachment; filename="kennel-log.zip"',
  });
}
