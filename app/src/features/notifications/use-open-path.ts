import type { PushData } from '@kennel/domain/notifications/views';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

const TAB_PATHS = ['/pack', '/care', '/team'];
// Anyone who learns a push token can choose `path`, and the router opens other URLs in a browser.
const APP_PATH_PATTERN = /^\/[a-z]/;

/** Opens the screen of a notification. A tab is returned to, not stacked on the open screens. */
export function useOpenPath(): (notification: Pick<PushData, 'event' | 'path'>) => void {
  const queryClient = useQueryClient();
  return useCallback(
    ({ event, path }) => {
      if (!APP_PATH_PATTERN.test(path)) return;
      // The screen may be mounted already, with data from before the event.
      void queryClient.invalidateQueries();
      if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
      else router.navigate(event === 'comment' ? `${path}?section=comments` : path);
    },
    [queryClient],
  );
}
