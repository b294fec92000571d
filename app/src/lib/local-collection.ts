import type { LocalDatabase } from '@/device/database.ts';

/** JSON values by key, kept in the phone's SQLite database. */
export interface LocalCollection<Value> {
  get(key: string): Promise<Value | undefined>;
  /** Least recently written first. */
  getAll(): Promise<Value[]>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  clear(): Promise<void>;
}

const SCOPE = 'FROM entries WHERE owner_id = ? AND collection = ?';

export function createLocalCollection<Value>(
  database: LocalDatabase,
  ownerId: string,
  name: string,
): LocalCollection<Value> {
  async function selectValues(sql: string, ...parameters: string[]): Promise<Value[]> {
    const rows = await database.getAllAsync<{ value: string }>(sql, [ownerId, name, ...parameters]);
    return rows.map((row) => JSON.parse(row.value) as Value);
  }

  async function runStatement(sql: string, ...parameters: string[]): Promise<void> {
    await database.runAsync(sql, [ownerId, name, ...parameters]);
  }

  return {
    get: async (key) => (await selectValues(`SELECT value ${SCOPE} AND key = ?`, key))[0],
    getAll: () => selectValues(`SELECT value ${SCOPE} ORDER BY rowid`),
    set: (key, value) =>
      runStatement(
        'REPLACE INTO entries (owner_id, collection, key, value) VALUES (?, ?, ?, ?)',
        key,
        JSON.stringify(value),
      ),
    delete: (key) => runStatement(`DELETE ${SCOPE} AND key = ?`, key),
    clear: () => runStatement(`DELETE ${SCOPE}`),
  };
}

export async function deleteLocalCollections(
  database: LocalDatabase,
  ownerId: string,
): Promise<void> {
  await database.runAsync('DELETE FROM entries WHERE owner_id = ?', [ownerId]);
}
