import { mdiEmailAlertOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { Banner } from '@/ui/banner.tsx';

/** Shows the address until it is confirmed, so that a typo is seen. */
export function EmailNotice(): ReactNode {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useMe();
  if (emailConfirmed) return null;
  return (
    <Banner
      tone="gold"
      icon={mdiEmailAlertOutline}
      message={t('accounts.confirmation.notice', { email })}
      action={{
        label: t('accounts.confirmation.submit'),
        onPress: () => router.navigate('/settings/confirm-email'),
      }}
    />
  );
}
