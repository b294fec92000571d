import type { FieldError } from '@kennel/domain/errors';
import type { MediaKind } from '@kennel/domain/media/schemas';

/** The record that a file belongs to. */
export interface UploadParent {
  type: 'outing' | 'dog';
  id: string;
}

type UploadStatus =
  /** Part of a draft that the user has not saved. */
  | 'held'
  /** Part of a saved draft that the server has not accepted yet. */
  | 'submitted'
  | 'queued'
  /** Got no response or a temporary error, and is retried automatically. */
  | 'failed'
  /** The server rejected the file. Only the user retries it. */
  | 'refused'
  /** Removed by the user. The server, which may have received it, has yet to be told. */
  | 'cancelled';

/** A file on this device that the server has not confirmed. */
export interface PendingUpload {
  /** Also the media id on the server, which is what makes a retry harmless. */
  id: string;
  parent: UploadParent;
  kind: MediaKind;
  bytes: number;
  durationSec: number | null;
  /** Orders uploads as they were picked. */
  sequence: number;
  status: UploadStatus;
  refusal?: FieldError;
}

/** Whether the upload worker has a request to make for it, without any action of the user. */
export function isUploadDue({ status }: PendingUpload): boolean {
  return status === 'queued' || status === 'failed' || status === 'cancelled';
}
