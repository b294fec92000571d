/** A photo or video of an outing. */
export interface MediaView {
  id: string;
  kind: 'photo' | 'video';
  /** Signed for one viewer, short-lived, and relative to the server's origin. */
  url: string;
  /** In pixels, as displayed. */
  width: number;
  height: number;
  durationSec: number | null;
}

export interface UploadTicket {
  /** Signed, short-lived, valid for one complete upload, and relative to the server's origin. */
  uploadUrl: string;
  /** True when an earlier attempt has already stored the file. */
  isUploaded: boolean;
}
