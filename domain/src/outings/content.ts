import type { Day } from '../calendar.ts';
import type { FieldErrors } from '../errors.ts';
import type { BagItem, OutingInput, ScoredDog } from './schemas.ts';

type OutingChanges = Omit<OutingInput, 'revision' | 'draftId'>;

/** Everything that the author enters. */
export interface OutingContent extends Required<OutingChanges> {
  bag: BagItem[];
  /** In selection order. */
  dogs: ScoredDog[];
}

export function createEmptyContent(date: Day): OutingContent {
  return {
    date,
    start: null,
    end: null,
    kind: 'hunt',
    huntName: null,
    placeName: null,
    commune: null,
    department: null,
    lat: null,
    lon: null,
    game: null,
    bag: [],
    animalsStarted: null,
    dogs: [],
    story: null,
    privateNotes: null,
    teamId: null,
    visibility: 'private',
    hidePlace: false,
    hideBag: false,
  };
}

export function applyChanges(content: OutingContent, changes: OutingChanges): OutingContent {
  const merged = { ...content, ...changes };
  return { ...merged, bag: merged.bag ?? [], dogs: merged.dogs ?? [] };
}

/** Checks the rules that span several fields, which a partial update alone cannot show. */
export function findContentErrors({ start, end, lat, lon, dogs }: OutingContent): FieldErrors {
  const errors: FieldErrors = {};
  if (start !== null && end !== null && end <= start) errors.end = { code: 'end_before_start' };
  if (lat === null && lon !== null) errors.lat = { code: 'required' };
  if (lon === null && lat !== null) errors.lon = { code: 'required' };
  if (new Set(dogs.map((dog) => dog.dogId)).size < dogs.length) {
    errors.dogs = { code: 'duplicate_dog' };
  }
  return errors;
}
