import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/ui/query-view.tsx';
import { useDraft } from '../drafts/outbox-context.ts';
import { useOutingQuery } from '../queries.ts';
import { QueuedOuting } from './queued-outing.tsx';
import { SavedOuting, type OutingSlots } from './saved-outing.tsx';

/** Shows the phone's copy from the moment Save is pressed until the server has accepted it. */
export function OutingDetailScreen(slots: OutingSlots): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const queuedDraft = useDraft(id, (draft) => (draft?.submission ? draft : null));
  const isFocused = useIsFocused();
  const query = useOutingQuery(id, { enabled: !queuedDraft, pollsWeather: isFocused });

  if (queuedDraft?.submission) {
    return <QueuedOuting draft={queuedDraft} submission={queuedDraft.submission} />;
  }
  return (
    <QueryView query={query} screenTitle={t('outings.outing')}>
      {(outing) => <SavedOuting {...slots} outing={outing} />}
    </QueryView>
  );
}
