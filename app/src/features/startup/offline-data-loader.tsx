import type { ReactNode } from 'react';
import { useCareLogQuery, useLatestCareQuery, useRemindersQuery } from '@/features/care/queries.ts';
import { useDogGroupsQuery, usePackQuery } from '@/features/dogs/queries.ts';
import {
  useLatestOutingsQuery,
  useOutingsQuery,
  useSuggestionsQuery,
} from '@/features/outings/queries.ts';
import { useSavedPlacesQuery } from '@/features/places/queries.ts';
import { useTeamsQuery } from '@/features/teams/queries.ts';
import { AfterPaint } from '@/ui/after-paint.tsx';

function OfflineQueries(): null {
  usePackQuery();
  useDogGroupsQuery();
  useTeamsQuery();
  useSuggestionsQuery();
  useSavedPlacesQuery();
  useOutingsQuery({});
  useLatestOutingsQuery();
  useRemindersQuery();
  useCareLogQuery();
  useLatestCareQuery();
  return null;
}

/** Caches the data of the outing editor and of the main tabs, even if they are never opened online. */
export function OfflineDataLoader(): ReactNode {
  return (
    <AfterPaint>
      <OfflineQueries />
    </AfterPaint>
  );
}
