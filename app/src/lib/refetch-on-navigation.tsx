import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

/**
 * Refetches, at the next navigation, the queries that a write has invalidated. Tabs and the screens
 * under an editor stay mounted, so react-query would not do it by itself.
 */
export function RefetchOnNavigation(): null {
  const queryClient = useQueryClient();
  const pathname = usePathname();

  useEffect(() => {
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.isInvalidated },
      { cancelRefetch: false },
    );
  }, [queryClient, pathname]);
  return null;
}
