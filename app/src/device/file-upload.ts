export interface FileUpload {
  uploadId: string;
  url: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}
