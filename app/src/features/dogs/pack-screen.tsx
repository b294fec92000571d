import { matchesSearch } from '@kennel/domain/text';
import {
  mdiAccountGroup,
  mdiDog,
  mdiFileTableOutline,
  mdiHomeHeart,
  mdiMagnify,
  mdiSleep,
  mdiTagMultipleOutline,
} from '@mdi/js';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailNotice } from '@/features/accounts/email-notice.tsx';
import { usePrefetchDogPhotos } from '@/features/media/use-photo.ts';
import { useCurrentSeasonFigures } from '@/features/seasons/queries.ts';
import { useMe } from '@/lib/use-me.ts';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus.ts';
import { useToday } from '@/lib/use-today.ts';
import { Button } from '@/ui/button.tsx';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { List } from '@/ui/list.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { TabHeader } from '@/ui/tab-header.tsx';
import { isReadyToHunt, PACK_FILTERS, PACK_PREDICATES, type PackFilter } from './pack-filters.ts';
import { PackRow } from './pack-row.tsx';
import { PACK_KEY, usePackQuery } from './queries.ts';

const EMPTY_STATE_ICONS = {
  first: mdiDog,
  mine: mdiDog,
  team: mdiAccountGroup,
  resting: mdiSleep,
  retired: mdiHomeHeart,
  search: mdiMagnify,
};

export function PackScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { emailConfirmed } = useMe();
  const packQuery = usePackQuery();
  const figuresByDogId = useCurrentSeasonFigures();
  useRefetchOnFocus(PACK_KEY);
  usePrefetchDogPhotos(packQuery.data);
  const [selectedFilter, setSelectedFilter] = useState<PackFilter>();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());

  const pack = packQuery.data ?? [];
  const hasOnlySharedDogs = pack.length > 0 && pack.every(PACK_PREDICATES.team);
  const filter = selectedFilter ?? (hasOnlySharedDogs ? 'team' : 'mine');
  // Deferred so that the chip updates before the rows render.
  const listFilter = useDeferredValue(filter);
  // A search covers every filter, so that a dog is found whatever its status.
  const dogs = pack.filter(
    search ? (dog) => matchesSearch(dog.name, search) : PACK_PREDICATES[listFilter],
  );
  const listKind = search ? 'search' : listFilter;
  const emptyKind = pack.length === 0 ? 'first' : listKind;

  const ownDogs = pack.filter(PACK_PREDICATES.mine);
  // Retired dogs are still in the kennel, so they count here as they do in Care.
  const retiredCount = pack.filter((dog) => dog.isOwn && dog.status === 'retired').length;
  const summary = [
    t('dogs.dogCount', { count: ownDogs.length + retiredCount }),
    t('dogs.pack.readyCount', { count: ownDogs.filter((dog) => isReadyToHunt(dog, today)).length }),
    ...(retiredCount > 0 ? [t('dogs.pack.retiredCount', { count: retiredCount })] : []),
  ].join(' · ');

  const offersImport = listKind === 'mine';
  const importAction = {
    icon: mdiFileTableOutline,
    label: t('transfer.import.fromSpreadsheet'),
    onPress: () => router.navigate('/dogs/import'),
  };

  const header = (
    <TabHeader title={t('common.tabs.pack')} subtitle={ownDogs.length > 0 ? summary : undefined}>
      {pack.length > 0 && (
        <Row>
          <Column fill>
            <SearchField
              label={t('dogs.searchByName')}
              defaultValue={searchText}
              onChangeText={setSearchText}
            />
          </Column>
          <Button
            variant="tonal"
            icon={mdiTagMultipleOutline}
            label={t('dogs.groups.title')}
            onPress={() => router.navigate('/dog-groups')}
          />
        </Row>
      )}
      {pack.length > 0 && !search && (
        <ChipGroup
          scroll
          label={t('dogs.pack.filterLabel')}
          options={PACK_FILTERS.map((value) => ({ value, label: t(`dogs.pack.filters.${value}`) }))}
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <QueryView query={packQuery}>
        {() => (
          <List
            key={listKind}
            items={dogs}
            getKey={(dog) => dog.id}
            renderItem={(dog) => (
              <PackRow dog={dog} today={today} figures={figuresByDogId.get(dog.id)} />
            )}
            onRefresh={packQuery.refetch}
            header={!emailConfirmed && <EmailNotice />}
            footer={offersImport && dogs.length > 0 && <Button variant="text" {...importAction} />}
            empty={
              <EmptyState
                icon={EMPTY_STATE_ICONS[emptyKind]}
                title={t(`dogs.empty.${emptyKind}.title`)}
                message={t(`dogs.empty.${emptyKind}.message`)}
                action={offersImport ? importAction : undefined}
              />
            }
          />
        )}
      </QueryView>
      <FloatingAction label={t('dogs.addDog')} onPress={() => router.navigate('/dogs/new')} />
    </Screen>
  );
}
