import { getDocumentAsync } from 'expo-document-picker';
import { consumePickedFile } from './consume-picked-file';
import { getFileSize } from './upload-files';

export interface PickedSpreadsheet {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Resolves to null when the user cancels. */
export async function pickSpreadsheet(
  maxBytes: number,
): Promise<PickedSpreadsheet | 'too_large' | null> {
  // Any type is offered: Android's document providers disagree on the MIME type of a CSV.
  const asset = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  if ((await getFileSize(asset.uri)) > maxBytes) return 'too_large';
  return { name: asset.name, bytes: await consumePickedFile(asset.uri) };
}
