import type { OutingContent } from '@kennel/domain/outings/content';
import type { OutingView } from '@kennel/domain/outings/views';
import { ignoreNotFound } from '@/lib/api-error.ts';
import type { ApiClient } from '@/lib/api.ts';
import type { LocalCollection } from '@/lib/local-collection.ts';
import { createRetryLoop, type RetryLoop } from '@/lib/retry-loop.ts';
import type { DraftStore } from './draft-store.ts';
import { toDraftBase, type Draft, type DraftBase, type StoredDraft } from './draft.ts';
import type { Refusal } from './refusal.ts';
import { sendSubmission } from './requests.ts';

interface OutboxOptions {
  api: ApiClient;
  drafts: DraftStore;
  /** Ids of discarded outings that the server may hold, because a response can be lost. */
  pendingDeletions: LocalCollection<string>;
  /** Runs before the draft is removed, so it runs again if the app is killed in between. */
  onAccepted(outing: OutingView, isSuperseded: boolean): Promise<void>;
  onDiscarded(outingId: string): Promise<void>;
  onDeleted(outingId: string): void;
}

export interface Outbox {
  drafts: DraftStore;
  sender: RetryLoop;
  /** Stores what is being typed. An earlier submission of the draft stays queued. */
  storeDraft(draft: Draft): Promise<void>;
  /** Queues the draft's content. Resolves once it is stored, without waiting for the server. */
  submitDraft(draft: Draft): Promise<void>;
  /** Queues a refused draft again, as corrected by the caller. */
  resubmitDraft(draft: StoredDraft): Promise<void>;
  discardDraft(outingId: string): Promise<void>;
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { api, drafts, pendingDeletions } = options;
  const sender = createRetryLoop(sendAll);
  // By draft id, for an editor that stays open while its queued draft is accepted and removed.
  const acceptedBases = new Map<string, DraftBase>();

  function toStoredDraft(draft: Draft): StoredDraft {
    const stored = drafts.get(draft.outingId);
    return {
      ...draft,
      base: stored?.base ?? acceptedBases.get(draft.draftId) ?? draft.base,
      submission: stored?.submission ?? null,
      refusal: stored?.refusal ?? null,
      hasUnsavedChanges: true,
    };
  }

  async function recordAcceptance(submission: OutingContent, outing: OutingView): Promise<void> {
    await options.onAccepted(outing, drafts.get(outing.id)?.submission !== submission);
    const draft = drafts.get(outing.id);
    if (!draft) return;
    const base = toDraftBase(outing);
    acceptedBases.set(draft.draftId, base);
    if (draft.submission !== submission) await drafts.set({ ...draft, base });
    else if (draft.hasUnsavedChanges) await drafts.set({ ...draft, base, submission: null });
    else await drafts.delete(outing.id);
  }

  function recordRefusal(draft: StoredDraft, refusal: Refusal): Promise<void> {
    if (draft.base || refusal.reason !== 'conflict') return drafts.set({ ...draft, refusal });
    // A first response was lost and another device has edited the outing since. The draft becomes
    // an outdated edit, so that discarding it does not delete the outing.
    const base = { ...toDraftBase(refusal.serverCopy), revision: 0 };
    return drafts.set({ ...draft, refusal, base });
  }

  async function sendDraft(outingId: string): Promise<void> {
    const draft = drafts.get(outingId);
    if (!draft?.submission || draft.refusal) return;
    const result = await sendSubmission(api, draft, draft.submission);

    // The user may have edited, saved or discarded the draft during the request.
    const current = drafts.get(outingId);
    if (!current) return;
    if ('outing' in result) await recordAcceptance(draft.submission, result.outing);
    else if (current.submission === draft.submission) await recordRefusal(current, result.refusal);
  }

  async function sendDeletion(outingId: string): Promise<void> {
    // The draft is still there if the app was killed while discarding it.
    await drafts.delete(outingId);
    await ignoreNotFound(api.outings[':id'].$delete({ param: { id: outingId } }));
    await pendingDeletions.delete(outingId);
    options.onDeleted(outingId);
  }

  /** One failure does not hold back the other outings. */
  async function sendAll(): Promise<void> {
    const errors: unknown[] = [];
    for (const outingId of await pendingDeletions.getAll()) {
      await sendDeletion(outingId).catch((error) => errors.push(error));
    }
    for (const { outingId } of drafts.state.getState()) {
      await sendDraft(outingId).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  async function queueDraft(draft: StoredDraft): Promise<void> {
    await drafts.set({ ...draft, refusal: null });
    void sender.run();
  }

  return {
    drafts,
    sender,
    storeDraft: (draft) => drafts.set(toStoredDraft(draft)),
    submitDraft: (draft) =>
      queueDraft({ ...toStoredDraft(draft), submission: draft.content, hasUnsavedChanges: false }),
    resubmitDraft: queueDraft,
    async discardDraft(outingId) {
      const draft = drafts.get(outingId);
      const mayBeOnServer = draft?.submission && !draft.base;
      await Promise.all([
        mayBeOnServer && pendingDeletions.set(outingId, outingId),
        drafts.delete(outingId),
        options.onDiscarded(outingId),
      ]);
      void sender.run();
    },
  };
}
