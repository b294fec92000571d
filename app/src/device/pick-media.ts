import { LIMITS } from '@kennel/domain/limits';
import { PHOTO_EDGE_PIXELS } from '@kennel/domain/media/photo-sizes';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { MediaPickRequest, PickedFile, PickResult } from './picked-file.ts';

const ANDROID_10_API_LEVEL = 29;

const PICKER_OPTIONS = {
  // The server keeps no more than this, and a smaller file gets through on a weaker signal.
  maxWidth: PHOTO_EDGE_PIXELS.display,
  maxHeight: PHOTO_EDGE_PIXELS.display,
  quality: 0.9,
  // Makes iOS hand over JPEG and H.264 rather than HEIC and HEVC.
  assetRepresentationMode: 'compatible',
} as const;

async function openCamera(mediaType: MediaPickRequest['mediaType']): Promise<ImagePickerResponse> {
  // On iOS the picker never checks this permission, and shows a black viewfinder without it.
  // Android delegates to the camera app, which needs none.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
    return { errorCode: 'permission' };
  }
  return launchCamera({
    ...PICKER_OPTIONS,
    mediaType,
    durationLimit: LIMITS.videoSeconds,
    presentationStyle: 'fullScreen',
    // Keeps the original even if it is refused. Older Android would need the storage permission.
    saveToPhotos: Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL,
  });
}

function toPickedFile({ uri, duration }: Asset): PickedFile {
  if (!uri) throw new Error('The image picker returned an asset without a uri');
  // Both platforms report a duration for videos only.
  const kind = duration === undefined ? 'photo' : 'video';
  // iOS returns a uri without a file for an iCloud photo that it could not download.
  const file = new File(uri);
  return { kind, uri, bytes: file.exists ? file.size : 0, durationSec: duration ?? null };
}

async function openPicker({ source, mediaType, maxCount }: MediaPickRequest): Promise<PickResult> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = source === 'camera'
    ? await openCamera(mediaType)
    : await launchImageLibrary({ ...PICKER_OPTIONS, mediaType, selectionLimit: maxCount });
  if (errorCode === 'permission') return 'permission_denied';
  if (errorCode === 'camera_unavailable') return errorCode;
  if (errorCode) throw new Error(`The image picker failed: ${errorMessage}`);
  return assets.map(toPickedFile);
}

let isPickPending = false;

/**
 * The picker keeps converting files after it has closed, and stores a single callback. Opening it
 * again meanwhile loses the second pick on Android, and crashes the app on iOS.
 */
export async function pickMedia(pickRequest: MediaPickRequest): Promise<PickResult> {
  if (isPickPending) return 'busy';
  isPickPending = true;
  try {
    return await openPicker(pickRequest);
  } finally {
    isPickPending = false;
  }
}
