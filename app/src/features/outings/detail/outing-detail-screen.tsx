import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryableError } from '@/lib/api-error.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { useDraft } from '../drafts/outbox-context.ts';
import { useOutingQuery } from '../queries.ts';
import { findCachedCard } from '../query-cache.ts';
import { OfflineSummary } from './offline-summary.tsx';
import { QueuedOuting } from './queued-outing.tsx';
import { SavedOuting, type OutingSlots } from './saved-outing.tsx';

/** Shows the phone's copy from the moment Save is pressed until the server has accepted it. */
export function OutingDetailScreen(slots: OutingSlots): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id } = useLocalSearchParams<{ id: string }>();
  const queuedDraft = useDraft(id, (draft) => (draft?.submission ? draft : null));
  const isFocused = useIsFocused();
  const query = useOutingQuery(id, { enabled: !queuedDraft, pollsWeather: isFocused });

  if (queuedDraft?.submission) {
    return <QueuedOuting draft={queuedDraft} submission={queuedDraft.submission} />;
  }
  const card = !query.data && isRetryableError(query.error) && findCachedCard(queryClient, id);
  if (card) return <OfflineSummary card={card} onRetry={query.refetch} />;
  return (
    <QueryView query={query} screenTitle={t('outings.outing')}>
      {(outing) => <SavedOuting {...slots} outing={outing} />}
    </QueryView>
  );
}
