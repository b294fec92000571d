import { mdiCloudOffOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/lib/use-is-online.ts';
import { Banner } from '@/ui/banner.tsx';
import { useDraft, useHasWriteError } from '../drafts/outbox-context.ts';
import { useRefusalMessage } from '../drafts/use-refusal-message.ts';

export function EditorNotices({ outingId }: { outingId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasWriteError = useHasWriteError();
  const refusalMessage = useDraft(outingId, useRefusalMessage());
  return (
    <>
      {hasWriteError && <Banner tone="danger" message={t('outings.drafts.writeFailed')} />}
      {!isOnline && !hasWriteError && (
        <Banner icon={mdiCloudOffOutline} message={t('outings.drafts.offline')} />
      )}
      {refusalMessage !== null && (
        <Banner tone="danger" title={t('outings.refusal.title')} message={refusalMessage} />
      )}
    </>
  );
}
