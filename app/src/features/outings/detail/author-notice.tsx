import type { OutingView } from '@kennel/domain/outings/views';
import { mdiPencilOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner.tsx';
import { useDraft } from '../drafts/outbox-context.ts';
import { CommunePrompt } from './commune-prompt.tsx';

/** The most pressing thing that the author should know about a saved outing, if any. */
export function AuthorNotice({ outing }: { outing: OutingView }): ReactNode {
  const { t } = useTranslation();
  const hasDraft = useDraft(outing.id, (draft) => draft !== undefined);

  if (outing.isTakenDown) return <Banner tone="danger" message={t('outings.detail.takenDown')} />;
  if (outing.status === 'draft' || hasDraft) {
    const notice = outing.status === 'draft' ? 'unfinishedReport' : 'unsavedChanges';
    return (
      <Banner
        icon={mdiPencilOutline}
        message={t(`outings.detail.${notice}.message`)}
        action={{
          label: t(`outings.detail.${notice}.action`),
          onPress: () => router.navigate(`/outings/${outing.id}/edit`),
        }}
      />
    );
  }
  if (outing.placeName && outing.lat === null) {
    return <CommunePrompt outing={outing} placeName={outing.placeName} />;
  }
  return null;
}
