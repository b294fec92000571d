// A module with a `.web.ts` twin is imported without its extension, so Metro picks the platform's.
import { randomUUID } from 'expo-crypto';
import { setBackgroundTaskEnabled } from './background-task';
import { openCalendarForm } from './calendar';
import { setContentLanguage } from './content-language';
import { getServerUrl, getWebAppUrl } from './server-url';
import { decryptText, encryptText } from './encryption';
import { shouldDeferDatabase } from './database-deferral';
import { openDatabase } from './database.ts';
import { getLanguageCodes, getTimeZone } from './locale.ts';
import { getCoarseLocation, requestLocationPermission } from './location.ts';
import { subscribeToNetwork } from './network';
import { push } from './push';
import { clearPhotoCache, downloadPhoto, getCachedPhotoUri, trimPhotoCache } from './photo-cache';
import { pickCertificate } from './pick-certificate.ts';
import { pickMedia } from './pick-media';
import { pickSpreadsheet } from './pick-spreadsheet.ts';
import { deleteDownloads, saveFile } from './save-file';
import { shareLink } from './share-link';
import { openSystemSettings, openUrl } from './linking.ts';
import { registerServiceWorker } from './service-worker';
import { showToast } from './toast.ts';
import {
  deleteUploadFile,
  getUploadFileUri,
  storeUploadFile,
  sendUploadFile,
} from './upload-files';
import { loadVideoFrame } from './video-frame';
import { VideoPlayer } from './video-player';

export const device = {
  clearPhotoCache,
  createUuid: (): string => randomUUID(),
  decryptText,
  deleteDownloads,
  deleteUploadFile,
  downloadPhoto,
  encryptText,
  fetch: (url: string, init: RequestInit): Promise<Response> => fetch(url, init),
  getCachedPhotoUri,
  getCoarseLocation,
  getLanguageCodes,
  getServerUrl,
  getTimeZone,
  getWebAppUrl,
  getUploadFileUri,
  storeUploadFile,
  loadVideoFrame,
  openCalendarForm,
  openDatabase,
  openSystemSettings,
  openUrl,
  pickCertificate,
  pickMedia,
  pickSpreadsheet,
  push,
  registerServiceWorker,
  requestLocationPermission,
  saveFile,
  sendUploadFile,
  setBackgroundTaskEnabled,
  setContentLanguage,
  shareLink,
  shouldDeferDatabase,
  showToast,
  subscribeToNetwork,
  trimPhotoCache,
  VideoPlayer,
};

export type Device = typeof device;
