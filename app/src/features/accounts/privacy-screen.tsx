import { mdiInformationOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card.tsx';
import { Header } from '@/ui/header.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { Text } from '@/ui/text.tsx';
import { ContactRow } from './contact-row.tsx';

const SECTIONS = ['stored', 'visibility', 'location', 'recipients', 'device', 'rights'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('accounts.privacy.title')} />}>
      <ScrollBody>
        <Card tone="primary">
          <Text variant="strong" color="onPrimaryContainer">
            {t('accounts.privacy.summary')}
          </Text>
        </Card>
        {SECTIONS.map((section) => (
          <Card key={section}>
            <SectionTitle title={t(`accounts.privacy.${section}.title`)} />
            <Text>{t(`accounts.privacy.${section}.text`)}</Text>
          </Card>
        ))}
        <RowGroup>
          <ContactRow />
          <SettingsRow
            icon={mdiInformationOutline}
            title={t('accounts.credits.title')}
            onPress={() => router.navigate('/credits')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
