import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamQuery } from '@/features/teams/queries.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { MeetEditor } from './meet-editor.tsx';
import { useMeetQuery } from './queries.ts';

export function NewMeetScreen(): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <QueryView query={useTeamQuery(teamId)} screenTitle={t('meets.editor.newTitle')}>
      {(team) => <MeetEditor teamId={team.id} teamName={team.name} />}
    </QueryView>
  );
}

export function EditMeetScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useMeetQuery(id)} screenTitle={t('meets.editor.editTitle')}>
      {(meet) => <MeetEditor teamId={meet.teamId} teamName={meet.teamName} meet={meet} />}
    </QueryView>
  );
}
