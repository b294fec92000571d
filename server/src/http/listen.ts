import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { PublicEnv } from './api-env.ts';
import { handleClientError } from './handle-client-error.ts';

// Node's default of five minutes would cut off a video upload on a weak signal.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 2 * 60_000;

/** With `port` 0 the system picks a free one. Without `host`, listens on every interface. */
export async function startHttpServer(
  app: Hono<PublicEnv>,
  port: number,
  host?: string,
): Promise<{ httpServer: Server; port: number }> {
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  httpServer.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  httpServer.on('clientError', handleClientError);
  await once(httpServer.listen(port, host), 'listening');
  return { httpServer, port: (httpServer.address() as AddressInfo).port };
}

/** Refuses new connections, and resolves when the requests in progress have been answered. */
export async function stopHttpServer(httpServer: Server): Promise<void> {
  // A keep-alive connection that is busy now would otherwise stay open after its response.
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), 100);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
}
