import { mdiCloudOffOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ApiError } from '@/lib/api-error.ts';
import { useIsOnline } from '@/lib/use-is-online.ts';
import { Banner } from '@/ui/banner.tsx';
import { useHasWriteError, useOutbox } from './outbox-context.ts';

/** Says why queued outings are still on the phone. Renders nothing until a send has failed. */
export function QueueBanner(): ReactNode {
  const { t } = useTranslation();
  const { sender } = useOutbox();
  const { error } = useStore(sender.state);
  const isOnline = useIsOnline();
  const hasWriteError = useHasWriteError();
  if (hasWriteError) return <Banner tone="danger" message={t('outings.drafts.writeFailed')} />;
  if (isOnline && error === null) return null;

  const isOffline = !isOnline || (error instanceof ApiError && error.code === 'offline');
  return (
    <Banner
      icon={mdiCloudOffOutline}
      title={t(isOffline ? 'outings.drafts.offline' : 'outings.drafts.unavailable')}
      message={t('outings.drafts.sendsItself')}
      action={isOnline ? { label: t('common.retry'), onPress: sender.run } : undefined}
    />
  );
}
