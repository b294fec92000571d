import { fileURLToPath } from 'node:url';
import { run } from 'graphile-worker';
import { systemClock } from '../../server/adapters/system-clock.ts';
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/local-database.ts';
import { startTestServer } from '../../server/test/support/test-server.ts';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Starts the API, its job worker and the browser app on a copy of the template database. */
export async function startAppServer(webDirectory = WEB_DIRECTORY) {
  const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
  const server = await startTestServer(databaseUrl, {
    ports: { clock: systemClock },
    settings: { webDirectory },
  });
  const worker = await run(server.workerOptions);

  async function stop() {
    await worker.stop();
    await server.stop();
    await dropDatabase(databaseUrl);
  }

  return { ...server, stop };
}
