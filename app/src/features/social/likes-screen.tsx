import { mdiHeartOutline } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { Header } from '@/ui/header.tsx';
import { PagedList } from '@/ui/paged-list.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useLikesQuery } from './hunter-queries.ts';
import { HunterRow } from './hunter-row.tsx';

export function LikesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<Header title={t('social.likes.title')} />}>
      <PagedList
        query={useLikesQuery(id)}
        getKey={(hunter) => hunter.id}
        renderItem={(hunter) => <HunterRow hunter={hunter} />}
        empty={<EmptyState icon={mdiHeartOutline} title={t('social.likes.emptyTitle')} />}
      />
    </Screen>
  );
}
