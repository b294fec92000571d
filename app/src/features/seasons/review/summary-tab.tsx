import type { SeasonScope } from '@kennel/domain/seasons/schemas';
import type { SeasonReview } from '@kennel/domain/seasons/views';
import { mdiChartBar } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { PrivateNote } from '@/ui/private-note.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { Text } from '@/ui/text.tsx';
import { BookAction } from '../print/book-action.tsx';
import { useSeasonReviewQuery } from '../queries.ts';
import { ActivityCard } from './activity-card.tsx';
import { BagCards } from './bag-cards.tsx';
import { PlacesCard } from './places-card.tsx';
import { TotalsCard } from './totals-card.tsx';

export function SummaryTab({ scope }: { scope: SeasonScope }): ReactNode {
  const { t } = useTranslation();
  const query = useSeasonReviewQuery(scope);
  const scopeNote = t(scope.teamId ? 'seasons.teamScopeNote' : 'seasons.ownScopeNote');

  function renderReview(review: SeasonReview): ReactNode {
    const { outingCount, bag, places, partlyHiddenCount } = review.current;
    if (outingCount === 0) {
      return (
        <ScrollBody onRefresh={query.refetch}>
          <EmptyState
            icon={mdiChartBar}
            title={t('seasons.noOuting')}
            message={scopeNote}
            action={{
              label: t('outings.list.add'),
              onPress: () => router.navigate('/outings/new'),
            }}
          />
        </ScrollBody>
      );
    }
    return (
      <>
        <ScrollBody onRefresh={query.refetch}>
          <TotalsCard review={review} />
          <Text variant="caption">{scopeNote}</Text>
          {partlyHiddenCount > 0 && <PrivateNote message={t('seasons.hiddenNote')} />}
          <ActivityCard review={review} />
          {bag.length > 0 && <BagCards review={review} />}
          {places.length > 0 && <PlacesCard places={places} />}
        </ScrollBody>
        <BookAction scope={scope} />
      </>
    );
  }

  return <QueryView query={query}>{renderReview}</QueryView>;
}
