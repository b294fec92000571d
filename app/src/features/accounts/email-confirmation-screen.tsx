import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { Button } from '@/ui/button.tsx';
import { EmailCodeForm } from './email-code-form.tsx';
import { useResendEmailCodeMutation } from './queries.ts';

export function EmailConfirmationScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const resendCodeMutation = useResendEmailCodeMutation();
  return (
    <EmailCodeForm email={email} sendCode={() => resendCodeMutation.mutateAsync()}>
      <Button
        variant="text"
        label={t('accounts.confirmation.wrongAddress')}
        onPress={() => router.replace('/settings/email')}
      />
    </EmailCodeForm>
  );
}
