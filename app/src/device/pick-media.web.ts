import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { MediaPickRequest, PickedFile, PickResult } from './picked-file.ts';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', '.heic'];
const VIDEO_TYPES = ['video/mp4', 'video/quicktime'];
const ACCEPTED_TYPES = {
  photo: PHOTO_TYPES,
  video: VIDEO_TYPES,
  mixed: [...PHOTO_TYPES, ...VIDEO_TYPES],
};
const METADATA_TIMEOUT_MS = 3000;

/** Resolves to null for a video that this browser cannot read, which the server then measures. */
function readDuration(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
    video.src = uri;
    // A browser may ignore `preload`, and then fires neither event.
    setTimeout(() => resolve(null), METADATA_TIMEOUT_MS);
  });
}

async function toPickedFile({ uri, mimeType, size = 0 }: DocumentPickerAsset): Promise<PickedFile> {
  return mimeType?.startsWith('video/')
    ? { kind: 'video', uri, bytes: size, durationSec: await readDuration(uri) }
    : { kind: 'photo', uri, bytes: size, durationSec: null };
}

/** Ignores the request's `source`: a phone browser's file dialog offers the camera itself. */
export async function pickMedia({ mediaType, maxCount }: MediaPickRequest): Promise<PickResult> {
  const { assets } = await getDocumentAsync({
    type: ACCEPTED_TYPES[mediaType],
    multiple: maxCount > 1,
    base64: false,
  });
  return Promise.all((assets ?? []).map(toPickedFile));
}
