import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file.ts';
import { getFileSize } from './upload-files';

/** Resolves to one PDF, or to none when the user cancels. */
export async function pickCertificate(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
  const uri = assets?.[0]?.uri;
  // The size that an Android document provider reports can be missing or stale.
  return uri
    ? [{ kind: 'certificate', uri, bytes: await getFileSize(uri), durationSec: null }]
    : [];
}
