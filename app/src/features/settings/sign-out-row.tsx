import { mdiLogout } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutMutation } from '@/features/accounts/queries.ts';
import { usePendingUploads } from '@/features/media/uploads/use-upload-queue.ts';
import { useDrafts } from '@/features/outings/drafts/outbox-context.ts';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOutMutation = useSignOutMutation();
  const draftCount = useDrafts().length;
  const uploadCount = usePendingUploads().length;

  async function confirmSignOut(): Promise<void> {
    const warnings = [
      draftCount > 0 && t('accounts.signOut.drafts', { count: draftCount }),
      uploadCount > 0 && t('accounts.signOut.uploads', { count: uploadCount }),
    ].filter(Boolean);
    const isConfirmed = await confirm({
      title: t('accounts.signOut.question'),
      message: warnings.join('\n\n') || t('accounts.signOut.message'),
      destructive: warnings.length > 0,
      confirmLabel: t('accounts.signOut.action'),
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return (
    <SettingsRow
      icon={mdiLogout}
      title={t('accounts.signOut.action')}
      trailing={null}
      disabled={signOutMutation.isPending}
      onPress={confirmSignOut}
    />
  );
}
