import type { DogView } from '@kennel/domain/dogs/views';
import { mdiMedalOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { PrivateNote } from '@/ui/private-note.tsx';
import { useResultsQuery } from './queries.ts';
import { ResultCard } from './result-card.tsx';

export function ResultsTab({ dog }: { dog: DogView }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PagedList
        variant="cards"
        query={useResultsQuery(dog.id)}
        getKey={(result) => result.id}
        header={<PrivateNote message={t('results.privateNote')} />}
        empty={
          <EmptyState
            icon={mdiMedalOutline}
            title={t('results.emptyTitle')}
            message={t('results.emptyMessage')}
          />
        }
        renderItem={(result) => (
          <ResultCard
            result={result}
            onPress={() => router.navigate(`/dogs/${dog.id}/results/${result.id}`)}
          />
        )}
      />
      <FloatingAction
        label={t('results.add')}
        onPress={() => router.navigate(`/dogs/${dog.id}/results/new`)}
      />
    </>
  );
}
