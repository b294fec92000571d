import { createStore, type StoreApi } from 'zustand/vanilla';
import { createCollectionWriter, type CollectionWriter } from '@/lib/collection-writer.ts';
import type { LocalCollection } from '@/lib/local-collection.ts';
import type { StoredDraft } from './draft.ts';

/** One account's drafts. A change applies in memory at once; its promise awaits the disk write. */
export interface DraftStore {
  /** Oldest first. */
  state: StoreApi<StoredDraft[]>;
  writeState: CollectionWriter['state'];
  get(outingId: string): StoredDraft | undefined;
  set(draft: StoredDraft): Promise<void>;
  delete(outingId: string): Promise<void>;
}

export async function loadDraftStore(
  collection: LocalCollection<StoredDraft>,
): Promise<DraftStore> {
  const storedDrafts = await collection.getAll();
  const state = createStore(() => storedDrafts);
  const writer = createCollectionWriter(collection, getDraft);

  function getDraft(outingId: string): StoredDraft | undefined {
    return state.getState().find((draft) => draft.outingId === outingId);
  }

  return {
    state,
    writeState: writer.state,
    get: getDraft,
    set(draft) {
      const previous = getDraft(draft.outingId);
      const drafts = state.getState().map((other) => (other === previous ? draft : other));
      state.setState(previous ? drafts : [...drafts, draft], true);
      return writer.writeKey(draft.outingId);
    },
    delete(outingId) {
      state.setState((drafts) => drafts.filter((draft) => draft.outingId !== outingId), true);
      return writer.writeKey(outingId);
    },
  };
}
