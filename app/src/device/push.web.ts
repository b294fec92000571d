/** Expo's push service does not reach browsers, whose users get reminders by mail. */
export const push = null;
