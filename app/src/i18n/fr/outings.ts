import { OUTING_LABELS } from '@kennel/domain/outings/labels';
import { WEATHER_LABELS } from '@kennel/domain/weather-labels';
import type { outings as english } from '../en/outings.ts';

export const outings: typeof english = {
  ...OUTING_LABELS.fr,
  outing: 'Sortie',
  audiences: { private: 'Privée', team: 'Équipe', followers: 'Abonnés', public: 'Publique' },
  times: {
    title: 'Horaires',
    start: 'Début',
    end: 'Fin',
  },
  list: {
    add: 'Noter une sortie',
    seasonCount_zero: 'Pas encore de sortie cette saison',
    seasonCount_one: '{{count, number}} sortie cette saison',
    seasonCount_other: '{{count, number}} sorties cette saison',
    season: 'Saison',
    allDogs: 'Tous les chiens',
    allGame: 'Tout le gibier',
    allSeasons: 'Toutes les saisons',
    byAuthor: 'Par {{name}}',
    emptyTitle: 'Notez votre première sortie',
    emptyMessage: 'Le lieu, les chiens et le tableau, en quelques gestes. Même sans réseau.',
    noMatch: 'Aucune sortie ne correspond',
    clearFilters: 'Effacer les filtres',
  },
  editor: {
    titles: { draft: 'Nouvelle sortie', changes: 'Modifier la sortie', report: 'Compte rendu' },
    draftKept: 'Brouillon conservé',
    resumed: 'Vous reprenez votre sortie du {{day}}.',
    startAfresh: 'En noter une autre',
    sameAsLastTime: 'Comme la dernière fois',
    searchPlace: 'Chercher un lieu',
    recentHunts: 'Équipages récents',
    otherGame: 'Autre gibier',
    otherSpecies: 'Autre espèce',
    addToBag: 'Ajouter au tableau',
    countStarted: 'Compter les animaux lancés',
    showSelection: 'Équipe et groupes',
    signAsTeam: 'Signer au nom de l’équipe',
    signedHint: 'Montre la sortie à « {{team}} »',
    untickTitle_one: 'Décocher le chien de votre équipier ?',
    untickTitle_other: 'Décocher {{count, number}} chiens de vos équipiers ?',
    untickMessage:
      'Le chien d’un autre propriétaire ne figure que dans une sortie signée par son équipe.',
    untick: 'Décocher',
    myDogs: 'Mes chiens',
    noDogs:
      'Une sortie peut se passer de chiens. Pour noter les vôtres, ajoutez-les dans l’onglet Meute.',
    scoreAll: 'Note pour tous',
    scoreOthers: 'Note des autres',
    scoreOf: 'Note pour {{name}}',
    hints: {
      story: 'Visible par ceux qui voient la sortie.',
      privateNotes: 'Personne d’autre ne les voit.',
    },
  },
  visibility: {
    title: 'Visibilité',
    unsigned: {
      private: 'Personne d’autre ne voit cette sortie.',
      followers: 'Vous et les abonnés que vous avez acceptés.',
      public: 'Tous les chasseurs qui ont un compte.',
    },
    signed: {
      private: 'Seulement vous et les membres de l’équipe.',
      followers: 'Vous, l’équipe et les abonnés que vous avez acceptés.',
      public: 'Tous les chasseurs qui ont un compte. L’équipe est nommée.',
    },
    hidePlace: {
      label: 'Masquer le lieu',
      on: 'Personne d’autre ne voit le lieu, la météo ni les heures du soleil.',
      off: 'Ceux qui voient la sortie en voient le lieu et la météo.',
    },
    hideBag: {
      label: 'Masquer le tableau',
      on: 'Personne d’autre ne voit le tableau ni les animaux lancés.',
      off: 'Ceux qui voient la sortie voient le tableau et les animaux lancés.',
    },
    reminder:
      'Un récit ou une photo peut trahir le lieu : ils sont montrés tels quels. Vos notes privées ne le sont jamais.',
    preview: 'Ce que voient les autres',
    teammateDogs:
      'Hors de l’équipe, le chien d’un autre propriétaire n’est nommé qu’avec son accord.',
  },
  detail: {
    report: 'Compte rendu',
    started_one: 'lancé',
    started_other: 'lancés',
    inTheField: 'sur le terrain',
    scoredDog: '{{name}} : {{score}} sur 5',
    unscoredDog: '{{name}} : sans note',
    showAllDogs: 'Voir les {{count, number}} chiens',
    placeHidden: { author: 'Lieu masqué aux autres', others: 'Lieu masqué' },
    bagHidden: { author: 'Tableau masqué aux autres', others: 'Tableau masqué' },
    summaryOnly:
      'Seul un résumé de cette sortie est sur votre téléphone. Le reste demande une connexion.',
    takenDown:
      'Cette sortie a été retirée car elle enfreint les règles de la communauté. Personne d’autre ne la voit.',
    unfinishedReport: {
      message: 'Personne ne voit ce compte rendu tant qu’il n’est pas enregistré.',
      action: 'Terminer le compte rendu',
    },
    unsavedChanges: { message: 'Des modifications ne sont pas enregistrées.', action: 'Reprendre' },
    noCommune: {
      message: 'Ce lieu n’a pas encore de commune, donc ni météo ni heures du soleil.',
      action: 'Choisir la commune',
    },
  },
  weather: {
    ...WEATHER_LABELS.fr,
    title: 'Météo',
    pending: 'La météo sera ajoutée automatiquement.',
    none: 'Pas de météo enregistrée',
    approximate: 'Météo des environs : la position de la commune est estimée',
    add: 'Ajouter la météo',
    correct: 'Corriger la météo',
    condition: 'Ciel',
    temperature: 'Température (°C)',
    wind: 'Vent (km/h)',
  },
  drafts: {
    offline: 'Hors ligne – brouillon conservé',
    unavailable: 'Service indisponible – brouillon conservé',
    sendsItself: 'Tout est gardé sur ce téléphone et sera envoyé dès que possible.',
    notSentYet: 'Pas encore envoyée',
    sent: 'Sortie enregistrée',
    writeFailed:
      'Le brouillon n’a pas pu être conservé. Libérez de l’espace sur ce téléphone, sans fermer l’application.',
    states: {
      unfinished: 'Brouillon à terminer',
      edited: 'Modification à terminer',
      queued: 'En attente d’envoi',
      refused: 'À corriger',
    },
  },
  refusal: {
    title: 'Pas encore enregistrée',
    dogs_one: 'Ce chien a été supprimé ou n’est plus partagé avec vous : {{names}}.',
    dogs_other: 'Ces chiens ont été supprimés ou ne sont plus partagés avec vous : {{names}}.',
    deleted: 'La sortie que vous avez modifiée a été supprimée.',
    actions: {
      participants: 'Enregistrer le reste',
      conflict: 'Choisir une version',
      deleted: 'En faire une nouvelle sortie',
      invalid: 'Corriger',
    },
  },
  conflict: {
    title: 'Quelle version garder ?',
    differences: 'Ce qui diffère : {{fields}}.',
    local: 'Cet appareil',
    server: 'L’autre appareil',
    keep: 'Garder cette version',
  },
  discard: {
    draft: {
      action: 'Abandonner le brouillon',
      title: 'Abandonner ce brouillon ?',
      message: 'Tout ce que vous avez saisi pour cette sortie sera effacé.',
    },
    changes: {
      action: 'Abandonner les modifications',
      title: 'Abandonner vos modifications ?',
      message: 'La sortie restera telle qu’elle a été enregistrée.',
    },
    report: {
      action: 'Abandonner le compte rendu',
      title: 'Abandonner ce compte rendu ?',
      message: 'Le rendez-vous redevient prévu, et pourra être converti plus tard.',
    },
    outing: {
      action: 'Supprimer la sortie',
      title: 'Supprimer cette sortie ?',
      message: 'Ses notes, photos, vidéos et commentaires seront effacés aussi.',
    },
  },
};
