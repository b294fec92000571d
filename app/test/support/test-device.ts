import { randomUUID } from 'node:crypto';
import type { Device } from '@/device/device.ts';
import { createStubApi, type StubResponses } from './stub-api.ts';
import { openTestDatabase } from './test-database.ts';
import { createTestMediaDevice } from './test-media-device.tsx';

export async function createTestDevice(responses: StubResponses, overrides?: Partial<Device>) {
  const api = createStubApi(responses);
  const database = await openTestDatabase();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function setOnline(nextIsOnline: boolean) {
    isOnline = nextIsOnline;
    networkListeners.forEach((listener) => listener(isOnline));
  }

  const device: Device = {
    createUuid: randomUUID,
    decryptText: async (bytes) => Buffer.from(bytes).toString(),
    deleteDownloads: jest.fn(async () => undefined),
    encryptText: async (text) => Buffer.from(text),
    fetch: jest.fn((url, init) =>
      isOnline ? api.fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    ),
    getCoarseLocation: async () => null,
    getLanguageCodes: () => ['en'],
    getServerUrl: () => 'https://kennel.example',
    getWebAppUrl: () => 'https://kennel.example',
    getTimeZone: () => 'Europe/Paris',
    openCalendarForm: jest.fn(async () => true),
    openDatabase: async () => database,
    openSystemSettings: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    pickSpreadsheet: async () => null,
    push: null,
    registerServiceWorker: jest.fn(),
    requestLocationPermission: async () => false,
    saveFile: jest.fn(async () => undefined),
    setBackgroundTaskEnabled: jest.fn(async () => undefined),
    setContentLanguage: jest.fn(),
    shareLink: jest.fn(async () => 'shared'),
    shouldDeferDatabase: async () => false,
    showToast: jest.fn(),
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(isOnline);
      return () => networkListeners.delete(listener);
    },
    ...createTestMediaDevice(),
    ...overrides,
  };

  return { api, database, device, setOnline };
}
