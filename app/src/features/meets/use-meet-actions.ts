import { isUpcoming } from '@kennel/domain/meets/state';
import type { MeetView } from '@kennel/domain/meets/views';
import { mdiCalendarRemoveOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { useCancelMeetMutation, useDeleteMeetMutation } from './queries.ts';

/** The header actions of a meet's planner and of the team's admin. */
export function useMeetActions(meet: MeetView): { actions: Action[]; overflowActions: Action[] } {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const today = useToday();
  const confirm = useConfirm();
  const cancelMutation = useCancelMeetMutation(meet.id);
  const deleteMutation = useDeleteMeetMutation(meet.id);

  async function cancelMeet(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('meets.cancel.title'),
      message: t('meets.cancel.message'),
      confirmLabel: t('meets.cancel.action'),
      cancelLabel: t('meets.cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) cancelMutation.mutate();
  }

  async function deleteMeet(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('meets.delete.title'),
      message: t('meets.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: goBack });
  }

  if (!meet.viewerCanManage) return { actions: [], overflowActions: [] };
  const editAction = {
    icon: mdiPencilOutline,
    label: t('common.edit'),
    onPress: () => router.navigate(`/meets/${meet.id}/edit`),
  };
  const endAction = isUpcoming(meet, today)
    ? { icon: mdiCalendarRemoveOutline, label: t('meets.cancel.action'), onPress: cancelMeet }
    : { icon: mdiTrashCanOutline, label: t('meets.delete.action'), onPress: deleteMeet };
  return {
    actions: meet.status === 'planned' ? [editAction] : [],
    overflowActions: [{ ...endAction, destructive: true }],
  };
}
