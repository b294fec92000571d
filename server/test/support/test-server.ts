import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskMediaStore } from '../../adapters/disk-media-store.ts';
import { createGazetteer } from '../../adapters/gazetteer/search.ts';
import { climateTable } from '../../dev/climate-table.ts';
import { createServer } from '../../src/create-server.ts';
import { connectDatabase, type ConnectionOptions } from '../../src/db/database.ts';
import { startHttpServer } from '../../src/http/listen.ts';
import { createLogger } from '../../src/logger.ts';
import type { Ports } from '../../src/ports.ts';
import type { Services, Settings } from '../../src/services.ts';
import { RecordingMailer } from './recording-mailer.ts';
import { RecordingNotifier } from './recording-notifier.ts';
import { TestClock } from './test-clock.ts';

export interface TestServerOptions extends ConnectionOptions {
  settings?: Partial<Settings>;
  ports?: Partial<Ports>;
  logger?: Services['logger'];
}

/** Starts the real server on a free loopback port, with recording stand-ins and no job worker. */
export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}) {
  const logger = options.logger ?? createLogger('error');
  const connection = connectDatabase(databaseUrl, logger, options);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'kennel-media-'));
  const standIns = {
    clock: new TestClock(),
    mailer: new RecordingMailer(),
    notifier: new RecordingNotifier(),
  };
  const server = createServer({
    connection,
    logger,
    settings: {
      secret: randomUUID(),
      contactEmail: 'contact@example.org',
      trustedProxyCount: 0,
      authRequestsPerHour: 100_000,
      ...options.settings,
    },
    ports: {
      ...standIns,
      mediaStore: createDiskMediaStore(mediaDirectory),
      placeIndex: createGazetteer(connection.db),
      weatherSource: climateTable,
      ...options.ports,
    },
  });
  const { httpServer, port } = await startHttpServer(server.app, 0, '127.0.0.1');

  async function stop() {
    httpServer.close();
    httpServer.closeAllConnections();
    await connection.pool.end();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return {
    ...server,
    ...connection,
    ...standIns,
    databaseUrl,
    mediaDirectory,
    origin: `http://127.0.0.1:${port}`,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
