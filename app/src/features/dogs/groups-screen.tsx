import { mdiTagMultipleOutline, mdiTagOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { Header } from '@/ui/header.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { isGone } from './pack-filters.ts';
import { useDogGroupsQuery, usePackQuery } from './queries.ts';

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const groupsQuery = useDogGroupsQuery();
  const pack = usePackQuery().data ?? [];
  const goneIds = new Set(pack.filter(isGone).map((dog) => dog.id));
  return (
    <Screen header={<Header title={t('dogs.groups.title')} />}>
      <QueryView query={groupsQuery}>
        {(groups) => (
          <List
            items={groups}
            getKey={(group) => group.id}
            onRefresh={groupsQuery.refetch}
            empty={
              <EmptyState
                icon={mdiTagMultipleOutline}
                title={t('dogs.empty.groups.title')}
                message={t('dogs.empty.groups.message')}
              />
            }
            renderItem={({ id, name, dogIds }) => (
              <ListRow
                leading={<IconDisc icon={mdiTagOutline} />}
                title={name}
                subtitle={t('dogs.dogCount', {
                  count: dogIds.filter((dogId) => !goneIds.has(dogId)).length,
                })}
                onPress={() => router.navigate(`/dog-groups/${id}`)}
              />
            )}
          />
        )}
      </QueryView>
      <FloatingAction
        label={t('dogs.groups.add')}
        onPress={() => router.navigate('/dog-groups/new')}
      />
    </Screen>
  );
}
