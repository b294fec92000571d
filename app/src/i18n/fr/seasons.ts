import { SEASON_LABELS } from '@kennel/domain/seasons/labels';
import type { seasons as english } from '../en/seasons.ts';

export const seasons: typeof english = {
  ...SEASON_LABELS.fr,
  review: 'Bilan de saison',
  reviewHint: 'Chiffres et carnet à imprimer',
  title: 'Saison {{season}}',
  outingCount_one: '{{count, number}} sortie',
  outingCount_other: '{{count, number}} sorties',
  bestDogCount: 'Meilleur chien × {{times, number}}',
  ownScopeNote: 'Ce bilan compte vos sorties, et celles d’équipiers où vos chiens ont chassé.',
  teamScopeNote: 'Ce bilan compte les sorties signées au nom de l’équipe.',
  valueInSeason: '{{value, number}} en {{season}}',
  totals: {
    outings_one: 'sortie',
    outings_other: 'sorties',
    hours_one: 'heure',
    hours_other: 'heures',
    started_one: 'lancé',
    started_other: 'lancés',
    bag_one: 'au tableau',
    bag_other: 'au tableau',
  },
  charts: {
    metric: 'Chiffre affiché',
    species: 'Espèce affichée',
    bagByMonth: 'Tableau par mois',
    bySpecies: 'Tableau par espèce',
    byPlace: 'Sorties par lieu',
    showMore: 'Voir plus',
  },
  table: {
    headings: {
      name: 'Chien',
      outings: 'Sorties',
      mean: 'Moy.',
      bestDog: 'Meilleur',
      form: 'Forme',
      lastOut: 'Dern. sortie',
    },
    sortBy: 'Trier par\u00a0: {{column}}',
    ascending: '{{column}}, par ordre croissant',
    descending: '{{column}}, par ordre décroissant',
    shortDays: '{{days, number}}\u00a0j',
    daysAgo_zero: 'aujourd’hui',
    daysAgo_one: 'il y a {{count, number}} jour',
    daysAgo_other: 'il y a {{count, number}} jours',
    emptyTitle: 'Aucun chien à comparer',
    emptyMessage: 'Cochez et notez les chiens de chaque sortie pour les comparer ici.',
  },
  dog: {
    scores: 'Notes',
    score: 'Note',
    byGame: 'Moyenne par gibier',
    unscored: 'Sans note',
    hiddenOuting: 'Sortie d’un équipier',
    hiddenOutingHint: 'Vous ne pouvez plus l’ouvrir',
    chartDescription:
      'Notes du {{from}} au {{to}}\u00a0: de {{lowest}} à {{highest}}, dernière forme {{form}}. Chaque sortie figure dans la liste ci-dessous.',
    emptyTitle: 'Pas encore de sortie',
    emptyMessage: 'Cochez {{name}} dans une sortie, et ses notes apparaîtront ici.',
  },
  print: {
    sheet: 'Fiche à imprimer',
    sheetFileName: 'Fiche',
    hints: {
      book: 'Le bilan, la meute, puis chaque sortie avec son récit, sa météo, ses chiens et ses photos.',
      sheet:
        'Identité, pedigree, aptitudes, résultats et soins, pour le vétérinaire ou un acheteur.',
    },
    placeWarning:
      'Le carnet montre tout ce que vous voyez, y compris les lieux et tableaux que vous masquez.',
    privateFields: 'Données privées à inclure',
    notesHints: {
      book: 'Celles de vos sorties',
      sheet: 'Appréciations des juges et remarques sur les soins',
    },
    language: 'Langue du PDF',
    create: 'Créer le PDF',
  },
};
