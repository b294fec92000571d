import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import type { FileDownload } from './file-download.ts';

const KEEP_AWAKE_TAG = 'download';

async function downloadFile(
  { url, headers, signal, onProgress }: FileDownload,
  destination: File,
): Promise<void> {
  // Locking the screen suspends the app, which would end a long download.
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  try {
    await File.downloadFileAsync(url, destination, {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
      },
    });
  } catch (error) {
    // Android leaves the part that it received.
    if (destination.exists) destination.delete();
    throw error;
  } finally {
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  }
}

/** Downloads to disk, then opens the share sheet, which offers to save, print or send the file. */
export async function saveFile(download: FileDownload): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next download deletes it.
  const directory = new Directory(Paths.cache, 'downloads');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, download.fileName);
  await downloadFile(download, file);
  await shareAsync(file.uri, { mimeType: download.mimeType });
}
