import { get, set } from 'idb-keyval';

const KEY_NAME = 'session-key';
const IV_BYTES = 12;

async function getOrCreateKey(): Promise<CryptoKey> {
  const stored = await get<CryptoKey>(KEY_NAME);
  if (stored) return stored;

  const isExtractable = false;
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, isExtractable, [
    'encrypt',
    'decrypt',
  ]);
  await set(KEY_NAME, key);
  return key;
}

/** Encrypts with AES-256-GCM under a non-extractable key kept in IndexedDB. */
export async function encryptText(plaintext: string): Promise<Uint8Array> {
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
  const encrypted = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    await getOrCreateKey(),
    new TextEncoder().encode(plaintext),
  );
  return new Uint8Array([...iv, ...new Uint8Array(encrypted)]);
}

export async function decryptText(ciphertext: Uint8Array): Promise<string> {
  const decrypted = await crypto.subtle.decrypt(
    { name: 'AES-GCM', iv: ciphertext.slice(0, IV_BYTES) },
    await getOrCreateKey(),
    ciphertext.slice(IV_BYTES),
  );
  return new TextDecoder().decode(decrypted);
}
