// A module with a `.web.ts` twin is imported without its extension, so Metro picks the platform's.
import { randomUUID } from 'expo-crypto';
import { openCalendarForm } from './calendar';
import { getServerUrl } from './server-url';
import { decryptText, encryptText } from './encryption';
import { openDatabase } from './database.ts';
import { clearImageCache } from './image-cache.ts';
import { getLanguageCodes, getTimeZone, setContentLanguage } from './locale.ts';
import { getCoarseLocation, requestLocationPermission } from './location.ts';
import { subscribeToNetwork } from './network';
import { push } from './push';
import { saveFile } from './save-file';
import { shareLink } from './share-link';
import { openSystemSettings, openUrl } from './linking.ts';
import { registerServiceWorker } from './service-worker';
import { showToast } from './toast.ts';

export const device = {
  clearImageCache,
  createUuid: (): string => randomUUID(),
  decryptText,
  encryptText,
  fetch: (url: string, init: RequestInit): Promise<Response> => fetch(url, init),
  getCoarseLocation,
  getLanguageCodes,
  getServerUrl,
  getTimeZone,
  openCalendarForm,
  openDatabase,
  openSystemSettings,
  openUrl,
  push,
  registerServiceWorker,
  requestLocationPermission,
  saveFile,
  setContentLanguage,
  shareLink,
  showToast,
  subscribeToNetwork,
};

export type Device = typeof device;
