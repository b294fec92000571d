import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { MEGABYTE } from '@kennel/domain/limits';
import type { Logger } from 'pino';
import { loadGazetteer } from '../adapters/gazetteer/load.ts';
import { createServer } from '../src/create-server.ts';
import { connectDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { startHttpServer, stopHttpServer } from '../src/http/listen.ts';
import type { Settings } from '../src/services.ts';
import { createPorts } from './create-ports.ts';
import { type Environment, EnvironmentError } from './environment.ts';

function toSettings(environment: Environment): Settings {
  const quotaGigabytes = environment.MEDIA_QUOTA_GB;
  return {
    secret: environment.SECRET,
    contactEmail: environment.CONTACT_EMAIL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    authRequestsPerHour: environment.AUTH_REQUESTS_PER_HOUR,
    mediaQuotaBytes: quotaGigabytes && Math.round(quotaGigabytes * 1024 * MEGABYTE),
    webDirectory: resolve(environment.WEB_DIRECTORY),
  };
}

export function requireWebApp(webDirectory: string): void {
  const indexPath = resolve(webDirectory, 'index.html');
  if (existsSync(indexPath)) return;
  throw new EnvironmentError(
    `The browser app is missing: ${indexPath} does not exist. Run "npm run build", or set WEB_DIRECTORY.`,
  );
}

async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await migrateDatabase(databaseUrl, logger);
  // No timeout, since this may wait for another process that is loading the gazetteer.
  const { db, pool } = connectDatabase(databaseUrl, logger, { queryTimeoutMs: 0 });
  await loadGazetteer(db);
  await pool.end();
}

/** Starts what `ROLE` asks for. Returns a function that finishes the work in progress and stops. */
export async function startProcess(
  environment: Environment,
  logger: Logger,
): Promise<() => Promise<void>> {
  const { DATABASE_URL, DATABASE_POOL_SIZE, JOB_TIMEOUT_SECONDS, ROLE, PORT, HOST } = environment;
  if (ROLE !== 'worker') requireWebApp(environment.WEB_DIRECTORY);
  await prepareDatabase(DATABASE_URL, logger);

  const connection = connectDatabase(DATABASE_URL, logger, { poolSize: DATABASE_POOL_SIZE });
  const ports = createPorts(environment, connection.db);
  const { app, startWorker } = createServer({
    connection,
    logger,
    ports,
    settings: toSettings(environment),
  });
  const stopWorker = ROLE === 'api' ? undefined : startWorker(JOB_TIMEOUT_SECONDS);
  const listener = ROLE === 'worker' ? undefined : await startHttpServer(app, PORT, HOST);
  logger.info({ role: ROLE, port: listener?.port }, 'started');

  return async () => {
    await Promise.all([listener && stopHttpServer(listener.httpServer), stopWorker?.()]);
    await connection.pool.end();
  };
}
