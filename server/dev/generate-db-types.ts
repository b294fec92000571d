import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';
import { createTemporaryDatabase, dropDatabase } from './local-database.ts';

const outputFile = fileURLToPath(new URL('../src/db/schema.ts', import.meta.url));
const databaseUrl = await createTemporaryDatabase();
try {
  await migrateDatabase(databaseUrl, createLogger('warn'));
  execFileSync(
    'kysely-codegen',
    [
      `--url=${databaseUrl}`,
      `--out-file=${outputFile}`,
      '--dialect=postgres',
      '--camel-case',
      '--date-parser=string',
      '--include-pattern=public.*',
    ],
    { stdio: 'inherit' },
  );
  execFileSync('prettier', ['--write', outputFile]);
} finally {
  await dropDatabase(databaseUrl);
}
