import { findBestDogId, haveSameScores } from '@kennel/domain/outings/best-dog';
import type { OutingContent } from '@kennel/domain/outings/content';
import { getSeason } from '@kennel/domain/season';
import type { DogsById } from '../dogs-by-id.ts';
import type { DraftBase } from './draft.ts';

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
