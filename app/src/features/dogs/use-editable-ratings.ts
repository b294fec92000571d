import type { Ratings } from '@kennel/domain/dogs/aptitudes';
import type { SeasonRatingsView } from '@kennel/domain/dogs/views';
import { useState } from 'react';
import { useSaveRatingsMutation, type RatingChange } from './aptitude-queries.ts';

export const UNRATED: Ratings = {
  speed: null,
  closeWork: null,
  bay: null,
  trailing: null,
  starter: null,
  stamina: null,
};

interface EditableRatings {
  getRatings: (season: number) => Ratings;
  changeRatings: (change: RatingChange) => void;
}

/** Shows each change at once, over the saved ratings, until the last request has settled. */
export function useEditableRatings(
  dogId: string,
  savedSeasons: SeasonRatingsView[],
): EditableRatings {
  const { mutate } = useSaveRatingsMutation(dogId);
  const [pendingChanges, setPendingChanges] = useState<RatingChange[]>([]);

  function getRatings(season: number): Ratings {
    const savedRatings = savedSeasons.find((saved) => saved.season === season) ?? UNRATED;
    return pendingChanges
      .filter((change) => change.season === season)
      .reduce<Ratings>((ratings, change) => ({ ...ratings, ...change.ratings }), savedRatings);
  }

  function changeRatings(change: RatingChange): void {
    setPendingChanges((changes) => [...changes, change]);
    // react-query calls `onSettled` for the latest `mutate` only.
    mutate(change, { onSettled: () => setPendingChanges([]) });
  }

  return { getRatings, changeRatings };
}
