import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiEyeOffOutline, mdiRefresh } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { ApiError } from '@/lib/api-error.ts';
import { EmptyState } from './empty-state.tsx';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const code = error instanceof ApiError ? error.code : null;
  const action = { label: t('common.retry'), icon: mdiRefresh, onPress: onRetry };

  if (code === 'not_found') {
    return (
      <EmptyState
        tone="neutral"
        icon={mdiEyeOffOutline}
        title={t('errors.not_found')}
        message={t('common.states.notFoundMessage')}
      />
    );
  }
  if (code === 'offline') {
    return (
      <EmptyState
        tone="neutral"
        icon={mdiCloudOffOutline}
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      tone="danger"
      icon={mdiAlertCircleOutline}
      title={t('common.states.errorTitle')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
