import { passwordInputSchema } from '@kennel/domain/accounts/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { Banner } from '@/ui/banner.tsx';
import { Button } from '@/ui/button.tsx';
import { PasswordField } from '@/ui/form/password-field.tsx';
import { ReturnKeyProvider } from '@/ui/form/return-key.tsx';
import { SubmitButton } from '@/ui/form/submit-button.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { Header } from '@/ui/header.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { Text } from '@/ui/text.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useDeleteAccountMutation } from './queries.ts';

export function AccountDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const confirm = useConfirm();
  const form = useSchemaForm(passwordInputSchema, { password: '' });
  const deleteAccountMutation = useDeleteAccountMutation();

  async function confirmDeletion(input: { password: string }): Promise<void> {
    const isConfirmed = await confirm({
      title: t('accounts.deletion.question'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccountMutation.mutateAsync(input);
    showToast(t('accounts.deletion.done'));
  }

  return (
    <Screen
      header={<Header title={t('accounts.deletion.title')} />}
      footer={
        <SubmitButton
          form={form}
          label={t('accounts.deletion.submit')}
          onSubmit={confirmDeletion}
        />
      }
    >
      <ScrollBody gap="lg">
        <Banner
          tone="danger"
          title={t('accounts.deletion.warningTitle')}
          message={t('accounts.deletion.warning')}
        />
        <Text color="onSurfaceVariant">{t('accounts.deletion.consequences')}</Text>
        <Button
          variant="tonal"
          label={t('accounts.deletion.exportFirst')}
          onPress={() => router.navigate('/settings/export')}
        />
        <ReturnKeyProvider form={form} onSubmit={confirmDeletion}>
          <PasswordField
            control={form.control}
            name="password"
            label={t('accounts.fields.password')}
            autoComplete="current-password"
          />
        </ReturnKeyProvider>
      </ScrollBody>
    </Screen>
  );
}
