import type { ReactNode } from 'react';
import { useDogGroupsQuery, usePackQuery } from '@/features/dogs/queries.ts';
import { useTeamsQuery } from '@/features/teams/queries.ts';
import { useSuggestionsQuery } from '../queries.ts';

/** Keeps the editor's data cached, so that it works offline even if it was never opened online. */
export function EditorDataLoader(): ReactNode {
  usePackQuery();
  useDogGroupsQuery();
  useTeamsQuery();
  useSuggestionsQuery();
  return null;
}
