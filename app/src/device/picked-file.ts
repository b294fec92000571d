import type { MediaKind } from '@kennel/domain/media/schemas';

export interface PickedFile {
  kind: MediaKind;
  /** In the picker's cache, which the system may empty at any time. */
  uri: string;
  bytes: number;
  durationSec: number | null;
}

export interface MediaPickRequest {
  source: 'library' | 'camera';
  mediaType: 'photo' | 'video' | 'mixed';
  maxCount: number;
}

/** The array is empty when the user cancels. */
export type PickResult = PickedFile[] | 'permission_denied' | 'camera_unavailable' | 'busy';
