export const notifications = {
  title: 'Notifications',
  channelName: 'Reminders and news',
  unread: 'Unread',
  unreadCount_one: 'Notifications, {{count}} unread',
  unreadCount_other: 'Notifications, {{count}} unread',
  empty: {
    title: 'Nothing new',
    message: 'Reminders, meets, invitations and comments arrive here.',
  },
  off: {
    title: 'Notifications are off',
    message: 'This phone will not alert you when care is due.',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
  },
  browser: {
    mailed:
      'A browser gets no notifications. Unless a phone of yours does, reminders are sent to {{email}}.',
    unconfirmed:
      'A browser gets no notifications. Confirm your address to get reminders by e-mail.',
    confirm: 'Confirm',
  },
  settings: {
    open: 'Notification settings',
    on: 'On for this phone',
    onHint: 'Sound and display are set in the phone’s settings.',
    reminders: 'Care and breeding',
    remindersHint: 'At 08:00 on the day ({{timeZone}})',
    social: 'Comments and followers',
    socialHint: 'When off, they show only in the app.',
  },
};
