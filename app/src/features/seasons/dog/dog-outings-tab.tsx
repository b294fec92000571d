import type { DogView } from '@kennel/domain/dogs/views';
import type { DogSeasonFigures } from '@kennel/domain/seasons/views';
import { mdiBugle } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Column } from '@/ui/layout.tsx';
import { List } from '@/ui/list.tsx';
import { QueryFallback } from '@/ui/query-view.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { ScoreChart } from '../charts/score-chart.tsx';
import { useDogOutingsQuery, useDogSeasonsQuery } from '../queries.ts';
import { SeasonChips } from '../season-chips.tsx';
import { DogFiguresCard } from './dog-figures-card.tsx';
import { DogOutingRow } from './dog-outing-row.tsx';
import { GameMeansCard, SeasonMeansCard } from './means-cards.tsx';

interface DogSeasonProps {
  dogId: string;
  figures: DogSeasonFigures;
  allSeasons: DogSeasonFigures[];
  onChangeSeason: (season: number) => void;
  onRefresh: () => Promise<unknown>;
}

function DogSeason({
  dogId,
  figures,
  allSeasons,
  onChangeSeason,
  onRefresh,
}: DogSeasonProps): ReactNode {
  const { t } = useTranslation();
  const query = useDogOutingsQuery(dogId, figures.season);
  const dogOutings = query.data ?? [];
  return (
    <List
      items={dogOutings}
      // An outing that can no longer be opened has no id.
      getKey={(dogOuting) => dogOuting.outing?.id ?? String(dogOutings.indexOf(dogOuting))}
      renderItem={(dogOuting) => <DogOutingRow dogOuting={dogOuting} />}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      empty={query.data ? undefined : <QueryFallback query={query} />}
      header={
        <>
          <SeasonChips
            seasons={allSeasons.map(({ season }) => season)}
            value={figures.season}
            onChange={onChangeSeason}
          />
          <DogFiguresCard figures={figures} />
          <ScoreChart dogOutings={dogOutings} />
          <GameMeansCard dogOutings={dogOutings} />
          <SeasonMeansCard seasons={allSeasons} />
          <SectionTitle title={t('seasons.metrics.outings')} />
        </>
      }
    />
  );
}

export function DogOutingsTab({ dog }: { dog: DogView }): ReactNode {
  const { t } = useTranslation();
  const query = useDogSeasonsQuery(dog.id);
  const [selectedSeason, setSelectedSeason] = useState<number>();
  if (!query.data) return <QueryFallback query={query} />;

  const figures = query.data.find(({ season }) => season === selectedSeason) ?? query.data[0];
  if (!figures) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        <Column>
          <EmptyState
            icon={mdiBugle}
            title={t('seasons.dog.emptyTitle')}
            message={t('seasons.dog.emptyMessage', { name: dog.name })}
          />
        </Column>
      </ScrollBody>
    );
  }
  return (
    <DogSeason
      dogId={dog.id}
      figures={figures}
      allSeasons={query.data}
      onChangeSeason={setSelectedSeason}
      onRefresh={query.refetch}
    />
  );
}
