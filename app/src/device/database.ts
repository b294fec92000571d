import { openDatabaseAsync } from 'expo-sqlite';
import { acquireDatabaseLock } from './database-lock';

type SqlValue = string | number | Uint8Array;

export interface LocalDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** Calls `onBlocked` and keeps waiting while another browser tab has the database open. */
export async function openDatabase(
  onBlocked: (takeOver: () => void) => void,
): Promise<LocalDatabase> {
  await acquireDatabaseLock(onBlocked);
  const database = await openDatabaseAsync('kennel-log.db');

  // expo-sqlite runs statements concurrently, so an older write could complete after a newer one.
  let lastStatement: Promise<unknown> = Promise.resolve();
  function enqueueStatement<Result>(run: () => Promise<Result>): Promise<Result> {
    const result = lastStatement.then(run, run);
    lastStatement = result;
    return result;
  }

  return {
    execAsync: (sql) => enqueueStatement(() => database.execAsync(sql)),
    runAsync: (sql, parameters) => enqueueStatement(() => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueueStatement(() => database.getAllAsync(sql, parameters)),
  };
}
