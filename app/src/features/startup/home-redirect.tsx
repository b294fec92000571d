import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { useSuggestionsQuery } from '@/features/outings/queries.ts';
import { HOME_PATH } from './return-path.ts';

/** A hunter who logs outings without any dog starts on those. Only cached data decides it. */
export function HomeRedirect(): ReactNode {
  const hasNoDog = usePackQuery().data?.length === 0;
  const lastOuting = useSuggestionsQuery().data?.lastOuting;
  return <Redirect href={hasNoDog && lastOuting ? '/outings' : HOME_PATH} />;
}
