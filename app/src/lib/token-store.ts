import type { TokenPair } from '@kennel/domain/accounts/views';
import type { LocalDatabase } from '@/device/database.ts';
import type { Device } from '@/device/device.ts';

export interface TokenStore {
  read(): Promise<TokenPair | null>;
  write(tokens: TokenPair): Promise<void>;
  clear(): Promise<void>;
}

function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}

/** Keeps the tokens in one encrypted SQLite row. */
export function createTokenStore(database: LocalDatabase, device: Device): TokenStore {
  return {
    async read() {
      // In a browser a BLOB is a view of SQLite's memory, all of which would be copied with it.
      const [row] = await database.getAllAsync<{ hex: string }>(
        'SELECT hex(encrypted_tokens) AS hex FROM session',
        [],
      );
      if (!row) return null;
      try {
        return JSON.parse(await device.decryptText(decodeHex(row.hex))) as TokenPair;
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
