import { FORM_SCORE_COUNT } from './scores.ts';

const en = {
  season: 'Season',
  book: 'Season book',
  summary: 'Summary',
  pack: 'Pack',
  byMonth: 'Month by month',
  bySeason: 'Season by season',
  places: 'Places',
  noOuting: 'No outing this season',
  metrics: { outings: 'Outings', hours: 'Hours', started: 'Started', bag: 'Bag' },
  columns: {
    name: 'Dog',
    outings: 'Outings',
    mean: 'Mean score',
    bestDog: 'Best dog',
    form: 'Form',
    lastOut: 'Last out',
  },
  hiddenNote: 'Places and bags that their authors have hidden are not counted.',
  packNote: `Form is the mean of the last ${FORM_SCORE_COUNT} scores. An outing with no score counts as an outing, and stays out of the means.`,
};

const fr: typeof en = {
  season: 'Saison',
  book: 'Carnet de saison',
  summary: 'Bilan',
  pack: 'Meute',
  byMonth: 'Mois par mois',
  bySeason: 'Saison par saison',
  places: 'Lieux',
  noOuting: 'Aucune sortie cette saison',
  metrics: { outings: 'Sorties', hours: 'Heures', started: 'Lancés', bag: 'Tableau' },
  columns: {
    name: 'Chien',
    outings: 'Sorties',
    mean: 'Note moyenne',
    bestDog: 'Meilleur chien',
    form: 'Forme',
    lastOut: 'Dernière sortie',
  },
  hiddenNote: 'Les lieux et tableaux masqués par leur auteur ne sont pas comptés.',
  packNote: `La forme est la moyenne des ${FORM_SCORE_COUNT} dernières notes. Une sortie sans note compte comme sortie, mais pas dans les moyennes.`,
};

/** Shared by the screens and by the files that the server writes. */
export const SEASON_LABELS = { en, fr };
