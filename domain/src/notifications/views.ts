type ReminderEvent = 'care-reminder' | 'breeding-alert';
export type MeetEvent = 'meet-invite' | 'meet-changed' | 'meet-cancelled';
export type TeamEvent = 'team-invite' | 'team-admin';
export type FollowEvent = 'follow-request' | 'new-follower' | 'follow-approved';

export type NotificationEvent =
  ReminderEvent | MeetEvent | TeamEvent | FollowEvent | 'like' | 'comment';

/** In the language of the account. */
export interface NotificationText {
  title: string;
  body: string;
  /** The route of the app that the notification opens. */
  path: string;
}

export interface NotificationView extends NotificationText {
  id: string;
  event: NotificationEvent;
  sentAt: string;
  isRead: boolean;
}

export interface UnreadCountView {
  /** At most `MAX_UNREAD_COUNT`. */
  count: number;
}

export const MAX_UNREAD_COUNT = 99;

/** The Android channel that the app creates and that every push names. */
export const PUSH_CHANNEL_ID = 'default';

/** What a push carries for the app, besides its text. */
export interface PushData {
  notificationId: string;
  /** A `NotificationEvent`. A push sent by version 1.0.0 has none. */
  event?: string;
  path: string;
}
