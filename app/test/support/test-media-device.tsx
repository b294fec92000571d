import { View } from 'react-native';
import type { Device } from '@/device/device.ts';

/** In-memory pickers, unsent files and photo cache. */
export function createTestMediaDevice() {
  const uploadUris = new Map<string, string>();
  const cachedPhotoUris = new Set<string>();

  return {
    pickMedia: async () => [],
    pickCertificate: async () => [],
    storeUploadFile: async (uploadId, pickedUri) => void uploadUris.set(uploadId, pickedUri),
    getUploadFileUri: async (uploadId) => uploadUris.get(uploadId) ?? null,
    deleteUploadFile: async (uploadId) => void uploadUris.delete(uploadId),
    sendUploadFile: jest.fn(async () => ({ status: 204, body: '' })),
    async getCachedPhotoUri({ mediaId, size }) {
      const uri = `file:///${size}/${mediaId}`;
      return cachedPhotoUris.has(uri) ? uri : null;
    },
    downloadPhoto: jest.fn(async ({ mediaId, size }) => {
      const uri = `file:///${size}/${mediaId}`;
      cachedPhotoUris.add(uri);
      return uri;
    }),
    trimPhotoCache: async () => undefined,
    clearPhotoCache: async () => cachedPhotoUris.clear(),
    loadVideoFrame: async () => ({ uri: 'file:///frame' }),
    VideoPlayer: ({ label }) => <View aria-label={label} />,
  } satisfies Partial<Device>;
}
