import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/local-database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates once; each test file then copies the result. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl, createLogger('error'));
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
