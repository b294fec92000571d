import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import compression from 'compression';

type NodeMiddleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

// Its types name Express, but it needs only Node's request and response.
const compressJson = compression({
  filter: (_request, response) => response.getHeader('Content-Type') === 'application/json',
}) as NodeMiddleware;

/** Works on Node's response, since Hono's middleware copies even small bodies through web streams. */
export function addCompression(listener: RequestListener): RequestListener {
  return (request, response) => compressJson(request, response, () => listener(request, response));
}
