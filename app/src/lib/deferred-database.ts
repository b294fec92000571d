import type { LocalDatabase } from '@/device/database.ts';
import { migrateLocalDatabase } from './local-schema.ts';

/** Wraps a `database` that does not exist yet: it reads as empty until a write creates it. */
export function createDeferredDatabase(database: LocalDatabase): LocalDatabase {
  let creation: Promise<void> | null = null;

  function createTables(): Promise<void> {
    creation ??= migrateLocalDatabase(database).catch((error: unknown) => {
      creation = null;
      throw error;
    });
    return creation;
  }

  return {
    execAsync: (sql) => createTables().then(() => database.execAsync(sql)),
    runAsync: (sql, parameters) => createTables().then(() => database.runAsync(sql, parameters)),
    getAllAsync: async (sql, parameters) =>
      creation ? creation.then(() => database.getAllAsync(sql, parameters)) : [],
  };
}
