import type { FileDownload } from './file-download.ts';

// Safari reads the object URL only after the user confirms the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile({ url, headers, fileName }: FileDownload): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download failed with HTTP status ${response.status}`);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
