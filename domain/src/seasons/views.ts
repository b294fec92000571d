import type { Day } from '../calendar.ts';
import type { BagItem, OutingKind } from '../outings/schemas.ts';

export interface PeriodTotals {
  outingCount: number;
  /** Over the outings that have both a start and an end. */
  minuteCount: number;
  /** Largest count first. */
  bag: BagItem[];
}

interface MonthTotals extends PeriodTotals {
  firstDay: Day;
}

export interface PlaceTotals {
  name: string;
  commune: string | null;
  department: string | null;
  outingCount: number;
  bag: BagItem[];
}

export interface SeasonTotals extends PeriodTotals {
  season: number;
  startedCount: number;
  /** July to June. */
  months: MonthTotals[];
  /** Most visited first. */
  places: PlaceTotals[];
  /** Outings whose place or bag is hidden from the viewer, and so left out of these totals. */
  partlyHiddenCount: number;
}

export interface SeasonReview {
  current: SeasonTotals;
  previous: SeasonTotals;
  /** The earliest season with an outing, or null when there is none. */
  firstSeason: number | null;
}

export interface DogFigures {
  /** Unscored outings included. */
  outingCount: number;
  /** Over the scored outings, or null when there is none. */
  meanScore: number | null;
  bestDogCount: number;
}

/** A row of the table of the pack. */
export interface PackDogFigures extends DogFigures {
  dogId: string;
  name: string;
  /** The last scores of the season, oldest first. */
  recentScores: number[];
  /** Up to the end of the season. A team's table looks at that season only. */
  lastOutOn: Day | null;
}

export interface DogSeasonFigures extends DogFigures {
  season: number;
}

export interface DogOutingView {
  date: Day;
  score: number | null;
  /** Null for an outing that the dog's owner can no longer see. */
  outing: {
    id: string;
    kind: OutingKind;
    game: string | null;
    /** Null when it is hidden. */
    placeName: string | null;
    isBestDog: boolean;
  } | null;
}
