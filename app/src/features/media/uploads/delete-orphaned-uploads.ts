import { isNotFoundError } from '@/lib/api-error.ts';
import type { ApiClient } from '@/lib/api.ts';
import type { UploadStore } from './upload-store.ts';

/** A refused file is removed from its outing's or dog's screen, which is gone once they are deleted. */
export async function deleteOrphanedUploads(store: UploadStore, api: ApiClient): Promise<void> {
  for (const { id, parent, status } of store.listUploads()) {
    if (status !== 'refused') continue;
    const route = parent.type === 'outing' ? api.outings[':id'] : api.dogs[':id'];
    try {
      await route.$get({ param: { id: parent.id } });
    } catch (error) {
      if (isNotFoundError(error)) await store.deleteUpload(id);
    }
  }
}
