import { mdiTab } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Screen } from '@/ui/screen.tsx';

export function OtherTabScreen({ onTakeOver }: { onTakeOver: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={mdiTab}
        title={t('accounts.otherTab.title')}
        message={t('accounts.otherTab.message')}
        action={{ label: t('accounts.otherTab.useHere'), onPress: onTakeOver }}
      />
    </Screen>
  );
}
