import type { FileDownload } from './file-download.ts';

// Safari reads the object URL only after the user confirms the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Streams into a blob, which the browser can keep on disk. Rejects if the body is cut short. */
function readBlob(response: Response, { mimeType, onProgress }: FileDownload): Promise<Blob> {
  const totalBytes = Number(response.headers.get('Content-Length'));
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      if (totalBytes > 0) onProgress?.(receivedBytes / totalBytes);
      controller.enqueue(chunk);
    },
  });
  const headers = { 'Content-Type': mimeType };
  return new Response(response.body?.pipeThrough(byteCounter), { headers }).blob();
}

export async function saveFile(download: FileDownload): Promise<void> {
  const { url, headers, signal, fileName } = download;
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`Download failed with HTTP status ${response.status}`);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(response, download));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** A browser download goes to the user's own files, so the app has no copy to delete. */
export async function deleteDownloads(): Promise<void> {}
