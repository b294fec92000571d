import type { TeamView } from '@kennel/domain/teams/views';
import { mdiChartBar, mdiPencilOutline } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { HeroHeader } from '@/ui/hero-header.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { TabStrip } from '@/ui/tab-strip.tsx';
import { MembersTab } from './members-tab.tsx';
import { useTeamQuery } from './queries.ts';
import { SharedDogsTab } from './shared-dogs-tab.tsx';
import { TeamNameSheet } from './team-name-sheet.tsx';
import { useTeamSummary } from './team-summary.ts';
import { useTeamActions } from './use-team-actions.ts';

const TEAM_TABS = ['members', 'dogs'] as const;

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const teamQuery = useTeamQuery(id);
  return (
    <QueryView query={teamQuery} screenTitle={t('common.tabs.team')}>
      {(team) => <TeamProfile team={team} tabName={tab} onRefresh={teamQuery.refetch} />}
    </QueryView>
  );
}

interface Props {
  team: TeamView;
  tabName?: string;
  onRefresh: () => Promise<unknown>;
}

function TeamProfile({ team, tabName, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().id === team.adminId;
  const summary = useTeamSummary(team);
  const overflowActions = useTeamActions(team);
  const [isRenaming, setIsRenaming] = useState(false);
  const tab = TEAM_TABS.find((name) => name === tabName) ?? 'members';
  const reviewAction = {
    icon: mdiChartBar,
    label: t('seasons.review'),
    onPress: () => router.navigate(`/seasons?teamId=${team.id}`),
  };
  const renameAction = {
    icon: mdiPencilOutline,
    label: t('teams.rename'),
    onPress: () => setIsRenaming(true),
  };

  const header = (
    <HeroHeader
      title={team.name}
      subtitle={summary}
      actions={isAdmin ? [reviewAction, renameAction] : [reviewAction]}
      overflowActions={overflowActions}
      tabs={
        <TabStrip
          tabs={TEAM_TABS.map((name) => ({ value: name, label: t(`teams.tabs.${name}`) }))}
          value={tab}
          onChange={(name) => router.setParams({ tab: name })}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      {tab === 'members' ? (
        <MembersTab team={team} onRefresh={onRefresh} />
      ) : (
        <SharedDogsTab team={team} />
      )}
      {isRenaming && <TeamNameSheet team={team} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
