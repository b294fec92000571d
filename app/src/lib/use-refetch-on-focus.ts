import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * Refetches the stale queries under `queryKey`, a constant, whenever a tab is shown again: other
 * users and devices may have changed its data.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  // Not `useFocusEffect`, which renders the screen a second time as it mounts.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const filters = { queryKey, type: 'active', stale: true } as const;
        void queryClient.refetchQueries(filters, { cancelRefetch: false });
      }),
    [navigation, queryClient, queryKey],
  );
}
