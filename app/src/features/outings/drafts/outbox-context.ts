import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { StoredDraft } from './draft.ts';
import type { Outbox } from './outbox.ts';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires a signed-in route');
  return outbox;
}

/** The account's drafts, oldest first: unfinished, queued and refused ones. */
export function useDrafts(): StoredDraft[] {
  return useStore(useOutbox().drafts.state);
}

/** Renders again only when the selected part of the draft of `outingId` changes. */
export function useDraft<Selection>(
  outingId: string,
  select: (draft: StoredDraft | undefined) => Selection,
): Selection {
  const { drafts } = useOutbox();
  return useStore(drafts.state, () => select(drafts.get(outingId)));
}

/** Whether a draft is in memory only, as on a full disk. */
export function useHasWriteError(): boolean {
  return useStore(useOutbox().drafts.writeState, ({ error }) => error !== null);
}
