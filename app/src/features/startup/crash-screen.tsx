import { mdiAlertCircleOutline, mdiRefresh } from '@mdi/js';
import type { ReactNode } from 'react';
import { reloadApp } from '@/device/reload-app';
import { i18n } from '@/i18n/i18n.ts';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Screen } from '@/ui/screen.tsx';
import { UiProvider } from '@/ui/ui-provider.tsx';

/** Replaces the root layout after a render error, so no provider of the app is above it. */
export function CrashScreen(): ReactNode {
  return (
    <UiProvider>
      <Screen>
        <EmptyState
          tone="danger"
          icon={mdiAlertCircleOutline}
          title={i18n.t('accounts.crash.title')}
          message={i18n.t('accounts.crash.message')}
          action={{ label: i18n.t('accounts.crash.restart'), icon: mdiRefresh, onPress: reloadApp }}
        />
      </Screen>
    </UiProvider>
  );
}
