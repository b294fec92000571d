import { mdiFileTableOutline, mdiTrayArrowDown } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/row-group.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';

export function TransferSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('transfer.settingsTitle')} />
      <RowGroup>
        <SettingsRow
          icon={mdiFileTableOutline}
          title={t('transfer.import.title')}
          onPress={() => router.navigate('/dogs/import')}
        />
        <SettingsRow
          icon={mdiTrayArrowDown}
          title={t('transfer.export.title')}
          onPress={() => router.navigate('/settings/export')}
        />
      </RowGroup>
    </>
  );
}
