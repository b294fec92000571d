import type { DogView } from '@kennel/domain/dogs/views';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge.tsx';
import { useStatusLabel } from './dog-labels.ts';
import { PACK_PREDICATES } from './pack-filters.ts';

function UnavailableBadge({ dog }: { dog: DogView }): ReactNode {
  const label = useStatusLabel(dog);
  return <Badge label={label} tone={PACK_PREDICATES.resting(dog) ? 'danger' : 'neutral'} />;
}

/** Says why a dog cannot hunt; renders nothing for one that can. */
export function StatusBadge({ dog }: { dog: DogView }): ReactNode {
  return !dog.isAvailable && <UnavailableBadge dog={dog} />;
}
