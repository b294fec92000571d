import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileDownload } from './file-download.ts';

/** Downloads to disk, then opens the share sheet, which offers to save, print or send the file. */
export async function saveFile({ url, headers, fileName, mimeType }: FileDownload): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next download deletes it.
  const directory = new Directory(Paths.cache, 'downloads');
  if (directory.exists) directory.delete();
  directory.create();

  const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
  await shareAsync(file.uri, { mimeType });
}
