import { Readable } from 'node:stream';
import { AwsV4Signer } from 'aws4fetch';
import { LoggableError } from '../src/logger.ts';
import type { MediaStore } from '../src/ports.ts';

// Below the two minutes after which the API drops an idle connection, so the client gets its 503.
const DEFAULT_TIMEOUT_MS = 90_000;

export interface S3Options {
  /** Path style (`https://s3.example.org/bucket`) or host style (`https://bucket.s3.example.org`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** For sending a request and receiving the response's headers. */
  timeoutMs?: number;
}

interface S3Request {
  method: 'GET' | 'PUT' | 'DELETE';
  key: string;
  headers?: Record<string, string>;
  body?: Readable;
}

/** Keeps files in a private bucket of any S3-compatible service. */
export function createS3MediaStore({
  bucketUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  ...credentials
}: S3Options): MediaStore {
  const signingKeyCache = new Map<string, ArrayBuffer>();

  async function sendRequest({ method, key, headers, body }: S3Request): Promise<Response> {
    const url = `${bucketUrl.replace(/\/$/, '')}/${key}`;
    const signer = new AwsV4Signer({
      ...credentials,
      service: 's3',
      cache: signingKeyCache,
      method,
      url,
      headers,
    });
    const signed = await signer.sign();
    // Not AbortSignal.timeout, which would also cut off a slow viewer's download.
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(new LoggableError(`S3 ${method} timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    try {
      const response = await fetch(signed.url, {
        method,
        headers: signed.headers,
        body,
        duplex: 'half',
        // Without these two, fetch keeps a copy of the whole body in memory for a second attempt.
        redirect: 'error',
        window: null,
        signal: controller.signal,
      });
      if (response.ok) return response;
      // The rest of the error document quotes the key, which must stay out of logs.
      const code = /<Code>(\w+)<\/Code>/.exec(await response.text())?.[1];
      if (method === 'DELETE' && code === 'NoSuchKey') return response;
      throw new LoggableError(
        `S3 ${method} failed with status ${response.status} and code ${code}.`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async saveFile(key, content, byteCount) {
      // S3 refuses a body of unknown length.
      const headers = { 'Content-Length': String(byteCount) };
      await sendRequest({ method: 'PUT', key, headers, body: content });
    },

    async readFile(key, range) {
      const headers = range && { Range: `bytes=${range.start}-${range.end}` };
      const response = await sendRequest({ method: 'GET', key, headers });
      // Some services answer a range with status 200, so only this header shows that it was applied.
      if (!response.body || (range && !response.headers.has('Content-Range'))) {
        await response.body?.cancel();
        throw new LoggableError('S3 GET did not return the requested range.');
      }
      return Readable.fromWeb(response.body);
    },

    async deleteFile(key) {
      await sendRequest({ method: 'DELETE', key });
    },
  };
}
