import { mdiTrashCanOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/ui/action-sheet.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { useDeleteOutingMutation } from '../queries.ts';
import type { Draft } from './draft.ts';
import { useOutbox } from './outbox-context.ts';

/** `draft` and `changes` exist only on the phone; `report` and `outing` are deleted on the server. */
type DiscardTarget = 'draft' | 'changes' | 'report' | 'outing';

export function getDiscardTarget({ base }: Draft): Exclude<DiscardTarget, 'outing'> {
  if (!base) return 'draft';
  return base.isMeetReport ? 'report' : 'changes';
}

/** An action that asks first, discards `target` and leaves the screen. */
export function useDiscardAction(outingId: string, target: DiscardTarget): Action {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const { mutate: deleteOuting } = useDeleteOutingMutation(outingId);

  function discardDraftAndLeave(): void {
    // The previous screen may show the draft that is being discarded.
    if (target === 'draft') router.dismissTo('/outings');
    else goBack();
    void outbox.discardDraft(outingId);
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`outings.discard.${target}.title`),
      message: t(`outings.discard.${target}.message`),
      confirmLabel: t(target === 'outing' ? 'common.delete' : 'common.form.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    if (target === 'draft' || target === 'changes') discardDraftAndLeave();
    else deleteOuting(undefined, { onSuccess: discardDraftAndLeave });
  }

  return {
    label: t(`outings.discard.${target}.action`),
    icon: mdiTrashCanOutline,
    destructive: true,
    onPress: confirmAndDiscard,
  };
}
