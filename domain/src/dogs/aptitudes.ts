export const APTITUDES = ['speed', 'closeWork', 'bay', 'trailing', 'starter', 'stamina'] as const;

type Aptitude = (typeof APTITUDES)[number];

/** `null` is unrated, which is not 0. */
export type Ratings = Record<Aptitude, number | null>;

export const MAX_RATING = 5;

export const FIRST_RATED_SEASON = 1990;
