import type { Day } from '../calendar.ts';
import type { Ratings } from './aptitudes.ts';
import type { Sex } from './schemas.ts';
import type { StatusFields } from './status.ts';

interface CommonDogView {
  id: string;
  ownerId: string;
  name: string;
  sex: Sex;
  breed: string | null;
  birthDate: Day | null;
  specialty: string | null;
  studbookNo: string | null;
  photoUrl: string | null;
  /** Whether the dog can hunt today. */
  isAvailable: boolean;
  /** The viewer's teams that the dog is shared with. */
  teamIds: string[];
  /** Lets the outing editor break a tie for best dog offline. */
  staminaBySeason: Record<string, number>;
}

export interface OwnDogView extends CommonDogView, StatusFields {
  isOwn: true;
  chip: string | null;
  tattoo: string | null;
  certificateUrl: string | null;
}

interface SharedDogView extends CommonDogView {
  isOwn: false;
  ownerName: string;
}

export type DogView = OwnDogView | SharedDogView;

export interface SeasonRatingsView extends Ratings {
  season: number;
}

export interface DogGroupView {
  id: string;
  name: string;
  dogIds: string[];
}
