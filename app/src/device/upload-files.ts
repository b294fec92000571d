import { Directory, File, Paths } from 'expo-file-system';
import type { FileUpload, FileUploadResponse } from './file-upload.ts';

// Built from the id on every use, because iOS moves the app's directories at each update.
function getUploadFile(uploadId: string): File {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return new File(directory, uploadId);
}

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

/** Takes a file out of the picker's cache, into storage that the system does not empty. */
export async function storeUploadFile(uploadId: string, pickedUri: string): Promise<void> {
  await new File(pickedUri).move(getUploadFile(uploadId));
}

/** Resolves to null when the file no longer exists. */
export async function getUploadFileUri(uploadId: string): Promise<string | null> {
  const file = getUploadFile(uploadId);
  return file.exists ? file.uri : null;
}

export async function deleteUploadFile(uploadId: string): Promise<void> {
  const file = getUploadFile(uploadId);
  if (file.exists) file.delete();
}

/** Streams from disk, on iOS also while the app is suspended. Rejects when no response arrives. */
export function sendUploadFile({
  uploadId,
  url,
  signal,
  onProgress,
}: FileUpload): Promise<FileUploadResponse> {
  return getUploadFile(uploadId).upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream' },
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}
