import type { DogView } from '@kennel/domain/dogs/views';
import { useMemo } from 'react';
import { usePackQuery } from '@/features/dogs/queries.ts';

export type DogsById = ReadonlyMap<string, DogView>;

/** The pack, which is empty until it has loaded. */
export function useDogsById(): DogsById {
  const pack = usePackQuery().data;
  return useMemo(() => new Map(pack?.map((dog) => [dog.id, dog])), [pack]);
}
