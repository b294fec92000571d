import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'session-key';

async function getOrCreateKey(): Promise<AESEncryptionKey> {
  const stored = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  if (stored) return AESEncryptionKey.import(stored.password, 'hex');

  const key = await AESEncryptionKey.generate();
  await setGenericPassword(KEYCHAIN_SERVICE, await key.encoded('hex'), {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return key;
}

/** Encrypts with AES-256-GCM under a key kept in the phone's key store. */
export async function encryptText(plaintext: string): Promise<Uint8Array> {
  const sealed = await aesEncryptAsync(new TextEncoder().encode(plaintext), await getOrCreateKey());
  return sealed.combined();
}

export async function decryptText(ciphertext: Uint8Array): Promise<string> {
  const sealed = AESSealedData.fromCombined(ciphertext);
  return new TextDecoder().decode(await aesDecryptAsync(sealed, await getOrCreateKey()));
}
