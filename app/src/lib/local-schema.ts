import type { LocalDatabase } from '@/device/database.ts';

/** Append only: `PRAGMA user_version` holds how many of these a phone has applied. */
const MIGRATIONS = [
  `CREATE TABLE session (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     encrypted_tokens BLOB NOT NULL
   );
   CREATE TABLE entries (
     owner_id TEXT NOT NULL,
     collection TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (owner_id, collection, key)
   );`,
];

export async function migrateLocalDatabase(database: LocalDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.execAsync(`BEGIN; ${migration} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
