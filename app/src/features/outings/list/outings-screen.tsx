import { getSeason } from '@kennel/domain/season';
import { mdiBugle, mdiFilterOffOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewLink } from '@/features/seasons/review-link.tsx';
import { useTeamsQuery } from '@/features/teams/queries.ts';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus.ts';
import { useToday } from '@/lib/use-today.ts';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { Screen } from '@/ui/screen.tsx';
import { TabHeader } from '@/ui/tab-header.tsx';
import { useOutbox } from '../drafts/outbox-context.ts';
import { useFilterOptionsQuery, useOutingsQuery } from '../queries.ts';
import { OUTINGS_KEY, type OutingFilters } from '../query-cache.ts';
import { DraftRows } from './draft-rows.tsx';
import { FilterChips } from './filter-chips.tsx';
import { OutingRow } from './outing-row.tsx';

export function OutingsScreen(): ReactNode {
  const { t } = useTranslation();
  const currentSeason = getSeason(useToday());
  const [filters, setFilters] = useState<OutingFilters>({});
  const query = useOutingsQuery(filters);
  const options = useFilterOptionsQuery().data;
  const hasSeveralTeams = (useTeamsQuery().data ?? []).length > 1;
  const hasDrafts = useDeferredStore(useOutbox().drafts.state, (drafts) => drafts.length > 0);
  useRefetchOnFocus(OUTINGS_KEY);

  const hasOutings = options !== undefined && options.seasons.length > 0;
  const isFiltered = Object.values(filters).some(Boolean);
  const hasReviewLink = hasOutings && !filters.dogId && !filters.game;
  const count = options?.seasons.find(({ season }) => season === currentSeason)?.outingCount ?? 0;

  // From 1 July to the first outing, the season to review is the one that has just ended.
  const reviewSeason = filters.season ?? options?.seasons[0]?.season.toString();

  const header = (
    <TabHeader
      title={t('common.tabs.outings')}
      subtitle={hasOutings ? t('outings.list.seasonCount', { count }) : undefined}
    >
      {options && (hasOutings || isFiltered) && (
        <FilterChips options={options} filters={filters} onChange={setFilters} />
      )}
    </TabHeader>
  );

  const empty = (
    <>
      {isFiltered && (
        <EmptyState
          icon={mdiFilterOffOutline}
          title={t('outings.list.noMatch')}
          action={{ label: t('outings.list.clearFilters'), onPress: () => setFilters({}) }}
        />
      )}
      {!isFiltered && !hasDrafts && (
        <EmptyState
          icon={mdiBugle}
          title={t('outings.list.emptyTitle')}
          message={t('outings.list.emptyMessage')}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        getKey={(outing) => outing.id}
        renderItem={(outing) => <OutingRow outing={outing} showsTeam={hasSeveralTeams} />}
        header={
          (hasReviewLink || hasDrafts) && (
            <>
              {hasReviewLink && <ReviewLink season={reviewSeason} />}
              {hasDrafts && <DraftRows />}
            </>
          )
        }
        empty={empty}
      />
      <FloatingAction
        label={t('outings.list.add')}
        onPress={() => router.navigate('/outings/new')}
      />
    </Screen>
  );
}
