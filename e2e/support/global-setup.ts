import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { loadGazetteer } from '../../server/adapters/gazetteer/load.ts';
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/local-database.ts';
import { connectDatabase } from '../../server/src/db/database.ts';
import { migrateDatabase } from '../../server/src/db/migrate.ts';
import { createLogger } from '../../server/src/logger.ts';

async function buildWebApp() {
  // Emptied so that the app calls the test server that serves it, whatever the shell has set.
  const env = { ...process.env, EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_API_PORT: '' };
  await promisify(exec)('npm run build:web --workspace app', {
    env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function createTemplateDatabase() {
  const logger = createLogger('error');
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl, logger);
  const { db, pool } = connectDatabase(templateUrl, logger);
  await loadGazetteer(db);
  await pool.end();
  return templateUrl;
}

/** Set `REUSE_WEB_BUILD=1` to test the existing `app/dist`. */
export default async function setUpBrowserTests() {
  if (!process.env.REUSE_WEB_BUILD) await buildWebApp();
  const templateUrl = await createTemplateDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
