import type { OwnDogView } from '@kennel/domain/dogs/views';
import type { TeamSummary } from '@kennel/domain/teams/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/row-group.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { Text } from '@/ui/text.tsx';
import { useShareDogMutation } from './mutations.ts';
import { useTeamsQuery } from './queries.ts';

/** The section of a dog's profile that shares it with each of its owner's teams. */
export function DogSharing({ dog }: { dog: OwnDogView }): ReactNode {
  const { t } = useTranslation();
  const teams = useTeamsQuery().data ?? [];
  if (teams.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('teams.sharing.sharedWith')} />
      <RowGroup>
        {teams.map((team) => (
          <ShareSwitch key={team.id} team={team} dog={dog} />
        ))}
      </RowGroup>
      <Text variant="caption">{t('teams.sharing.privacy')}</Text>
    </>
  );
}

function ShareSwitch({ team, dog }: { team: TeamSummary; dog: OwnDogView }): ReactNode {
  const shareMutation = useShareDogMutation(team.id, dog.id);
  const isShared = shareMutation.isPending
    ? shareMutation.variables
    : dog.teamIds.includes(team.id);
  return <SwitchRow label={team.name} value={isShared} onChange={shareMutation.mutate} />;
}
