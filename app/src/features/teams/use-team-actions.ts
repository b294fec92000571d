import type { TeamSummary } from '@kennel/domain/teams/views';
import { mdiExitToApp, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useMe } from '@/lib/use-me.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { useDeleteTeamMutation, useLeaveTeamMutation } from './mutations.ts';

/** Leaving the team and, for its admin, deleting it. */
export function useTeamActions(team: TeamSummary): Action[] {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useDevice();
  const confirm = useConfirm();
  const isAdmin = useMe().id === team.adminId;
  const mutations = {
    leave: useLeaveTeamMutation(team.id, goBack),
    delete: useDeleteTeamMutation(team.id, goBack),
  };

  function createAction(kind: keyof typeof mutations, icon: string): Action {
    async function onPress(): Promise<void> {
      const isConfirmed = await confirm({
        title: t(`teams.${kind}.title`, { name: team.name }),
        message: t(`teams.${kind}.message`),
        confirmLabel: t(`teams.${kind}.confirm`),
        destructive: true,
      });
      if (isConfirmed) mutations[kind].mutate();
    }
    return { icon, label: t(`teams.${kind}.action`), destructive: true, onPress };
  }

  const leaveAction = createAction('leave', mdiExitToApp);
  if (!isAdmin) return [leaveAction];
  return [
    { ...leaveAction, onPress: () => showToast(t('errors.admin_cannot_leave'), 'error') },
    createAction('delete', mdiTrashCanOutline),
  ];
}
