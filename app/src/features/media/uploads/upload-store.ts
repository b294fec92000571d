import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/device.ts';
import { createCollectionWriter } from '@/lib/collection-writer.ts';
import type { LocalCollection } from '@/lib/local-collection.ts';
import type { PendingUpload } from './pending-upload.ts';

interface UploadState {
  uploads: PendingUpload[];
  /** The upload being sent, and how much of it has left, from 0 to 100. */
  progress: { uploadId: string; percent: number } | null;
}

/** Every change applies to `state` at once; its promise awaits the disk write. */
export interface UploadStore {
  state: StoreApi<UploadState>;
  listUploads(): PendingUpload[];
  saveUpload(upload: PendingUpload): Promise<void>;
  /** Deletes the record and its file. */
  deleteUpload(uploadId: string): Promise<void>;
}

export async function loadUploadStore(
  collection: LocalCollection<PendingUpload>,
  device: Device,
): Promise<UploadStore> {
  const state = createStore<UploadState>(() => ({ uploads: [], progress: null }));
  const listUploads = (): PendingUpload[] => state.getState().uploads;
  const writer = createCollectionWriter(collection, (uploadId) =>
    listUploads().find(({ id }) => id === uploadId),
  );

  function setUploads(uploads: PendingUpload[]): void {
    state.setState({ uploads: uploads.sort((first, second) => first.sequence - second.sequence) });
  }

  setUploads(await collection.getAll());
  return {
    state,
    listUploads,
    saveUpload(upload) {
      setUploads([...listUploads().filter(({ id }) => id !== upload.id), upload]);
      return writer.writeKey(upload.id);
    },
    async deleteUpload(uploadId) {
      setUploads(listUploads().filter(({ id }) => id !== uploadId));
      // The file goes first: without its record, nothing would ever find it.
      await device.deleteUploadFile(uploadId);
      await writer.writeKey(uploadId);
    },
  };
}
