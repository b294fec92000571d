import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '@/device/device-context.ts';
import type { PushPermission } from '@/device/push.ts';

const PERMISSION_KEY = ['push', 'permission'];

interface PushPermissionState {
  /** Undefined while it is being read, and in a browser. */
  permission: PushPermission | undefined;
  /** Shows the system prompt, unless the answer is already final. */
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: push ? () => push.getPermission() : skipToken,
    // The user may be returning from the phone's settings.
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });

  async function requestPermission(): Promise<void> {
    if (!push || permission !== 'askable') return;
    queryClient.setQueryData(PERMISSION_KEY, await push.requestPermission());
  }

  return { permission, requestPermission };
}
