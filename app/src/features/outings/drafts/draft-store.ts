import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalCollection } from '@/lib/local-collection.ts';
import type { StoredDraft } from './draft.ts';

/** One account's drafts. A change applies in memory at once; its promise settles once it is on disk. */
export interface DraftStore {
  /** Oldest first. */
  state: StoreApi<StoredDraft[]>;
  get(outingId: string): StoredDraft | undefined;
  set(draft: StoredDraft): Promise<void>;
  delete(outingId: string): Promise<void>;
}

export async function loadDraftStore(
  collection: LocalCollection<StoredDraft>,
  onWriteError: () => void,
): Promise<DraftStore> {
  const storedDrafts = await collection.getAll();
  const state = createStore(() => storedDrafts);
  let lastWrite = Promise.resolve();

  function getDraft(outingId: string): StoredDraft | undefined {
    return state.getState().find((draft) => draft.outingId === outingId);
  }

  // Writes are chained, because concurrent SQLite statements can complete in any order.
  function persistDraft(outingId: string): Promise<void> {
    lastWrite = lastWrite
      .then(() => {
        const draft = getDraft(outingId);
        return draft ? collection.set(outingId, draft) : collection.delete(outingId);
      })
      .catch(onWriteError);
    return lastWrite;
  }

  return {
    state,
    get: getDraft,
    set(draft) {
      const previous = getDraft(draft.outingId);
      const drafts = state.getState().map((other) => (other === previous ? draft : other));
      state.setState(previous ? drafts : [...drafts, draft], true);
      return persistDraft(draft.outingId);
    },
    delete(outingId) {
      state.setState((drafts) => drafts.filter((draft) => draft.outingId !== outingId), true);
      return persistDraft(outingId);
    },
  };
}
