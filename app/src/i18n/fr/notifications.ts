import type { notifications as english } from '../en/notifications.ts';

export const notifications: typeof english = {
  title: 'Notifications',
  channelName: 'Rappels et nouvelles',
  unread: 'Non lue',
  unreadCount_one: 'Notifications, {{count}} non lue',
  unreadCount_other: 'Notifications, {{count}} non lues',
  empty: {
    title: 'Rien de nouveau',
    message: 'Les rappels, rendez-vous, invitations et commentaires arrivent ici.',
  },
  off: {
    title: 'Notifications désactivées',
    message: 'Ce téléphone ne vous préviendra pas des soins à faire.',
    turnOn: 'Activer',
    openSettings: 'Ouvrir les réglages',
  },
  browser: {
    mailed:
      'Un navigateur ne reçoit pas les notifications. Si aucun de vos téléphones ne les reçoit, les rappels sont envoyés à {{email}}.',
    unconfirmed:
      'Un navigateur ne reçoit pas les notifications. Confirmez votre adresse pour recevoir les rappels par e-mail.',
    confirm: 'Confirmer',
  },
  settings: {
    open: 'Réglages des notifications',
    on: 'Activées sur ce téléphone',
    onHint: 'Le son et l’affichage se choisissent dans les réglages du téléphone.',
    reminders: 'Soins et reproduction',
    remindersHint: 'À 8 h le jour même ({{timeZone}})',
    social: 'Commentaires et abonnés',
    socialHint: 'Sinon, ils n’apparaissent que dans l’application.',
  },
};
