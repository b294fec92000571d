import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Device } from '@/device/device.ts';
import { isNotFoundError, isRetryableError } from './api-error.ts';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isTransient` keeps a query, such as a search, out of the offline cache. */
    queryMeta: { isTransient?: boolean };
    /** `showsOwnError` turns off the error toast, for a screen that shows every failure itself. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

const STALE_TIME_MS = 5000;
const FAILED_QUERY_INTERVAL_MS = 30_000;

/** Makes queries refetch when the network returns and when the app comes to the foreground. */
export function connectQueryManagers(device: Device): void {
  onlineManager.setEventListener(device.subscribeToNetwork);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function createQueryClient(showError: (error: Error) => void): QueryClient {
  /** Any write can change any list or total, so `RefetchOnNavigation` fetches them again. */
  function invalidateAllQueries(): void {
    void queryClient.invalidateQueries({ refetchType: 'none' });
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // With `always`, no network and a poor signal take one path: the `offline` error.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && onlineManager.isOnline() && isRetryableError(error),
        retryDelay: 300,
        // A poor signal can recover without any network event.
        refetchInterval: ({ state }) =>
          onlineManager.isOnline() && isRetryableError(state.error) && FAILED_QUERY_INTERVAL_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      // A record that was deleted or made private must not stay readable from the cache.
      onError: (error, query) => {
        if (isNotFoundError(error)) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      // Not `onSettled`, which would also invalidate what the mutation's `onSuccess` has stored.
      onSuccess: invalidateAllQueries,
      onError: (error, _variables, _result, mutation) => {
        // Only the response may have been lost.
        invalidateAllQueries();
        if (!mutation.meta?.showsOwnError) showError(error);
      },
    }),
  });
  return queryClient;
}
