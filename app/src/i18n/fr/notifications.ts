import type { notifications as english } from '../en/notifications.ts';

export const notifications: typeof english = {
  title: 'Notifications',
  channelName: 'Rappels et activité',
  unread: 'Non lue',
  unreadCount_one: 'Notifications, {{count}} non lue',
  unreadCount_other: 'Notifications, {{count}} non lues',
  empty: {
    title: 'Rien de nouveau',
    message: 'Les rappels, rendez-vous, invitations et commentaires arrivent ici.',
  },
  off: {
    title: 'Notifications désactivées',
    message: 'Ce téléphone ne vous signalera ni les rappels ni les rendez-vous.',
    turnOn: 'Activer',
    openSettings: 'Ouvrir les réglages',
  },
  browser: {
    mailed:
      'Les rappels sont envoyés à {{email}}, sauf si vous les recevez en notification sur votre téléphone.',
    unconfirmed:
      'Un navigateur ne reçoit pas les notifications. Confirmez votre adresse pour recevoir les rappels par e-mail.',
    confirm: 'Confirmer',
  },
  settings: {
    open: 'Réglages des notifications',
    on: 'Activées sur ce téléphone',
    onHint: 'Le son et l’affichage se choisissent dans les réglages du téléphone.',
    unregistered:
      'Le service de notifications est injoignable. Ce téléphone ne reçoit peut-être pas encore les alertes.',
    reminders: 'Soins et élevage',
    remindersHint: 'À 8 h le jour même ({{timeZone}})',
    social: 'Commentaires et abonnés',
    socialHint: 'Sans notification, ils restent visibles dans l’application.',
  },
};
