import type { TeamMemberView, TeamView } from '@kennel/domain/teams/views';
import { mdiAccountPlusOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useMe } from '@/lib/use-me.ts';
import { Avatar } from '@/ui/avatar.tsx';
import { Badge } from '@/ui/badge.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { List } from '@/ui/list.tsx';
import { InviteSheet } from './invite-sheet.tsx';
import { MemberMenu } from './member-menu.tsx';
import { getTeamDogs } from './team-summary.ts';
import { useMemberActions } from './use-member-actions.ts';

interface Props {
  team: TeamView;
  onRefresh: () => Promise<unknown>;
}

export function MembersTab({ team, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const teamDogs = getTeamDogs(usePackQuery().data, team.id);
  const getActions = useMemberActions(team);
  const [isInviting, setIsInviting] = useState(false);

  function renderMember(member: TeamMemberView): ReactElement {
    const { id, displayName: name, handle } = member;
    const dogCount = teamDogs.filter((dog) => dog.ownerId === id).length;
    const details = [`@${handle}`, dogCount > 0 && t('dogs.dogCount', { count: dogCount })];
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        titleSuffix={id === me.id ? t('teams.you') : undefined}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => router.navigate(`/hunters/${id}`)}
        action={id !== me.id && <MemberMenu member={member} adminActions={getActions(member)} />}
      >
        {id === team.adminId && <Badge tone="primary" label={t('teams.admin')} />}
        {member.status === 'invited' && <Badge tone="gold" label={t('teams.invited')} />}
      </ListRow>
    );
  }

  return (
    <>
      <List
        items={team.members}
        getKey={(member) => member.id}
        renderItem={renderMember}
        onRefresh={onRefresh}
      />
      {me.id === team.adminId && (
        <FloatingAction
          icon={mdiAccountPlusOutline}
          label={t('teams.invite.title')}
          onPress={() => setIsInviting(true)}
        />
      )}
      {isInviting && <InviteSheet teamId={team.id} onClose={() => setIsInviting(false)} />}
    </>
  );
}
