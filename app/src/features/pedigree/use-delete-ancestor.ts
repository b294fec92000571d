import { mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/ui/action-sheet.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useDeleteAncestorMutation } from './queries.ts';

/** Returns the action that deletes a plain ancestor after asking. */
export function useDeleteAncestor(
  { id, name }: { id: string; name: string },
  onDeleted?: () => void,
): Action {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteMutation = useDeleteAncestorMutation(id);

  async function deleteAncestor(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pedigree.ancestor.deleteTitle', { name }),
      message: t('pedigree.ancestor.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess: (result) => {
        if (result !== null) onDeleted?.();
      },
    });
  }

  return {
    icon: mdiTrashCanOutline,
    label: t('pedigree.ancestor.delete', { name }),
    destructive: true,
    onPress: deleteAncestor,
  };
}
