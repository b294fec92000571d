import initSqlJs from 'sql.js';
import type { LocalDatabase } from '@/device/database.ts';
import { migrateLocalDatabase } from '@/lib/local-schema.ts';

/** Opens real SQLite in memory. */
export async function openTestDatabase(): Promise<LocalDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
  };
}

export async function openMigratedDatabase(): Promise<LocalDatabase> {
  const database = await openTestDatabase();
  await migrateLocalDatabase(database);
  return database;
}

/** Makes every write fail until the returned function is called. */
export function simulateFullDisk(database: LocalDatabase) {
  const spy = jest
    .spyOn(database, 'runAsync')
    .mockRejectedValue(new Error('database or disk is full'));
  return () => spy.mockRestore();
}

/** Delays every write by `delayMs`. */
export function simulateSlowDisk(database: LocalDatabase, delayMs: number) {
  const { runAsync } = database;
  jest.spyOn(database, 'runAsync').mockImplementation(async (sql, parameters) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return runAsync(sql, parameters);
  });
}
