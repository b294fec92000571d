import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { readJson } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';
import { usePushPermission } from './use-push-permission.ts';

/** A query, so that a registration that fails offline is repeated when the network returns. */
export function useDeviceRegistration(): UseQueryResult {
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

  return useQuery({
    queryKey: ['push', 'registration', isGranted],
    queryFn: syncDevice,
    enabled: permission !== undefined,
    // `static` ignores the invalidation that follows every write.
    staleTime: ({ state }) => (state.status === 'success' ? 'static' : 0),
    gcTime: 0,
    meta: { isTransient: true },
  });
}
