import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { readJson } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';
import { NOTIFICATIONS_KEY, useMarkReadMutation } from './queries.ts';
import { useOpenPath } from './use-open-path.ts';
import { usePushPermission } from './use-push-permission.ts';

/** A query, so that a registration that fails offline is repeated when the network returns. */
function useDeviceRegistration(): void {
  const { t } = useTranslation();
  const { push } = useDevice();
  const api = useApi();
  const { permission } = usePushPermission();
  const isGranted = permission === 'granted';

  async function syncDevice(): Promise<unknown> {
    // With no device registered, the server mails the reminders instead.
    if (!push || !isGranted) return readJson(api.me.device.$delete());
    const pushToken = await push.getToken(t('notifications.channelName'));
    return readJson(api.me.device.$put({ json: { pushToken } }));
  }

  useQuery({
    queryKey: ['push', 'registration', isGranted],
    queryFn: syncDevice,
    enabled: permission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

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
      onOpen: ({ notificationId, path }) => {
        markRead({ id: notificationId });
        openPath(path);
      },
    });
  }, [isStarting, push, queryClient, markRead, openPath]);

  return null;
}
