import type { OutingContent } from '@kennel/domain/outings/content';
import { collectRecentValues, type RecentValues } from '@kennel/domain/outings/recent-values';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { toContent } from '../drafts/draft.ts';
import { useOutbox } from '../drafts/outbox-context.ts';
import { useSuggestionsQuery } from '../queries.ts';

interface Suggestions extends RecentValues {
  lastContent: OutingContent | null;
}

/** The server's suggestions, brought up to date with the outings that wait on the phone. */
export function useSuggestions(): Suggestions {
  const serverSuggestions = useSuggestionsQuery().data;
  const submissions = useStore(
    useOutbox().drafts.state,
    useShallow((drafts) => drafts.flatMap((draft) => draft.submission ?? []).reverse()),
  );

  return useMemo(() => {
    const lastOuting = serverSuggestions?.lastOuting;
    const contents = [...submissions, ...(lastOuting ? [toContent(lastOuting)] : [])];
    contents.sort((first, second) => second.date.localeCompare(first.date));
    return {
      lastContent: contents[0] ?? null,
      ...collectRecentValues(contents, serverSuggestions),
    };
  }, [serverSuggestions, submissions]);
}
