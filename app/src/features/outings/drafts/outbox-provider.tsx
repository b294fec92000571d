import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '@/device/device-context.ts';
import { useUploadQueue } from '@/features/media/uploads/use-upload-queue.ts';
import { i18n } from '@/i18n/i18n.ts';
import { runOnReconnect } from '@/lib/run-on-reconnect.ts';
import { useApi, useLocalCollection } from '@/lib/session-context.ts';
import { cacheDeletion, cacheOuting } from '../query-cache.ts';
import { loadDraftStore } from './draft-store.ts';
import type { StoredDraft } from './draft.ts';
import { OutboxContext } from './outbox-context.ts';
import { createOutbox, type Outbox } from './outbox.ts';

function useLoadedOutbox(): Outbox | null {
  const api = useApi();
  const queryClient = useQueryClient();
  const uploadQueue = useUploadQueue();
  const { showToast } = useDevice();
  const draftCollection = useLocalCollection<StoredDraft>('outing-drafts');
  const pendingDeletions = useLocalCollection<string>('outing-deletions');
  const [outbox, setOutbox] = useState<Outbox | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    async function loadOutbox(): Promise<Outbox> {
      const drafts = await loadDraftStore(draftCollection);
      void uploadQueue.deleteUploadsWithoutDraft(
        drafts.state.getState().map(({ outingId }) => outingId),
      );
      return createOutbox({
        api,
        drafts,
        pendingDeletions,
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

    const loading = loadOutbox();
    loading.then(setOutbox, setLoadError);
    return () => void loading.then(({ sender }) => sender.stop());
  }, [api, queryClient, uploadQueue, showToast, draftCollection, pendingDeletions]);

  if (loadError) throw loadError;
  return outbox;
}

/** Sends the account's queued outings at start-up, on reconnection and on return to the app. */
export function OutboxProvider({ children }: { children: ReactNode }): ReactNode {
  const { showToast } = useDevice();
  const outbox = useLoadedOutbox();

  useEffect(() => (outbox ? runOnReconnect(outbox.sender) : undefined), [outbox]);
  useEffect(
    () =>
      outbox?.drafts.writeState.subscribe(({ error }, previous) => {
        if (error && !previous.error) showToast(i18n.t('outings.drafts.writeFailed'), 'error');
      }),
    [outbox, showToast],
  );

  return outbox && <OutboxContext value={outbox}>{children}</OutboxContext>;
}
