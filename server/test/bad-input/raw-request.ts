import { once } from 'node:events';
import { type OutgoingHttpHeaders, request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';

export interface RawRequest {
  method: string;
  /** Below `/api/v1`, and already percent-encoded, like `query`. */
  path: string;
  query: string;
  headers: OutgoingHttpHeaders;
  body?: string | Buffer;
}

/** Sends what `fetch` would correct or refuse. */
export async function sendRawRequest(origin: string, rawRequest: RawRequest) {
  const { method, path, query, headers, body = '' } = rawRequest;
  const request = createRequest(origin, {
    method,
    path: `/api/v1${path}?${query}`,
    headers: { 'Content-Length': Buffer.byteLength(body), ...headers },
  });
  const [response] = await once(request.end(body), 'response');
  return { status: Number(response.statusCode), text: await text(response) };
}
