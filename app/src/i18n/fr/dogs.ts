import { DOG_LABELS } from '@kennel/domain/dogs/labels';
import type { dogs as english } from '../en/dogs.ts';

export const dogs: typeof english = {
  ...DOG_LABELS.fr,
  dogCount_one: '{{count, number}}\u00a0chien',
  dogCount_other: '{{count, number}}\u00a0chiens',
  addDog: 'Ajouter un chien',
  searchByName: 'Chercher un nom',
  identification: 'Identification',
  available: 'Disponible',
  unavailable: 'Indisponible',
  puppy: 'Trop jeune pour chasser',
  restingUntil: 'Repos jusqu’au {{day}}',
  pack: {
    readyCount_one: '{{count, number}} disponible',
    readyCount_other: '{{count, number}} disponibles',
    retiredCount_one: '{{count, number}} retraité',
    retiredCount_other: '{{count, number}} retraités',
    filterLabel: 'Chiens affichés',
    filters: { mine: 'À moi', team: 'Équipe', resting: 'Au repos', retired: 'Anciens' },
  },
  empty: {
    first: {
      title: 'Ajoutez votre premier chien',
      message:
        'Un nom et un sexe suffisent pour commencer. Pas de chien ? Passez directement aux Sorties.',
    },
    mine: {
      title: 'Aucun chien dans votre meute',
      message: 'Ajoutez un chien, ou regardez sous Équipe ou Anciens.',
    },
    team: {
      title: 'Aucun chien partagé',
      message: 'Les chiens que partagent vos équipiers apparaissent ici.',
    },
    resting: {
      title: 'Aucun chien au repos',
      message: 'Pour mettre un chien au repos, ouvrez sa fiche et changez son statut.',
    },
    retired: {
      title: 'Aucun ancien',
      message: 'Les chiens à la retraite, cédés ou morts restent ici avec leur historique.',
    },
    search: {
      title: 'Aucun chien de ce nom',
      message: 'Vérifiez l’orthographe ou saisissez moins de lettres.',
    },
    groups: {
      title: 'Cochez plusieurs chiens d’un geste',
      message:
        'Réunissez les chiens qui chassent ensemble, puis choisissez ce groupe dans une sortie, un soin ou un rendez-vous.',
    },
  },
  editor: {
    newTitle: 'Nouveau chien',
    editTitle: 'Modifier le chien',
    initialHint: '{{year}} est l’année des {{initial}}.',
    chipHint: '15 chiffres. Personne d’autre ne la voit.',
    tattooHint: 'Personne d’autre ne le voit.',
    restingHint: 'Le chien redevient disponible le lendemain.',
    goneHint: 'Le chien garde son historique, quitte les listes à cocher et n’a plus de rappels.',
    crossbreed: 'Croisé',
    specialties: [
      'Sanglier',
      'Chevreuil',
      'Lièvre',
      'Cerf',
      'Renard',
      'Lapin',
      'Rapprocheur',
      'Chien de tête',
      'Recherche au sang',
    ],
  },
  profile: {
    changeStatus: 'Changer le statut',
    applyToOthers: 'Appliquer à d’autres chiens',
    sameStatusFor: 'Même statut pour',
    saveStatus_one: 'Enregistrer',
    saveStatus_other: 'Enregistrer pour {{count, number}} chiens',
    privateNote: 'Personne d’autre ne voit la puce ni le tatouage.',
    delete: 'Supprimer ce chien',
    deleteTitle: 'Supprimer {{name}} ?',
    deleteMessage:
      'Ses aptitudes, résultats, soins et données d’élevage seront effacés, et les sorties passées afficheront « chien supprimé ». Pour garder l’historique d’un chien parti, changez plutôt son statut.',
  },
  ratings: {
    season: 'Saison',
    unrated: 'sans note',
    copy: 'Reprendre les notes de {{season}}',
    nextDog: 'Suivant : {{name}}',
    clear: 'Effacer les notes de cette saison',
    clearTitle: 'Effacer les notes de {{season}} ?',
  },
  picker: {
    all: 'Les {{count, number}} chiens',
    puppies: 'Les chiots',
    choose: 'Choisir les chiens',
    selectedCount_one: '{{count, number}} chien coché',
    selectedCount_other: '{{count, number}} chiens cochés',
    empty: 'Aucun chien à cocher. Ajoutez vos chiens depuis l’onglet Meute.',
  },
  groups: {
    title: 'Groupes',
    add: 'Créer un groupe',
    newTitle: 'Nouveau groupe',
    editTitle: 'Modifier le groupe',
    nameExample: 'Meute à sanglier',
    dogs: 'Chiens',
    deleteTitle: 'Supprimer le groupe « {{name}} » ?',
    deleteMessage: 'Ses chiens restent dans votre meute.',
  },
};
