import { File } from 'expo-file-system';

/** Reads the copy that the picker made in the app's cache, then deletes that copy. */
export async function consumePickedFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
