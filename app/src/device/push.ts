import { PUSH_CHANNEL_ID, type PushData } from '@kennel/domain/notifications/views';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `askable` can still show the system prompt; `denied` changes only in the phone's settings. */
export type PushPermission = 'granted' | 'askable' | 'denied';

interface PushListeners {
  onReceive(): void;
  /** Also called for the push whose tap started the app. */
  onOpen(data: PushData): void;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Needs the network. Android shows `channelName` in the app's notification settings. */
  getToken(channelName: string): Promise<string>;
  subscribe(listeners: PushListeners): () => void;
}

// `status` is not used: Android 13 reports `denied` before it has ever asked.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

async function getToken(channelName: string): Promise<string> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // The project is read from `extra.eas.projectId` in the app config.
  return (await Notifications.getExpoPushTokenAsync()).data;
}

function subscribe({ onReceive, onOpen }: PushListeners): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would open the same screen again.
    Notifications.clearLastNotificationResponse();
    const { notificationId, event, path } = notification.request.content.data ?? {};
    if (typeof notificationId === 'string' && typeof path === 'string') {
      onOpen({ notificationId, path, event: typeof event === 'string' ? event : undefined });
    }
  }

  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const subscriptions = [
    Notifications.addNotificationReceivedListener(onReceive),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Null in a browser. */
export const push: PushService | null = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  getToken,
  subscribe,
};
