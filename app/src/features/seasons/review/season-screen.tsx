import { getSeason } from '@kennel/domain/season';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeamsQuery } from '@/features/teams/queries.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { useMe } from '@/lib/use-me.ts';
import { useToday } from '@/lib/use-today.ts';
import { HeroHeader } from '@/ui/hero-header.tsx';
import { Screen } from '@/ui/screen.tsx';
import { TabStrip } from '@/ui/tab-strip.tsx';
import { readableColumn, spacing } from '@/ui/theme.ts';
import { useSeasonReviewQuery } from '../queries.ts';
import { SeasonChips } from '../season-chips.tsx';
import { PackTab } from './pack-tab.tsx';
import { SummaryTab } from './summary-tab.tsx';

const TAB_NAMES = ['summary', 'pack'] as const;

export function SeasonScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useFormat();
  const { teamId, ...params } = useLocalSearchParams<{
    teamId?: string;
    season?: string;
    tab?: string;
  }>();
  const { displayName } = useMe();
  const team = useTeamsQuery().data?.find(({ id }) => id === teamId);
  const currentSeason = getSeason(useToday());
  // Read from the current season's review, so that the chips stay while another season loads.
  const firstSeason = useSeasonReviewQuery({ season: currentSeason, teamId }).data?.firstSeason;

  const seasonCount = currentSeason - (firstSeason ?? currentSeason) + 1;
  const season = Number(params.season) || currentSeason;
  const tabName = TAB_NAMES.find((name) => name === params.tab) ?? 'summary';
  const Tab = tabName === 'summary' ? SummaryTab : PackTab;

  const header = (
    <HeroHeader
      title={t('seasons.title', { season: formatSeason(season) })}
      subtitle={(teamId ? team?.name : displayName) ?? undefined}
      tabs={
        <TabStrip
          tabs={TAB_NAMES.map((name) => ({ value: name, label: t(`seasons.${name}`) }))}
          value={tabName}
          onChange={(tab) => router.setParams({ tab })}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <View style={styles.seasons}>
        <SeasonChips
          seasons={Array.from({ length: seasonCount }, (_, index) => currentSeason - index)}
          value={season}
          onChange={(value) => router.setParams({ season: String(value) })}
        />
      </View>
      <Tab scope={{ season, teamId }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  seasons: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
