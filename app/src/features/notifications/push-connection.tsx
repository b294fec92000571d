import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '@/device/device-context.ts';
import { NOTIFICATIONS_KEY, useMarkReadMutation } from './queries.ts';
import { useDeviceRegistration } from './use-device-registration.ts';
import { useOpenPath } from './use-open-path.ts';

/** Registers this phone for the signed-in account, and opens the screen of a tapped push. */
export function PushConnection(): null {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkReadMutation();
  const openPath = useOpenPath();
  // On a cold start, the redirect from `/` would replace the screen that the push opens.
  const isStarting = usePathname() === '/';
  useDeviceRegistration();

  useEffect(() => {
    if (isStarting) return undefined;
    return push?.subscribe({
      onReceive: () => void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
      onOpen: (data) => {
        markRead({ id: data.notificationId });
        openPath(data);
      },
    });
  }, [isStarting, push, queryClient, markRead, openPath]);

  return null;
}
