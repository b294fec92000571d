import { GONE_STATUSES } from '@kennel/domain/dogs/status';
import type { DogView } from '@kennel/domain/dogs/views';

export const PACK_FILTERS = ['mine', 'team', 'resting', 'retired'] as const;

export type PackFilter = (typeof PACK_FILTERS)[number];

/** The pack never holds a teammate's dog that is gone. */
export function isGone(dog: DogView): boolean {
  return dog.isOwn && GONE_STATUSES.includes(dog.status);
}

export const PACK_PREDICATES: Record<PackFilter, (dog: DogView) => boolean> = {
  mine: (dog) => dog.isOwn && (dog.status === 'hunting' || dog.status === 'resting'),
  team: (dog) => !dog.isOwn,
  resting: (dog) => dog.isOwn && dog.status === 'resting',
  retired: (dog) => dog.isOwn && (dog.status === 'retired' || isGone(dog)),
};
