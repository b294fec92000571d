import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './local-database.ts';

/** Creates and migrates the development database, and returns its URL. Exits if there is no server. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`Cannot use PostgreSQL: ${message || code}`);
    console.error(
      'Start the local server, or set DATABASE_URL=postgres://user:password@host:5432/name',
    );
    process.exit(1);
  }
  await migrateDatabase(databaseUrl, createLogger('warn'));
  return databaseUrl;
}
