import type { Day, DayRange } from '../calendar.ts';
import type { BreedingEvent } from './events.ts';
import type { Band, BreedingAlert } from './periods.ts';
import type { Puppy } from './schemas.ts';

export interface BreedingEventView extends BreedingEvent {
  id: string;
  sireId: string | null;
  sireName: string | null;
  puppies: Puppy[];
}

export interface BreedingView {
  /** Oldest first, as are `bands` and `alerts`. */
  events: BreedingEventView[];
  bands: Band[];
  /** Listed even when muted, and for past cycles too. */
  alerts: BreedingAlert[];
  nextHeat: Day | null;
  /** An interval between two heats that is long enough to hide another. */
  missedHeat: DayRange | null;
  isMuted: boolean;
}
