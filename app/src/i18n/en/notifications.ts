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
    message: 'This phone will not alert you to reminders or meets.',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
  },
  browser: {
    mailed:
      'Reminders are e-mailed to {{email}}, unless you get them as notifications in the phone app.',
    unconfirmed:
      'A browser gets no notifications. Confirm your address to get reminders by e-mail.',
    confirm: 'Confirm',
  },
  settings: {
    open: 'Notification settings',
    on: 'On for this phone',
    onHint: 'Sound and display are set in the phone’s settings.',
    unregistered:
      'The notification service could not be reached, so this phone may get no alerts yet.',
    reminders: 'Care and breeding',
    remindersHint: 'At 08:00 on the day ({{timeZone}})',
    social: 'Comments and followers',
    socialHint: 'When off, they show only in the app.',
  },
};
