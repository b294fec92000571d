import { mdiSignDirection } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Screen } from '@/ui/screen.tsx';
import { HOME_PATH } from './return-path.ts';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        tone="neutral"
        icon={mdiSignDirection}
        title={t('errors.not_found')}
        message={t('accounts.notFound.message')}
        action={{ label: t('accounts.notFound.home'), onPress: () => router.dismissTo(HOME_PATH) }}
      />
    </Screen>
  );
}
