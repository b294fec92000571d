import type { TokenPair } from '@kennel/domain/accounts/views';
import type { LocalDatabase } from '@/device/database.ts';
import type { Device } from '@/device/device.ts';

export interface TokenStore {
  read(): Promise<TokenPair | null>;
  write(tokens: TokenPair): Promise<void>;
  clear(): Promise<void>;
}

/** Keeps the tokens in one encrypted SQLite row. */
export function createTokenStore(database: LocalDatabase, device: Device): TokenStore {
  return {
    async read() {
      const [row] = await database.getAllAsync<{ encrypted_tokens: Uint8Array }>(
        'SELECT encrypted_tokens FROM session',
        [],
      );
      if (!row) return null;
      try {
        return JSON.parse(await device.decryptText(row.encrypted_tokens)) as TokenPair;
      } catch {
        // The key stays behind when a backup is restored to another phone.
        return null;
      }
    },
    async write(tokens) {
      await database.runAsync('REPLACE INTO session (id, encrypted_tokens) VALUES (1, ?)', [
        await device.encryptText(JSON.stringify(tokens)),
      ]);
    },
    async clear() {
      await database.runAsync('DELETE FROM session', []);
    },
  };
}
