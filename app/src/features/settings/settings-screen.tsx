import {
  mdiAccountRemoveOutline,
  mdiBellOutline,
  mdiEmailOutline,
  mdiInformationOutline,
  mdiKeyOutline,
  mdiMapMarkerStarOutline,
  mdiShieldLockOutline,
} from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/features/accounts/contact-row.tsx';
import { EmailNotice } from '@/features/accounts/email-notice.tsx';
import { CommunitySettings } from '@/features/social/community-settings.tsx';
import { TransferSettings } from '@/features/transfer/transfer-settings.tsx';
import { useMe } from '@/lib/use-me.ts';
import { Avatar } from '@/ui/avatar.tsx';
import { Header } from '@/ui/header.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { LanguageRow } from './language-row.tsx';
import { SignOutRow } from './sign-out-row.tsx';
import { TimeZoneRow } from './time-zone-row.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen header={<Header title={t('common.settings')} />}>
      <ScrollBody>
        <EmailNotice />
        <RowGroup>
          <ListRow
            title={me.displayName ?? ''}
            subtitle={`@${me.handle}`}
            leading={<Avatar name={me.displayName ?? ''} />}
            onPress={() => router.navigate('/settings/profile')}
          />
          <SettingsRow
            icon={mdiEmailOutline}
            title={t('accounts.fields.email')}
            subtitle={me.email}
            onPress={() => router.navigate('/settings/email')}
          />
          <SettingsRow
            icon={mdiKeyOutline}
            title={t('accounts.fields.password')}
            onPress={() => router.navigate('/settings/password')}
          />
        </RowGroup>

        <SectionTitle title={t('accounts.settings.preferences')} />
        <RowGroup>
          <LanguageRow />
          <TimeZoneRow />
          <SettingsRow
            icon={mdiBellOutline}
            title={t('notifications.title')}
            onPress={() => router.navigate('/settings/notifications')}
          />
          <SettingsRow
            icon={mdiMapMarkerStarOutline}
            title={t('places.saved')}
            onPress={() => router.navigate('/settings/places')}
          />
        </RowGroup>

        <CommunitySettings />
        <TransferSettings />

        <SectionTitle title={t('accounts.settings.about')} />
        <RowGroup>
          <SettingsRow
            icon={mdiShieldLockOutline}
            title={t('accounts.privacy.title')}
            onPress={() => router.navigate('/privacy')}
          />
          <SettingsRow
            icon={mdiInformationOutline}
            title={t('accounts.credits.title')}
            onPress={() => router.navigate('/credits')}
          />
          <ContactRow />
        </RowGroup>

        <RowGroup>
          <SignOutRow />
          <SettingsRow
            icon={mdiAccountRemoveOutline}
            title={t('accounts.deletion.title')}
            titleColor="error"
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
