import type { DogView } from '@kennel/domain/dogs/views';
import type { TeamMemberView, TeamView } from '@kennel/domain/teams/views';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/features/dogs/pack-filters.ts';
import { usePackQuery } from '@/features/dogs/queries.ts';

export function getActiveMembers(team: TeamView | undefined): TeamMemberView[] {
  return team?.members.filter((member) => member.status === 'active') ?? [];
}

export function getTeamDogs(pack: DogView[] | undefined, teamId: string): DogView[] {
  return pack?.filter((dog) => dog.teamIds.includes(teamId) && !isGone(dog)) ?? [];
}

/** "4 members · 17 dogs" */
export function useTeamSummary(team: TeamView | undefined): string {
  const { t } = useTranslation();
  const pack = usePackQuery().data;
  if (!team) return '';
  const memberCount = t('teams.memberCount', { count: getActiveMembers(team).length });
  const dogCount = getTeamDogs(pack, team.id).length;
  return dogCount > 0 ? `${memberCount} · ${t('dogs.dogCount', { count: dogCount })}` : memberCount;
}
