import { mdiLogout } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutMutation } from '@/features/accounts/queries.ts';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOutMutation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('accounts.signOut.question'),
      message: t('accounts.signOut.message'),
      confirmLabel: t('accounts.signOut.action'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <SettingsRow
      icon={mdiLogout}
      title={t('accounts.signOut.action')}
      trailing={null}
      disabled={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
