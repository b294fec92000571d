import { passwordChangeInputSchema } from '@kennel/domain/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { PasswordField } from '@/ui/form/password-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { Text } from '@/ui/text.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { useChangePasswordMutation } from './queries.ts';

export function PasswordChangeScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useDevice();
  const form = useSchemaForm(passwordChangeInputSchema, { password: '', newPassword: '' });
  const changePasswordMutation = useChangePasswordMutation();

  function handleSaved(): void {
    showToast(t('accounts.passwordChange.done'));
    goBack();
  }

  return (
    <FormScreen
      title={t('accounts.passwordChange.title')}
      form={form}
      onSubmit={changePasswordMutation.mutateAsync}
      onSaved={handleSaved}
    >
      <Text color="onSurfaceVariant">{t('accounts.passwordChange.intro')}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.fields.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('accounts.fields.newPassword')}
        hint={t('accounts.fields.newPasswordHint')}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
