import type { DogView } from '@kennel/domain/dogs/views';
import { findBestDogId, haveSameScores } from '@kennel/domain/outings/best-dog';
import type { OutingContent } from '@kennel/domain/outings/content';
import { getSeason } from '@kennel/domain/season';
import { useMemo } from 'react';
import { usePackQuery } from '@/features/dogs/queries.ts';
import type { DraftBase } from './draft.ts';

export type DogsById = ReadonlyMap<string, DogView>;

export function useDogsById(): DogsById {
  const pack = usePackQuery().data;
  return useMemo(() => new Map(pack?.map((dog) => [dog.id, dog])), [pack]);
}

/** The best dog that the server will record for `content`. */
export function predictBestDogId(
  { dogs, date }: OutingContent,
  base: DraftBase | null,
  dogsById: DogsById,
): string | null {
  if (base && haveSameScores(dogs, base.dogs)) return base.bestDogId;
  const season = getSeason(date);
  return findBestDogId(dogs, (dogId) => dogsById.get(dogId)?.staminaBySeason[season]);
}
