import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDiskMediaStore } from '../adapters/disk-media-store.ts';
import { loadGazetteer } from '../adapters/gazetteer/load.ts';
import { createGazetteer } from '../adapters/gazetteer/search.ts';
import { systemClock } from '../adapters/system-clock.ts';
import { createServer, type Server } from '../src/create-server.ts';
import { connectDatabase } from '../src/db/database.ts';
import { createLogger } from '../src/logger.ts';
import { climateTable } from './climate-table.ts';
import { prepareDevDatabase } from './prepare-database.ts';
import { terminalMailer } from './terminal-mailer.ts';
import { terminalNotifier } from './terminal-notifier.ts';

const STATE_DIRECTORY = join(import.meta.dirname, '../../.dev');

function readOrCreateSecret(): string {
  const path = join(STATE_DIRECTORY, 'secret');
  if (!existsSync(path)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(path, 'utf8');
}

/** Builds the real server around stand-ins for weather, mail and push. */
export async function createDevServer(): Promise<Server> {
  const logger = createLogger('warn');
  const connection = connectDatabase(await prepareDevDatabase(), logger);
  await loadGazetteer(connection.db);

  return createServer({
    connection,
    logger,
    settings: {
      secret: readOrCreateSecret(),
      contactEmail: 'contact@example.org',
      trustedProxyCount: 0,
      authRequestsPerHour: 1_000,
    },
    ports: {
      clock: systemClock,
      mailer: terminalMailer,
      mediaStore: createDiskMediaStore(join(STATE_DIRECTORY, 'media')),
      notifier: terminalNotifier,
      placeIndex: createGazetteer(connection.db),
      weatherSource: climateTable,
    },
  });
}
