import type { UserSummary } from '../accounts/views.ts';
import type { Day } from '../calendar.ts';
import type { MediaView } from '../media/views.ts';
import type { Daylight } from '../places/daylight.ts';
import type { Place } from '../places/views.ts';
import type { Weather } from '../weather.ts';
import type { BagItem, OutingKind, Visibility } from './schemas.ts';

export interface OutingDogView {
  display: 'named' | 'teammate' | 'former' | 'deleted';
  /** Null when the dog is not named, except for the author, whose edits keep the row. */
  dogId: string | null;
  name: string | null;
  breed: string | null;
  photoUrl: string | null;
  score: number | null;
  isBest: boolean;
}

/** With `hidePlace`, these keys are absent for everyone but the author. */
export interface WhereaboutsView {
  placeName: string | null;
  commune: string | null;
  department: string | null;
  lat: number | null;
  lon: number | null;
  weather: Weather | null;
  /** The zone of `start` and `end`, in which `daylight` is displayed. */
  timeZone: string;
}

/** What every view of an outing holds. */
export interface OutingOverview {
  id: string;
  authorId: string;
  author: UserSummary;
  isAuthor: boolean;
  teamName: string | null;
  kind: OutingKind;
  date: Day;
  game: string | null;
  visibility: Visibility;
  media: MediaView[];
  /** With `hidePlace`, absent for everyone but the author. */
  placeName?: string | null;
  /** With `hideBag`, absent for everyone but the author. */
  bag?: BagItem[];
}

export interface OutingSummary extends OutingOverview, Partial<WhereaboutsView> {
  teamId: string | null;
  huntName: string | null;
  start: string | null;
  end: string | null;
  hidePlace: boolean;
  hideBag: boolean;
  publishedAt: string | null;
  /** Absent when `bag` is. */
  animalsStarted?: number | null;
  /** For the author only: `weatherPending` would reveal that a hidden place has coordinates. */
  status?: 'draft' | 'saved' | 'weatherPending';
}

/** An outing in a feed, with only what its card displays. */
export interface FeedCardView extends OutingOverview {
  storyExcerpt: string | null;
  dogCount: number;
  bestDog: Pick<OutingDogView, 'display' | 'name'> | null;
}

/** An outing in the logbook, with enough to replace its detail when offline. */
export interface OutingCardView extends FeedCardView, OutingSummary {
  bestDog: OutingDogView | null;
}

/** These keys are absent for everyone but the author. */
interface AuthorOnlyView {
  revision: number;
  /** The client draft that wrote this revision, by which a client recognises its own write. */
  draftId: string | null;
  privateNotes: string | null;
  isTakenDown: boolean;
}

export interface OutingView extends OutingSummary, Partial<AuthorOnlyView> {
  /** Absent when the place is hidden. */
  daylight?: Daylight | null;
  story: string | null;
  /** In selection order. */
  dogs: OutingDogView[];
  bestDogId: string | null;
}

/** What the editor offers from the user's own outings, most recent first. */
export interface OutingSuggestions {
  lastOuting: OutingView | null;
  places: Place[];
  games: string[];
  huntNames: string[];
}

/** The values that occur in the user's list of outings. */
export interface OutingFilterOptions {
  seasons: { season: number; outingCount: number }[];
  games: string[];
}
