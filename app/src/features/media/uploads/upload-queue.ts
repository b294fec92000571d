import type { Device } from '@/device/device.ts';
import type { PickedFile } from '@/device/picked-file.ts';
import type { PendingUpload, UploadParent } from './pending-upload.ts';
import type { UploadStore } from './upload-store.ts';

/** The account's unsent files. They survive restarts and sign-out. */
export interface UploadQueue {
  state: UploadStore['state'];
  /**
   * Takes a promise, because a picker can deliver its files seconds after it has closed, by which
   * time the draft may have been saved or discarded.
   */
  addUploads(
    parent: UploadParent,
    files: Promise<PickedFile[]>,
    status: 'held' | 'queued',
  ): Promise<void>;
  /** Marks a draft's files as saved with it. */
  submitUploads(parentId: string): Promise<void>;
  /** Starts sending a draft's submitted files, once the server has accepted the draft. */
  releaseUploads(parentId: string): Promise<void>;
  /** Deletes the files of a discarded draft. */
  discardUploads(parentId: string): Promise<void>;
  /** For start-up: the app can be killed between a pick and the first write of its draft. */
  deleteUploadsWithoutDraft(draftParentIds: string[]): Promise<void>;
  moveUploads(parentId: string, newParent: UploadParent): Promise<void>;
  retryUpload(uploadId: string): Promise<void>;
  cancelUpload(upload: PendingUpload): Promise<void>;
  deleteAllUploads(): Promise<void>;
}

type PickStatus = PendingUpload['status'] | 'discarded';

interface OpenPick {
  parentId: string;
  status: PickStatus;
}

const DRAFT_STATUSES: PickStatus[] = ['held', 'submitted'];

export function createUploadQueue(store: UploadStore, device: Device): UploadQueue {
  const openPicks = new Set<OpenPick>();

  function listUploadsOf(parentId: string): PendingUpload[] {
    return store.listUploads().filter(({ parent }) => parent.id === parentId);
  }

  /** Applies to a parent's stored uploads, and to those that its open picks will deliver. */
  async function changeStatus(parentId: string, from: PickStatus[], to: PickStatus): Promise<void> {
    for (const pick of openPicks) {
      if (pick.parentId === parentId && from.includes(pick.status)) pick.status = to;
    }
    const uploads = listUploadsOf(parentId).filter(({ status }) => from.includes(status));
    await Promise.all(
      uploads.map((upload) =>
        to === 'discarded'
          ? store.deleteUpload(upload.id)
          : store.saveUpload({ ...upload, status: to }),
      ),
    );
  }

  async function cancelUpload(upload: PendingUpload): Promise<void> {
    // `upload` may be stale: it can have been released, or even sent, while the user confirmed.
    const isInDraft = store
      .listUploads()
      .some(({ id, status }) => id === upload.id && DRAFT_STATUSES.includes(status));
    if (isInDraft) await store.deleteUpload(upload.id);
    else await store.saveUpload({ ...upload, status: 'cancelled' });
  }

  async function addUpload(
    parent: UploadParent,
    { uri, ...file }: PickedFile,
    pick: OpenPick,
  ): Promise<void> {
    const id = device.createUuid();
    await device.storeUploadFile(id, uri);
    if (pick.status === 'discarded') return device.deleteUploadFile(id);

    const sequence = (store.listUploads().at(-1)?.sequence ?? 0) + 1;
    // A dog has one file of each kind, so the retry of an older one would replace this one.
    const supersededUploads =
      parent.type === 'dog'
        ? listUploadsOf(parent.id).filter(({ kind }) => kind === file.kind)
        : [];
    await Promise.all([
      ...supersededUploads.map(cancelUpload),
      store.saveUpload({ ...file, id, parent, sequence, status: pick.status }),
    ]);
  }

  return {
    state: store.state,
    cancelUpload,

    async addUploads(parent, files, status) {
      const pick: OpenPick = { parentId: parent.id, status };
      openPicks.add(pick);
      try {
        for (const file of await files) await addUpload(parent, file, pick);
      } finally {
        openPicks.delete(pick);
      }
    },

    submitUploads: (parentId) => changeStatus(parentId, ['held'], 'submitted'),
    releaseUploads: (parentId) => changeStatus(parentId, ['submitted'], 'queued'),
    discardUploads: (parentId) => changeStatus(parentId, DRAFT_STATUSES, 'discarded'),

    async deleteUploadsWithoutDraft(draftParentIds) {
      const orphanedUploads = store
        .listUploads()
        .filter(({ parent, status }) => status === 'held' && !draftParentIds.includes(parent.id));
      await Promise.all(orphanedUploads.map(({ id }) => store.deleteUpload(id)));
    },
    async moveUploads(parentId, parent) {
      await Promise.all(
        listUploadsOf(parentId).map((upload) => store.saveUpload({ ...upload, parent })),
      );
    },

    async retryUpload(uploadId) {
      const upload = store.listUploads().find(({ id }) => id === uploadId);
      if (upload?.status !== 'failed' && upload?.status !== 'refused') return;
      await store.saveUpload({ ...upload, status: 'queued', refusal: undefined });
    },

    async deleteAllUploads() {
      await Promise.all(store.listUploads().map(({ id }) => store.deleteUpload(id)));
    },
  };
}
