import { mdiBellOutline, mdiCogOutline } from '@mdi/js';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Header } from '@/ui/header.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { Screen } from '@/ui/screen.tsx';
import { InboxRow } from './inbox-row.tsx';
import { PushOffBanner } from './push-banners.tsx';
import { useInboxQuery, useMarkReadMutation } from './queries.ts';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inboxQuery = useInboxQuery();
  const { mutate: markRead } = useMarkReadMutation();
  const newestUnreadId = inboxQuery.data?.find(({ isRead }) => !isRead)?.id;

  useFocusEffect(
    useCallback(() => {
      if (newestUnreadId) markRead({ id: newestUnreadId, includesOlder: true });
    }, [newestUnreadId, markRead]),
  );

  const settingsButton = (
    <IconButton
      icon={mdiCogOutline}
      label={t('notifications.settings.open')}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('notifications.title')} actions={settingsButton}>
          <PushOffBanner />
        </Header>
      }
    >
      <PagedList
        query={inboxQuery}
        getKey={({ id }) => id}
        renderItem={(notification) => <InboxRow notification={notification} />}
        empty={
          <EmptyState
            icon={mdiBellOutline}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}
