import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'session-key';

// Once known, the key is never read again, so a key store that locks later cannot get it replaced.
let knownKey: AESEncryptionKey | undefined;

async function readKey(): Promise<AESEncryptionKey> {
  const stored = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  if (!stored) throw new Error(`The key store has no entry for ${KEYCHAIN_SERVICE}`);
  return AESEncryptionKey.import(stored.password, 'hex');
}

async function createKey(): Promise<AESEncryptionKey> {
  const key = await AESEncryptionKey.generate();
  await setGenericPassword(KEYCHAIN_SERVICE, await key.encoded('hex'), {
    service: KEYCHAIN_SERVICE,
    // The background task runs while the phone is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return key;
}

/** Encrypts with AES-256-GCM under a key kept in the phone's key store. */
export async function encryptText(plaintext: string): Promise<Uint8Array> {
  // An unreadable entry is replaced too: a transfer to a new Android phone copies the entry without
  // the hardware key that decrypts it.
  knownKey ??= await readKey().catch(createKey);
  const sealed = await aesEncryptAsync(new TextEncoder().encode(plaintext), knownKey);
  return sealed.combined();
}

export async function decryptText(ciphertext: Uint8Array): Promise<string> {
  knownKey ??= await readKey();
  const sealed = AESSealedData.fromCombined(ciphertext);
  return new TextDecoder().decode(await aesDecryptAsync(sealed, knownKey));
}
