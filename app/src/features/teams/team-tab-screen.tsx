import { mdiAccountGroup, mdiPlus } from '@mdi/js';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOGS_KEY } from '@/features/dogs/queries.ts';
import { MeetList } from '@/features/meets/meet-list.tsx';
import { MEETS_KEY } from '@/features/meets/queries.ts';
import { usePushPermission } from '@/features/notifications/use-push-permission.ts';
import { useMe } from '@/lib/use-me.ts';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus.ts';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { Column } from '@/ui/layout.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { TabHeader } from '@/ui/tab-header.tsx';
import { InvitationCard } from './invitation-card.tsx';
import { TEAMS_KEY, useInvitationsQuery, useTeamsQuery } from './queries.ts';
import { TeamCard } from './team-card.tsx';
import { TeamNameSheet } from './team-name-sheet.tsx';
import { TeamShortcuts } from './team-shortcuts.tsx';

export function TeamTabScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const queryClient = useQueryClient();
  const { requestPermission } = usePushPermission();
  const teamsQuery = useTeamsQuery();
  const invitations = useInvitationsQuery().data ?? [];
  const [selectedTeamId, setSelectedTeamId] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);
  const teams = teamsQuery.data ?? [];
  const team = teams.find(({ id }) => id === selectedTeamId) ?? teams[0];
  useRefetchOnFocus(TEAMS_KEY);
  useRefetchOnFocus(MEETS_KEY);

  function handleJoined(teamId: string): void {
    setSelectedTeamId(teamId);
    // Meets are announced by push.
    void requestPermission();
  }

  function refetchTab(): Promise<unknown> {
    return Promise.all(
      [TEAMS_KEY, MEETS_KEY, DOGS_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  }

  const header = (
    <TabHeader
      title={t('common.tabs.team')}
      actions={
        team && (
          <IconButton
            icon={mdiPlus}
            label={t('teams.createAnother')}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      {teams.length > 1 && (
        <ChipGroup
          scroll
          label={t('teams.myTeams')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={team?.id}
          onChange={setSelectedTeamId}
        />
      )}
    </TabHeader>
  );
  const invitationCards = invitations.map((invitation) => (
    <InvitationCard key={invitation.teamId} invitation={invitation} onAccepted={handleJoined} />
  ));

  return (
    <Screen header={header}>
      {team ? (
        <>
          <MeetList
            key={team.id}
            teamId={team.id}
            onRefresh={refetchTab}
            header={
              <>
                {invitationCards}
                <TeamCard team={team} />
                <TeamShortcuts team={team} />
              </>
            }
          />
          <FloatingAction
            label={t('meets.plan')}
            onPress={() => router.navigate(`/meets/new?teamId=${team.id}`)}
          />
        </>
      ) : (
        <QueryView query={teamsQuery}>
          {() => (
            <>
              <ScrollBody onRefresh={refetchTab}>
                {invitationCards}
                <Column>
                  <EmptyState
                    icon={mdiAccountGroup}
                    title={t('teams.empty.title')}
                    message={t('teams.empty.message', { handle: me.handle })}
                  />
                </Column>
              </ScrollBody>
              <FloatingAction label={t('teams.create')} onPress={() => setIsCreating(true)} />
            </>
          )}
        </QueryView>
      )}
      {isCreating && <TeamNameSheet onSaved={handleJoined} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
