import type { Day } from '../calendar.ts';

export const DOG_STATUSES = ['hunting', 'resting', 'retired', 'rehomed', 'dead'] as const;

export type DogStatus = (typeof DOG_STATUSES)[number];

/** A dog with one of these keeps its name in history, leaves the pickers and gets no reminders. */
export const GONE_STATUSES: readonly DogStatus[] = ['rehomed', 'dead'];

export interface StatusFields {
  status: DogStatus;
  /** The last day of rest, or null for a rest with no planned end. */
  restingUntil: Day | null;
}

/** A rest ends by itself after its last day, and only a resting dog has such a day. */
export function getCurrentStatus({ status, restingUntil }: StatusFields, today: Day): StatusFields {
  if (status !== 'resting') return { status, restingUntil: null };
  const isRestOver = restingUntil !== null && restingUntil < today;
  return isRestOver ? { status: 'hunting', restingUntil: null } : { status, restingUntil };
}
