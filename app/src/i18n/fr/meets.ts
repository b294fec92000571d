import type { meets as english } from '../en/meets.ts';

export const meets: typeof english = {
  title: 'Rendez-vous',
  meet: 'Rendez-vous',
  plan: 'Fixer un rendez-vous',
  hiddenPlace: 'Lieu masqué',
  converted: 'Converti en compte rendu',
  addToCalendar: 'Ajouter à mon agenda',
  hunterCount_one: '{{count}} chasseur',
  hunterCount_other: '{{count}} chasseurs',
  periods: { upcoming: 'À venir', past: 'Passés' },
  empty: {
    upcoming: {
      title: 'Aucun rendez-vous prévu',
      message: 'Fixez un jour et un lieu. Chaque membre répond et annonce ses chiens.',
    },
    past: {
      title: 'Aucun rendez-vous passé',
      message: 'Vous les retrouverez ici, avec leurs comptes rendus.',
    },
  },
  badges: {
    cancelled: 'Annulé',
    reportDue: 'Compte rendu à rédiger',
    reportPending: 'Compte rendu en cours',
    reported: 'Compte rendu disponible',
    unanswered: 'Réponse attendue',
    yes: 'Vous venez',
    maybe: 'Vous viendrez peut-être',
    no: 'Vous ne venez pas',
  },
  figures: {
    hunters_one: 'chasseur',
    hunters_other: 'chasseurs',
    dogs_one: 'chien',
    dogs_other: 'chiens',
    unanswered_one: 'sans réponse',
    unanswered_other: 'sans réponse',
  },
  roll: { yes: 'Présents', maybe: 'Peut-être', unanswered: 'Sans réponse', no: 'Absents' },
  answers: { yes: 'Je viens', maybe: 'Peut-être', no: 'Non' },
  reply: {
    label: 'Votre réponse',
    current: '{{answer}}, votre réponse actuelle',
    dogs: 'Les chiens que vous amenez',
    resting: 'Au repos ce jour-là : {{names}}.',
    sharing_one:
      'Vous partagerez {{names}} avec « {{team}} ». Sa puce, ses résultats et ses soins restent privés.',
    sharing_other:
      'Vous partagerez {{names}} avec « {{team}} ». Leurs puces, résultats et soins restent privés.',
    confirm_one: 'Confirmer avec {{count}} chien',
    confirm_other: 'Confirmer avec {{count}} chiens',
    confirmWithoutDogs: 'Confirmer sans chien',
  },
  report: {
    convert: 'Convertir en compte rendu',
    finish: 'Terminer le compte rendu',
    open: 'Lire le compte rendu',
    pending: 'Le responsable rédige le compte rendu.',
    unavailable: 'Le compte rendu a été supprimé ou n’est plus partagé avec l’équipe.',
  },
  editor: {
    newTitle: 'Nouveau rendez-vous',
    editTitle: 'Modifier le rendez-vous',
    date: 'Date',
    saturday: 'Sam. {{day}}',
    sunday: 'Dim. {{day}}',
    time: 'Heure',
    place: 'Lieu',
    note: 'Consignes',
    notePlaceholder: 'Où se garer, quoi apporter…',
    submit: 'Enregistrer et prévenir l’équipe',
  },
  cancel: {
    action: 'Annuler le rendez-vous',
    title: 'Annuler ce rendez-vous ?',
    message: 'Tous les membres seront prévenus. L’annulation est définitive.',
    keep: 'Le maintenir',
  },
  delete: {
    action: 'Supprimer le rendez-vous',
    title: 'Supprimer ce rendez-vous ?',
    message:
      'Il disparaît pour toute l’équipe, avec ses réponses. Son compte rendu éventuel est conservé.',
  },
};
