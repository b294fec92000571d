import { mdiLifebuoy } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { useOperatorQuery } from './queries.ts';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const { openUrl, showToast } = useDevice();
  const { data: operator, error, refetch } = useOperatorQuery();

  function composeMail(address: string): Promise<void> {
    return openUrl(`mailto:${address}`).catch(() => showToast(t('accounts.noMailApp'), 'error'));
  }

  return (
    <SettingsRow
      icon={mdiLifebuoy}
      title={t('accounts.contact')}
      subtitle={operator?.contactEmail ?? (error ? getErrorMessage(error) : t('common.loading'))}
      onPress={() => (operator ? composeMail(operator.contactEmail) : refetch())}
    />
  );
}
