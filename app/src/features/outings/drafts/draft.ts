import type { Day } from '@kennel/domain/calendar';
import { createEmptyContent, type OutingContent } from '@kennel/domain/outings/content';
import type { ScoredDog } from '@kennel/domain/outings/schemas';
import type { OutingDogView, OutingView } from '@kennel/domain/outings/views';
import type { Refusal } from './refusal.ts';

/** The server's copy that a draft edits. */
export interface DraftBase {
  revision: number;
  /** True for the server-side draft that converting a meet creates. */
  isMeetReport: boolean;
  dogs: ScoredDog[];
  bestDogId: string | null;
}

export type DogIdentity = Pick<OutingDogView, 'display' | 'name'>;

export interface Draft {
  outingId: string;
  draftId: string;
  /** Null until the server is known to hold the outing. */
  base: DraftBase | null;
  content: OutingContent;
  /** By dog id. It still names a dog that leaves the pack while the draft waits. */
  dogIdentities: Record<string, DogIdentity>;
}

export interface StoredDraft extends Draft {
  /** The content as it was when Save was pressed. Only this is ever sent. */
  submission: OutingContent | null;
  /** Whether `content` was edited after `submission`. */
  hasUnsavedChanges: boolean;
  /** Set when the server has refused `submission`, which is then not sent again. */
  refusal: Refusal | null;
}

/** For the author's view, in which no field is hidden. */
export function toContent(outing: OutingView): OutingContent {
  return {
    date: outing.date,
    start: outing.start,
    end: outing.end,
    kind: outing.kind,
    huntName: outing.huntName,
    placeName: outing.placeName ?? null,
    commune: outing.commune ?? null,
    department: outing.department ?? null,
    lat: outing.lat ?? null,
    lon: outing.lon ?? null,
    game: outing.game,
    bag: outing.bag ?? [],
    animalsStarted: outing.animalsStarted ?? null,
    dogs: outing.dogs.flatMap(({ dogId, score }) => (dogId ? [{ dogId, score }] : [])),
    story: outing.story,
    privateNotes: outing.privateNotes ?? null,
    teamId: outing.teamId,
    visibility: outing.visibility,
    hidePlace: outing.hidePlace,
    hideBag: outing.hideBag,
  };
}

export function toDraftBase(outing: OutingView): DraftBase {
  if (outing.revision === undefined)
    throw new Error("A draft needs the author's view of an outing");
  return {
    revision: outing.revision,
    isMeetReport: outing.status === 'draft',
    dogs: toContent(outing).dogs,
    bestDogId: outing.bestDogId,
  };
}

export function createNewDraft(today: Day, createUuid: () => string): Draft {
  return {
    outingId: createUuid(),
    draftId: createUuid(),
    base: null,
    content: createEmptyContent(today),
    dogIdentities: {},
  };
}

export function createEditDraft(outing: OutingView, createUuid: () => string): Draft {
  return {
    outingId: outing.id,
    draftId: createUuid(),
    base: toDraftBase(outing),
    content: toContent(outing),
    dogIdentities: Object.fromEntries(
      outing.dogs.flatMap(({ dogId, display, name }) =>
        dogId ? [[dogId, { display, name }]] : [],
      ),
    ),
  };
}

export function getDogIdentity(draft: Pick<Draft, 'dogIdentities'>, dogId: string): DogIdentity {
  return draft.dogIdentities[dogId] ?? { display: 'deleted', name: null };
}
