import type { TeamMemberView, TeamSummary } from '@kennel/domain/teams/views';
import { mdiAccountRemoveOutline, mdiShieldAccountOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useHandOverMutation, useRemoveMemberMutation } from './mutations.ts';

const ACTION_KINDS = { active: ['handOver', 'remove'], invited: ['withdraw'] } as const;

/** Returns a function that lists what the user can do to a member: nothing, unless the admin. */
export function useMemberActions(team: TeamSummary): (member: TeamMemberView) => Action[] {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const me = useMe();
  const handOver = {
    mutation: useHandOverMutation(team.id),
    icon: mdiShieldAccountOutline,
    destructive: false,
  };
  const removal = {
    mutation: useRemoveMemberMutation(team.id),
    icon: mdiAccountRemoveOutline,
    destructive: true,
  };

  return (member) => {
    if (me.id !== team.adminId || me.id === member.id) return [];
    return ACTION_KINDS[member.status].map((kind) => {
      const { mutation, icon, destructive } = kind === 'handOver' ? handOver : removal;

      async function onPress(): Promise<void> {
        const isConfirmed = await confirm({
          title: t(`teams.${kind}.title`, { name: member.displayName }),
          message: t(`teams.${kind}.message`),
          confirmLabel: t(`teams.${kind}.confirm`),
          destructive,
        });
        if (isConfirmed) mutation.mutate(member.id);
      }

      return { icon, label: t(`teams.${kind}.action`), destructive, onPress };
    });
  };
}
