import type { RunnerOptions } from 'graphile-worker';
import { Hono } from 'hono';
import { openAPIRouteHandler } from 'hono-openapi';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { api } from './api.ts';
import type { DatabaseConnection } from './db/database.ts';
import type { PublicEnv } from './http/api-env.ts';
import { createNotFoundError } from './http/api-error.ts';
import { compressJson } from './http/compression.ts';
import { allowAnyOrigin } from './http/cross-origin.ts';
import { handleError } from './http/handle-error.ts';
import { logRequest } from './http/log-request.ts';
import { OPENAPI_OPTIONS } from './http/openapi.ts';
import { createRateLimiter } from './http/rate-limiter.ts';
import { setSecurityHeaders } from './http/security-headers.ts';
import { createTokenSigner } from './http/token-signer.ts';
import { limitJsonBody } from './http/validate.ts';
import { createWebApp } from './http/web-app.ts';
import { JOBS } from './job-list.ts';
import { createWorkerOptions } from './jobs/worker-options.ts';
import { startWorker, type StopWorker } from './jobs/worker.ts';
import type { Ports } from './ports.ts';
import type { Services, Settings } from './services.ts';

interface ServerOptions {
  connection: DatabaseConnection;
  settings: Settings;
  ports: Ports;
  logger: Logger;
}

export interface Server {
  app: Hono<PublicEnv>;
  workerOptions: RunnerOptions;
  services: Services;
  startWorker(jobTimeoutSeconds: number): StopWorker;
}

export function createServer({
  connection: { db, pool },
  settings,
  ports,
  logger,
}: ServerOptions): Server {
  const services: Services = {
    ...ports,
    db,
    settings,
    logger,
    rateLimiter: createRateLimiter(pool, settings.secret),
    tokenSigner: createTokenSigner(settings.secret, ports.clock),
  };

  const app = new Hono<PublicEnv>();
  app.use((c, next) => {
    c.set('services', services);
    return next();
  });
  app.use(logRequest, setSecurityHeaders);
  app.onError(handleError);
  app.notFound((c) => handleError(createNotFoundError(), c));

  app.use('/api/*', allowAnyOrigin, compressJson, limitJsonBody);
  app.get('/api/health', async (c) => {
    await sql`select`.execute(db);
    return c.json({ status: 'ok' });
  });
  app.get('/api/openapi.json', openAPIRouteHandler(app, OPENAPI_OPTIONS));
  app.route('/api/v1', api);
  app.all('/api/*', (c) => c.notFound());
  if (settings.webDirectory) app.route('/', createWebApp(settings.webDirectory));

  return {
    app,
    services,
    workerOptions: createWorkerOptions(services, pool, JOBS),
    startWorker: (jobTimeoutSeconds) => startWorker(services, pool, JOBS, jobTimeoutSeconds),
  };
}
