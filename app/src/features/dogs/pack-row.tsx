import type { Day } from '@kennel/domain/calendar';
import type { DogView } from '@kennel/domain/dogs/views';
import type { DogFigures } from '@kennel/domain/seasons/views';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { BestDogBadge, PackRowFigures } from '@/features/seasons/pack-row-figures.tsx';
import { useFormat } from '@/i18n/use-format.ts';
import { ListRow } from '@/ui/list-row.tsx';
import { DogAvatar } from './dog-avatar.tsx';
import { SEX_SYMBOLS } from './dog-labels.ts';
import { hasAge } from './pack-filters.ts';
import { StatusBadge } from './status-badge.tsx';

interface Props {
  dog: DogView;
  today: Day;
  /** Those of the current season, once the dog has been out. */
  figures: DogFigures | undefined;
}

export const PackRow = memo(function PackRow({ dog, today, figures }: Props): ReactNode {
  const { formatAge } = useFormat();
  const age = hasAge(dog) && formatAge(dog.birthDate, today);
  return (
    <ListRow
      leading={<DogAvatar dog={dog} />}
      title={dog.name}
      titleSuffix={[SEX_SYMBOLS[dog.sex], age].filter(Boolean).join('\u00A0')}
      subtitle={[dog.breed, !dog.isOwn && dog.ownerName].filter(Boolean).join(' · ')}
      trailing={figures && <PackRowFigures figures={figures} />}
      onPress={() => router.navigate(`/dogs/${dog.id}`)}
    >
      <StatusBadge dog={dog} />
      {figures && <BestDogBadge figures={figures} />}
    </ListRow>
  );
});
