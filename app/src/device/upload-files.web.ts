import { del, get, set } from 'idb-keyval';
import type { FileUpload, FileUploadResponse } from './file-upload.ts';

// A connection that drops without a reset raises no event.
const STALL_TIMEOUT_MS = 120_000;

const objectUrls = new Map<string, string>();

function getStorageKey(uploadId: string): string {
  return `upload:${uploadId}`;
}

export async function getFileSize(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

/** Copies a picked file into IndexedDB, since its object URL is revoked when the page unloads. */
export async function storeUploadFile(uploadId: string, pickedUri: string): Promise<void> {
  // Read in full: a private window would otherwise keep only a reference to the user's file.
  const bytes = await (await fetch(pickedUri)).arrayBuffer();
  await set(getStorageKey(uploadId), new Blob([bytes]));
  URL.revokeObjectURL(pickedUri);
}

/** Resolves to null when the file no longer exists. */
export async function getUploadFileUri(uploadId: string): Promise<string | null> {
  const blob = await get<Blob>(getStorageKey(uploadId));
  if (!blob) return null;
  const objectUrl = objectUrls.get(uploadId) ?? URL.createObjectURL(blob);
  objectUrls.set(uploadId, objectUrl);
  return objectUrl;
}

export async function deleteUploadFile(uploadId: string): Promise<void> {
  await del(getStorageKey(uploadId));
  URL.revokeObjectURL(objectUrls.get(uploadId) ?? '');
  objectUrls.delete(uploadId);
}

/** Uses XMLHttpRequest, since `fetch` reports no upload progress. Rejects when no response arrives. */
export async function sendUploadFile({
  uploadId,
  url,
  signal,
  onProgress,
}: FileUpload): Promise<FileUploadResponse> {
  const blob = await get<Blob>(getStorageKey(uploadId));
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);

    request.upload.onprogress = ({ loaded }) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      onProgress(loaded);
    };
    request.onloadend = () => {
      clearTimeout(stallTimer);
      if (request.status === 0) reject(new Error('The upload got no response'));
      else resolve({ status: request.status, body: request.responseText });
    };
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.send(blob);
  });
}
