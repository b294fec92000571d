import { type Cycle, groupCycles, suggestEventKind } from '@kennel/domain/breeding/cycles';
import type { BreedingEventView, BreedingView } from '@kennel/domain/breeding/views';
import type { DogView } from '@kennel/domain/dogs/views';
import { mdiCalendarHeart } from '@mdi/js';
import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isGone } from '@/features/dogs/pack-filters.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { Banner } from '@/ui/banner.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { Column } from '@/ui/layout.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { Text } from '@/ui/text.tsx';
import { spacing } from '@/ui/theme.ts';
import { BreedingOptions } from './breeding-options.tsx';
import { CycleRows } from './cycle-rows.tsx';
import { CycleTimeline } from './cycle-timeline.tsx';
import { HeadlineCard } from './headline-card.tsx';
import { MissedHeatCard } from './missed-heat-card.tsx';
import { useBreedingQuery } from './queries.ts';

interface Props {
  dog: DogView;
  breeding: BreedingView;
  onRefresh: () => Promise<unknown>;
}

export function BreedingTab({ dog }: { dog: DogView }): ReactNode {
  const query = useBreedingQuery(dog.id);
  return (
    <QueryView query={query}>
      {(breeding) => <CycleList dog={dog} breeding={breeding} onRefresh={query.refetch} />}
    </QueryView>
  );
}

function CycleList({ dog, breeding, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();
  const cycles = useMemo(() => groupCycles(breeding.events), [breeding.events]);
  const currentCycle = isGone(dog) ? undefined : cycles[0];
  const pastCycles = cycles.filter((cycle) => cycle !== currentCycle);
  const isMuted = breeding.isMuted || isGone(dog);
  const suggestedKind = currentCycle ? suggestEventKind(currentCycle, today) : 'heat';

  const overview = (
    <>
      {currentCycle ? (
        <>
          <HeadlineCard dogId={dog.id} cycle={currentCycle} />
          {breeding.missedHeat && <MissedHeatCard dogId={dog.id} interval={breeding.missedHeat} />}
          <CycleRows dogId={dog.id} cycle={currentCycle} isMuted={isMuted} />
        </>
      ) : (
        <EmptyState
          icon={mdiCalendarHeart}
          title={t('breeding.emptyTitle')}
          message={t('breeding.emptyMessage')}
        />
      )}
      <BreedingOptions dogId={dog.id} isMuted={isMuted} />
    </>
  );

  function renderPastCycle(cycle: Cycle<BreedingEventView>): ReactElement {
    return (
      <CycleRows dogId={dog.id} cycle={cycle} isMuted={isMuted}>
        <Column gap="sm" style={styles.pastTimeline}>
          <Text variant="strong" role="heading" aria-level={3}>
            {t('breeding.cycleOf', { day: formatDay(cycle.start, 'full') })}
          </Text>
          <CycleTimeline cycle={cycle} />
        </Column>
      </CycleRows>
    );
  }

  return (
    <>
      <List
        variant="cards"
        items={pastCycles}
        getKey={(cycle) => cycle.start}
        renderItem={renderPastCycle}
        onRefresh={onRefresh}
        header={
          <>
            {isGone(dog) ? <Banner tone="neutral" message={t('breeding.goneNote')} /> : overview}
            {pastCycles.length > 0 && <SectionTitle title={t('breeding.pastCycles')} />}
          </>
        }
      />
      <FloatingAction
        label={t('breeding.record')}
        onPress={() => router.navigate(`/dogs/${dog.id}/breeding/new?kind=${suggestedKind}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pastTimeline: { padding: spacing.lg, paddingBottom: spacing.md },
});
