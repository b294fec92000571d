import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { acquireDatabaseLock } from './database-lock';

type SqlValue = string | number | Uint8Array;

export interface LocalDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/**
 * Calls `onBlocked` and keeps waiting while another browser tab has the database open. The first
 * statement loads SQLite and opens the file.
 */
export async function openDatabase(
  onBlocked: (takeOver: () => void) => void,
): Promise<LocalDatabase> {
  await acquireDatabaseLock(onBlocked);
  let connection: SQLiteDatabase | undefined;

  // expo-sqlite runs statements concurrently, so an older write could complete after a newer one.
  let lastStatement: Promise<unknown> = Promise.resolve();
  function enqueueStatement<Result>(
    run: (database: SQLiteDatabase) => Promise<Result>,
  ): Promise<Result> {
    const connectAndRun = async (): Promise<Result> => {
      connection ??= await openDatabaseAsync('kennel-log.db');
      return run(connection);
    };
    const result = lastStatement.then(connectAndRun, connectAndRun);
    lastStatement = result;
    return result;
  }

  return {
    execAsync: (sql) => enqueueStatement((database) => database.execAsync(sql)),
    runAsync: (sql, parameters) =>
      enqueueStatement((database) => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      enqueueStatement((database) => database.getAllAsync(sql, parameters)),
  };
}
