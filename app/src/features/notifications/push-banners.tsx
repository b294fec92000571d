import { mdiBellOffOutline, mdiEmailOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useMe } from '@/lib/use-me.ts';
import { Banner } from '@/ui/banner.tsx';
import { usePushPermission } from './use-push-permission.ts';

/** Shown on a phone that lacks the permission, with the way to grant it. */
export function PushOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const { permission, requestPermission } = usePushPermission();
  if (!permission || permission === 'granted') return null;
  const action =
    permission === 'denied' && openSystemSettings
      ? { label: t('notifications.off.openSettings'), onPress: openSystemSettings }
      : { label: t('notifications.off.turnOn'), onPress: requestPermission };
  return (
    <Banner
      tone="gold"
      icon={mdiBellOffOutline}
      title={t('notifications.off.title')}
      message={t('notifications.off.message')}
      action={action}
    />
  );
}

/** Says how reminders reach the user of a browser. Renders nothing on a phone. */
export function BrowserReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const { push } = useDevice();
  const { email, emailConfirmed } = useMe();
  if (push) return null;
  if (emailConfirmed) {
    return <Banner icon={mdiEmailOutline} message={t('notifications.browser.mailed', { email })} />;
  }
  return (
    <Banner
      tone="gold"
      icon={mdiBellOffOutline}
      message={t('notifications.browser.unconfirmed')}
      action={{
        label: t('notifications.browser.confirm'),
        onPress: () => router.navigate('/settings/confirm-email'),
      }}
    />
  );
}
