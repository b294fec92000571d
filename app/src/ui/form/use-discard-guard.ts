import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageGuard } from '@/device/use-page-guard';
import { useConfirm } from '../use-confirm.tsx';
import { useGoBack } from '../use-go-back.ts';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      destructive: true,
    });
}

/** Asks before the screen is left while `isDirty`. Call `allowLeaving` once the input is saved. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePageGuard(isDirty, goBack);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
