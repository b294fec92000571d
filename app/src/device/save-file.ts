import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import type { FileDownload } from './file-download.ts';

const KEEP_AWAKE_TAG = 'download';

function waitForAbort(signal: AbortSignal | undefined): Promise<null> {
  return new Promise((resolve) => signal?.addEventListener('abort', () => resolve(null)));
}

async function downloadFile(
  { url, headers, signal, onProgress }: FileDownload,
  destination: File,
): Promise<void> {
  let expectedBytes = 0;
  // On Android a task waits 60 s for the server to prepare a file; `downloadFileAsync` only 10 s.
  const task = File.createDownloadTask(url, destination, {
    headers,
    signal,
    // A background session would wait for a network instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) => {
      expectedBytes = Math.max(expectedBytes, totalBytes);
      if (expectedBytes > 0) onProgress?.(bytesWritten / expectedBytes);
    },
  });
  // Locking the screen suspends the app, which would end a long download.
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  try {
    // On Android, a task cancelled between two reads never settles.
    const file = await Promise.race([task.downloadAsync(), waitForAbort(signal)]);
    if (!file || file.size < expectedBytes)
      throw new Error('The download ended before its last byte');
  } catch (error) {
    // Android leaves the part that it received.
    if (destination.exists) destination.delete();
    throw error;
  } finally {
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  }
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export async function deleteDownloads(): Promise<void> {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

/** Downloads to disk, then opens the share sheet, which offers to save, print or send the file. */
export async function saveFile(download: FileDownload): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next download deletes it.
  await deleteDownloads();
  const directory = getDownloadDirectory();
  directory.create();

  const file = new File(directory, download.fileName);
  await downloadFile(download, file);
  await shareAsync(file.uri, { mimeType: download.mimeType });
}
