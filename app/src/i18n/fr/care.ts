import { CARE_LABELS, CARE_TYPE_LABELS } from '@kennel/domain/care/labels';
import type { care as english } from '../en/care.ts';

export const care: typeof english = {
  ...CARE_LABELS.fr,
  types: CARE_TYPE_LABELS.fr,
  logCare: 'Noter un soin',
  kennel: 'Chenil',
  allDogs: 'Les {{count}} chiens',
  noReminder: 'Aucun rappel',
  daysLate_one: '{{count}} jour de retard',
  daysLate_other: '{{count}} jours de retard',
  viewLabel: 'Afficher',
  views: { upcoming: 'À venir', byDog: 'Par chien', kennel: 'Chenil' },
  sections: { overdue: 'En retard', thisWeek: 'Cette semaine', later: 'Plus tard' },
  summary: { overdue: '{{count}} en retard', thisWeek: '{{count}} cette semaine' },
  log: {
    latestOnly: 'Sans réseau, seule la dernière date de chaque traitement est affichée.',
    title: 'Historique',
    batch: 'lot\u00a0{{batch}}',
    rest: 'repos jusqu’au {{day}}',
  },
  reminder: {
    done: 'Fait',
    doneLabel: 'Fait : {{title}}',
    dogs: 'Chiens concernés',
    postpone: 'Reporter',
    postponed: 'Reporté au {{day}}',
    editEntry: 'Modifier le soin du {{day}}',
    dismiss: 'Retirer le rappel',
    dismissTitle_one: 'Retirer ce rappel ?',
    dismissTitle_other: 'Retirer ce rappel pour les {{count, number}} chiens ?',
    dismissMessage: 'Vous ne recevrez pas de rappel. Le soin reste dans l’historique.',
    dismissConfirm: 'Retirer',
    dismissed: 'Rappel retiré',
  },
  editor: {
    editTitle: 'Modifier le soin',
    dogRequired: 'Cochez au moins un chien.',
    lastInterval: '{{interval}} (comme avant)',
    reminderHint: 'Rappel le {{day}}',
    closedHint: 'Ce rappel a été fait ou retiré.',
    none: 'Aucun',
    restHint: 'Au repos jusqu’au {{day}}',
    vaccineHint: 'Un vaccin ne remplace que le rappel du même produit.',
    vaccines: ['CHPPiL', 'Leptospirose', 'Rage', 'Toux du chenil', 'Piroplasmose', 'Leishmaniose'],
    replaces_one: 'Remplace le rappel précédent',
    replaces_other: 'Remplace {{count}} rappels précédents',
    deleteTitle: 'Supprimer ce soin ?',
    deleteJointTitle: 'Supprimer ce soin pour les {{dogCount}} chiens ?',
    deleteMessage: 'Son rappel disparaît avec lui. S’il en remplaçait un autre, celui-ci revient.',
  },
  empty: {
    upcoming: {
      title: 'Aucun soin à prévoir',
      message:
        'Notez un vermifuge ou un vaccin avec sa prochaine date : le rappel arrive le matin même.',
    },
    pack: {
      title: 'Pas encore de chien',
      message: 'Ajoutez un chien pour tenir son carnet de soins.',
    },
    dog: {
      title: 'Aucun soin noté',
      message:
        'Vaccins, vermifuges et visites vétérinaires sont gardés ici. Personne d’autre ne les voit.',
    },
    kennel: {
      title: 'Rien de noté pour le chenil',
      message: 'Notez ici les désinfections et les livraisons d’aliment.',
    },
  },
};
