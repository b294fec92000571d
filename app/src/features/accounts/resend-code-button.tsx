import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { Button } from '@/ui/button.tsx';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const { mutate, isPending } = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast(t('accounts.code.resent')),
  });
  return (
    <Button
      variant="tonal"
      label={t('accounts.code.resend')}
      loading={isPending}
      onPress={mutate}
    />
  );
}
