import type { PushData } from '@kennel/domain/notifications/views';
import type { PushPermission, PushService } from '@/device/push.ts';

export const PUSH_TOKEN = 'ExponentPushToken[phone]';

/** `launchPush` is the push whose tap started the app. */
export function createPushService(permission: PushPermission, launchPush?: PushData): PushService {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => 'granted'),
    getToken: async () => PUSH_TOKEN,
    subscribe({ onOpen }) {
      if (launchPush) onOpen(launchPush);
      return () => undefined;
    },
  };
}
