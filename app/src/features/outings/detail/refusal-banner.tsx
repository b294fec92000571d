import type { OutingView } from '@kennel/domain/outings/views';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useUploadQueue } from '@/features/media/uploads/use-upload-queue.ts';
import { Banner } from '@/ui/banner.tsx';
import type { StoredDraft } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';
import { removeRefusedParticipants, type Refusal } from '../drafts/refusal.ts';
import { useRefusalMessage } from '../drafts/use-refusal-message.ts';
import { ConflictSheet } from './conflict-sheet.tsx';

interface Props {
  draft: StoredDraft;
  localCopy: OutingView;
}

/** Says why the server refused the draft, and offers the correction that keeps the rest of it. */
export function RefusalBanner({ draft, localCopy }: Props): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useDevice();
  const outbox = useOutbox();
  const uploadQueue = useUploadQueue();
  const getRefusalMessage = useRefusalMessage();
  const [isComparing, setIsComparing] = useState(false);
  const message = getRefusalMessage(draft);
  const { refusal, content, submission } = draft;
  if (!refusal || !message) return null;

  async function saveAsNewOuting(): Promise<void> {
    const outingId = createUuid();
    const newDraft = { ...draft, outingId, draftId: createUuid(), base: null };
    // Stored first and sent last, so that the files belong to a draft if the app is killed here.
    await outbox.drafts.set(newDraft);
    await uploadQueue.moveUploads(draft.outingId, { type: 'outing', id: outingId });
    await outbox.resubmitDraft(newDraft);
    router.replace(`/outings/${outingId}`);
    await outbox.discardDraft(draft.outingId);
  }

  function resolveRefusal(cause: Refusal): unknown {
    switch (cause.reason) {
      case 'conflict':
        return setIsComparing(true);
      case 'deleted':
        return saveAsNewOuting();
      case 'invalid':
        return router.navigate(`/outings/${draft.outingId}/edit`);
      case 'participants':
        return outbox.resubmitDraft({
          ...draft,
          content: removeRefusedParticipants(content, cause),
          submission: submission && removeRefusedParticipants(submission, cause),
        });
    }
  }

  return (
    <>
      <Banner
        tone="danger"
        title={t('outings.refusal.title')}
        message={message}
        action={{
          label: t(`outings.refusal.actions.${refusal.reason}`),
          onPress: () => resolveRefusal(refusal),
        }}
      />
      {isComparing && refusal.reason === 'conflict' && (
        <ConflictSheet
          draft={draft}
          copies={{ local: localCopy, server: refusal.serverCopy }}
          onClose={() => setIsComparing(false)}
        />
      )}
    </>
  );
}
