import { resolve } from 'node:path';
import { MEGABYTE } from '@kennel/domain/limits';
import type { Logger } from 'pino';
import { loadGazetteer } from '../adapters/gazetteer/load.ts';
import { createServer } from '../src/create-server.ts';
import { connectDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { startHttpServer, stopHttpServer } from '../src/http/listen.ts';
import { startWorker } from '../src/jobs/worker.ts';
import type { Settings } from '../src/services.ts';
import { createPorts } from './create-ports.ts';
import type { Environment } from './environment.ts';

function toSettings(environment: Environment): Settings {
  const quotaGigabytes = environment.MEDIA_QUOTA_GB;
  return {
    secret: environment.SECRET,
    contactEmail: environment.CONTACT_EMAIL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    authRequestsPerHour: environment.AUTH_REQUESTS_PER_HOUR,
    mediaQuotaBytes: quotaGigabytes && Math.round(quotaGigabytes * 1024 * MEGABYTE),
    webDirectory: resolve('app/dist'),
  };
}

/** Starts what `ROLE` asks for. Returns a function that finishes the work in progress and stops. */
export async function startProcess(
  environment: Environment,
  logger: Logger,
): Promise<() => Promise<void>> {
  const { DATABASE_URL, DATABASE_POOL_SIZE, JOB_TIMEOUT_SECONDS, ROLE, PORT, HOST } = environment;
  await migrateDatabase(DATABASE_URL, logger);
  const connection = connectDatabase(DATABASE_URL, logger, { poolSize: DATABASE_POOL_SIZE });
  await loadGazetteer(connection.db);

  const ports = createPorts(environment, connection.db);
  const { app, services, workerOptions } = createServer({
    connection,
    logger,
    ports,
    settings: toSettings(environment),
  });
  const stopWorker =
    ROLE === 'api' ? undefined : startWorker(services, workerOptions, JOB_TIMEOUT_SECONDS);
  const listener = ROLE === 'worker' ? undefined : await startHttpServer(app, PORT, HOST);
  logger.info({ role: ROLE, port: listener?.port }, 'started');

  return async () => {
    await Promise.all([listener && stopHttpServer(listener.httpServer), stopWorker?.()]);
    await connection.pool.end();
  };
}
