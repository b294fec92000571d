export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  signal?: AbortSignal;
  /** Receives a ratio from 0 to 1, if the server states the file's size. */
  onProgress?: (ratio: number) => void;
}
