import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pickBy } from 'es-toolkit';
import { createTemporaryDatabase, dropDatabase } from '../../dev/local-database.ts';
import { connectDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { startOutsideServices } from '../support/outside-services.ts';
import { spawnProductionProcess } from './production-process.ts';

// No other variable is inherited, so that a developer's own settings never reach a test server.
const POSTGRESQL_VARIABLES = pickBy(process.env, (_value, name) => /^(PG|USER$)/.test(`${name}`));

/** An empty database and media directory, and loopback services, for the compiled server. */
export async function createInstallation() {
  const directory = await mkdtemp(join(tmpdir(), 'kennel-installation-'));
  const outside = await startOutsideServices();
  const settings = {
    DATABASE_URL: await createTemporaryDatabase(),
    SECRET: randomUUID(),
    CONTACT_EMAIL: 'contact@example.org',
    MAIL_FROM: 'club@example.org',
    MEDIA_DIRECTORY: join(directory, 'media'),
    WEB_DIRECTORY: join(directory, 'web'),
    HOST: '127.0.0.1',
    PORT: '0',
    SMTP_URL: outside.urls.mail,
    OPEN_METEO_URL: outside.urls.weather,
    EXPO_PUSH_URL: outside.urls.push,
  };
  await mkdir(settings.WEB_DIRECTORY);
  await writeFile(join(settings.WEB_DIRECTORY, 'index.html'), '<!doctype html>');
  const { db, pool } = connectDatabase(settings.DATABASE_URL, createLogger('error'));
  const processes: ReturnType<typeof spawnProductionProcess>[] = [];

  async function startServer(overrides: NodeJS.ProcessEnv = {}) {
    const server = spawnProductionProcess({ ...POSTGRESQL_VARIABLES, ...settings, ...overrides });
    processes.push(server);
    return { ...server, origin: await server.started };
  }

  /** Resolves to how each process ended, including those that had already exited. */
  function killServers() {
    return Promise.all(processes.map((server) => server.stop('SIGKILL')));
  }

  async function remove() {
    await killServers();
    outside.stop();
    await pool.end();
    await dropDatabase(settings.DATABASE_URL);
    await rm(directory, { recursive: true });
  }

  return { settings, directory, db, outside, startServer, killServers, remove };
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;
export type RunningServer = Awaited<ReturnType<Installation['startServer']>>;
