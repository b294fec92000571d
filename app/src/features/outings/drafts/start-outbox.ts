import type { UploadQueue } from '@/features/media/uploads/upload-queue.ts';
import { i18n } from '@/i18n/i18n.ts';
import type { SenderContext } from '@/lib/sender-context.ts';
import { cacheDeletion, cacheOuting } from '../query-cache.ts';
import type { DraftStore } from './draft-store.ts';
import { createOutbox, type Outbox } from './outbox.ts';

export function startOutbox(
  { api, queryClient, getCollection, showToast }: SenderContext,
  drafts: DraftStore,
  uploadQueue: UploadQueue,
): Outbox {
  drafts.writeState.subscribe(({ error }, previous) => {
    if (error && !previous.error) showToast(i18n.t('outings.drafts.writeFailed'), 'error');
  });
  void uploadQueue.deleteUploadsWithoutDraft(
    drafts.state.getState().map(({ outingId }) => outingId),
  );
  return createOutbox({
    api,
    drafts,
    pendingDeletions: getCollection('outing-deletions'),
    async onAccepted(outing, isSuperseded) {
      // A later submission may narrow who sees the outing, so the files wait for that one.
      if (!isSuperseded) await uploadQueue.releaseUploads(outing.id);
      cacheOuting(queryClient, outing);
      showToast(i18n.t('outings.drafts.sent'));
    },
    onDiscarded: uploadQueue.discardUploads,
    onDeleted: (outingId) => cacheDeletion(queryClient, outingId),
  });
}
