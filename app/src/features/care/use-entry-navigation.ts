import type { CareEntryView } from '@kennel/domain/care/views';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { getEntryKey } from './queries.ts';

interface EntryNavigation {
  editEntry: () => void;
  /** Logs the care again: for `dogId` alone, or else for every dog that is still due. */
  repeatEntry: (dogId?: string) => void;
}

/** The editor gets the list's copy of `entry`, so that it opens without waiting for the server. */
export function useEntryNavigation(entry: CareEntryView): EntryNavigation {
  const queryClient = useQueryClient();

  function openEditor(subpath: string): void {
    queryClient.setQueryData(getEntryKey(entry.id), entry);
    router.navigate(`/care/${entry.id}/${subpath}`);
  }

  return {
    editEntry: () => openEditor('edit'),
    repeatEntry: (dogId) => openEditor(dogId ? `repeat?dogId=${dogId}` : 'repeat'),
  };
}
