import type { DogView } from '@kennel/domain/dogs/views';
import { mdiCheckAll, mdiPaw, mdiTagOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { Chip } from '@/ui/chip.tsx';
import { areAllSelected, toggleDogs, type DogSelection } from './dog-selection.ts';
import { isPuppy } from './pack-filters.ts';
import { useDogGroupsQuery } from './queries.ts';

/** Chips for a `ChipRow` that select all of `dogs`, the puppies, or a group, in one tap. */
export function GroupChips({
  dogs,
  value,
  onChange,
}: DogSelection & { dogs: DogView[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const groups = useDogGroupsQuery().data ?? [];
  if (dogs.length < 2) return null;

  const offeredIds = dogs.map((dog) => dog.id);
  const shortcuts = [
    {
      id: 'all',
      name: t('dogs.picker.all', { count: dogs.length }),
      icon: mdiCheckAll,
      dogIds: offeredIds,
    },
    {
      id: 'puppies',
      name: t('dogs.picker.puppies'),
      icon: mdiPaw,
      dogIds: dogs.filter((dog) => isPuppy(dog, today)).map((dog) => dog.id),
    },
    ...groups.map((group) => {
      // In the order of `dogs`, because the selection order breaks a tie for best dog.
      const memberIds = new Set(group.dogIds);
      return {
        ...group,
        icon: mdiTagOutline,
        dogIds: offeredIds.filter((id) => memberIds.has(id)),
      };
    }),
  ];
  return shortcuts
    .filter(({ dogIds }) => dogIds.length > 0)
    .map(({ id, name, icon, dogIds }) => (
      <Chip
        key={id}
        role="checkbox"
        icon={icon}
        label={name}
        selected={areAllSelected(value, dogIds)}
        onPress={() => onChange(toggleDogs(value, dogIds))}
      />
    ));
}
