import type { DogView } from '@kennel/domain/dogs/views';
import { matchesSearch } from '@kennel/domain/text';
import { mdiMagnify } from '@mdi/js';
import { memo, useCallback, useState, type ReactNode } from 'react';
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

interface RowProps {
  dog: DogView;
  checked: boolean;
  onToggle: (dogId: string) => void;
}

const ChecklistRow = memo(function ChecklistRow({ dog, checked, onToggle }: RowProps): ReactNode {
  return (
    <CheckRow
      leading={<DogAvatar dog={dog} size={36} />}
      title={dog.name}
      checked={checked}
      onPress={() => onToggle(dog.id)}
    >
      <StatusBadge dog={dog} />
    </CheckRow>
  );
});

/** Reports the selection when it closes, so that a toggle does not render the form behind it. */
export function DogChecklistSheet({ dogs, value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState([...value]);
  const toggleDog = useCallback(
    (dogId: string) => setSelectedIds((ids) => toggleDogs(ids, [dogId])),
    [],
  );

  function applyAndClose(): void {
    onChange(selectedIds);
    onClose();
  }

  return (
    <BottomSheet
      visible
      layout="list"
      title={
        selectedIds.length > 0
          ? t('dogs.picker.selectedCount', { count: selectedIds.length })
          : t('dogs.picker.choose')
      }
      onClose={applyAndClose}
      controls={
        <>
          <SearchField label={t('dogs.searchByName')} onChangeText={setSearch} />
          <ChipRow scroll>
            <GroupChips dogs={dogs} value={selectedIds} onChange={setSelectedIds} />
          </ChipRow>
        </>
      }
      footer={<Button variant="main" label={t('common.done')} onPress={applyAndClose} />}
    >
      <List
        items={search ? dogs.filter((dog) => matchesSearch(dog.name, search)) : dogs}
        getKey={(dog) => dog.id}
        empty={<EmptyState icon={mdiMagnify} title={t('dogs.empty.search.title')} />}
        renderItem={(dog) => (
          <ChecklistRow dog={dog} checked={selectedIds.includes(dog.id)} onToggle={toggleDog} />
        )}
      />
    </BottomSheet>
  );
}
