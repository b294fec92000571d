import { countMonthsBetween, type Day } from '@kennel/domain/calendar';
import { GONE_STATUSES } from '@kennel/domain/dogs/status';
import type { DogView } from '@kennel/domain/dogs/views';

const PUPPY_AGE_MONTHS = 6;

export const PACK_FILTERS = ['mine', 'team', 'resting', 'retired'] as const;

export type PackFilter = (typeof PACK_FILTERS)[number];

/** The pack never holds a teammate's dog that is gone. */
export function isGone(dog: DogView): boolean {
  return dog.isOwn && GONE_STATUSES.includes(dog.status);
}

/** No date of death is kept, so a dead dog's age is unknown. */
export function hasAge(dog: DogView): dog is DogView & { birthDate: Day } {
  return dog.birthDate !== null && !(dog.isOwn && dog.status === 'dead');
}

/** A puppy has the status `hunting` by default, but is too young to go out with the pack. */
export function isPuppy({ birthDate }: DogView, day: Day): boolean {
  return birthDate !== null && countMonthsBetween(birthDate, day) < PUPPY_AGE_MONTHS;
}

export function isReadyToHunt(dog: DogView, today: Day): boolean {
  return dog.isAvailable && !isPuppy(dog, today);
}

export const PACK_PREDICATES: Record<PackFilter, (dog: DogView) => boolean> = {
  mine: (dog) => dog.isOwn && (dog.status === 'hunting' || dog.status === 'resting'),
  team: (dog) => !dog.isOwn,
  resting: (dog) => dog.isOwn && dog.status === 'resting',
  retired: (dog) => dog.isOwn && (dog.status === 'retired' || isGone(dog)),
};
