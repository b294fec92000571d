import type { Day } from '../calendar.ts';
import { getCurrentStatus, type StatusFields } from '../dogs/status.ts';

export interface UsualDogCandidate extends StatusFields {
  id: string;
  isInLastReply: boolean;
  isInLastOuting: boolean;
  isShared: boolean;
}

/** From the best predictor to the weakest. The first that matches a dog decides. */
const USUAL_DOG_CRITERIA: ((dog: UsualDogCandidate) => boolean)[] = [
  (dog) => dog.isInLastReply,
  (dog) => dog.isShared && dog.isInLastOuting,
  (dog) => dog.isShared,
  (dog) => dog.isInLastOuting,
];

/** Predicts which of `dogs` their owner brings, among those that can hunt on `meetDate`. */
export function chooseUsualDogIds(dogs: UsualDogCandidate[], meetDate: Day): string[] {
  const availableDogs = dogs.filter((dog) => getCurrentStatus(dog, meetDate).status === 'hunting');
  const criterion = USUAL_DOG_CRITERIA.find((matches) => availableDogs.some(matches));
  return criterion ? availableDogs.filter(criterion).map((dog) => dog.id) : [];
}
