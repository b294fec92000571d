import { mdiBellCheckOutline, mdiClockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useTimeZoneNames } from '@/features/accounts/use-time-zone-names.ts';
import { useEditableMe } from '@/lib/use-me.ts';
import { Banner } from '@/ui/banner.tsx';
import { Header } from '@/ui/header.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { BrowserReminderBanner, PushOffBanner } from './push-banners.tsx';
import { useDeviceRegistration } from './use-device-registration.ts';
import { usePushPermission } from './use-push-permission.ts';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const { me, updateMe } = useEditableMe();
  const timeZone = useTimeZoneNames()[me.timeZone] ?? me.timeZone;
  const { permission } = usePushPermission();
  const registration = useDeviceRegistration();

  return (
    <Screen header={<Header title={t('notifications.title')} />}>
      <ScrollBody>
        <PushOffBanner />
        {permission === 'granted' && registration.isLoadingError && (
          <Banner
            tone="gold"
            message={t('notifications.settings.unregistered')}
            action={{ label: t('common.retry'), onPress: registration.refetch }}
          />
        )}
        <BrowserReminderBanner />
        <RowGroup>
          {permission === 'granted' && (
            <SettingsRow
              icon={mdiBellCheckOutline}
              title={t('notifications.settings.on')}
              subtitle={t('notifications.settings.onHint')}
              onPress={openSystemSettings ?? undefined}
            />
          )}
          <SettingsRow
            icon={mdiClockOutline}
            title={t('notifications.settings.reminders')}
            subtitle={t('notifications.settings.remindersHint', { timeZone })}
          />
        </RowGroup>
        <RowGroup>
          <SwitchRow
            label={t('notifications.settings.social')}
            hint={t('notifications.settings.socialHint')}
            value={me.allowsSocialPush}
            onChange={(allowsSocialPush) => updateMe({ allowsSocialPush })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
