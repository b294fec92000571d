import type { DogView } from '@kennel/domain/dogs/views';
import { matchesSearch } from '@kennel/domain/text';
import { mdiMagnify } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { CheckRow } from '@/ui/check-row.tsx';
import { ChipRow } from '@/ui/chip-row.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { List } from '@/ui/list.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { DogAvatar } from './dog-avatar.tsx';
import { toggleDogs, type DogSelection } from './dog-selection.ts';
import { GroupChips } from './group-chips.tsx';
import { StatusBadge } from './status-badge.tsx';

interface Props extends DogSelection {
  dogs: DogView[];
  onClose: () => void;
}

export function DogChecklistSheet({ dogs, value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <BottomSheet
      visible
      layout="list"
      title={t('dogs.picker.selectedCount', { count: value.length })}
      onClose={onClose}
      controls={
        <>
          <SearchField label={t('dogs.searchByName')} onChangeText={setSearch} />
          <ChipRow scroll>
            <GroupChips dogs={dogs} value={value} onChange={onChange} />
          </ChipRow>
        </>
      }
      footer={<Button variant="main" label={t('common.done')} onPress={onClose} />}
    >
      <List
        items={search ? dogs.filter((dog) => matchesSearch(dog.name, search)) : dogs}
        getKey={(dog) => dog.id}
        empty={<EmptyState icon={mdiMagnify} title={t('dogs.empty.search.title')} />}
        renderItem={(dog) => (
          <CheckRow
            leading={<DogAvatar dog={dog} size={36} />}
            title={dog.name}
            checked={value.includes(dog.id)}
            onPress={() => onChange(toggleDogs(value, [dog.id]))}
          >
            <StatusBadge dog={dog} />
          </CheckRow>
        )}
      />
    </BottomSheet>
  );
}
