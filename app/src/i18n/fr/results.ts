import { RESULT_LABELS } from '@kennel/domain/results/labels';
import type { results as english } from '../en/results.ts';

export const results: typeof english = {
  ...RESULT_LABELS.fr,
  add: 'Ajouter un résultat',
  newTitle: 'Nouveau résultat',
  editTitle: 'Modifier le résultat',
  deleteTitle: 'Supprimer ce résultat ?',
  sameEvent: 'Reprendre la dernière épreuve',
  privateNote: 'Les résultats restent privés : personne d’autre ne les voit.',
  emptyTitle: 'Pas encore de résultat',
  emptyMessage: 'Gardez les points, le classement et l’avis du juge de chaque épreuve.',
  points_one: '{{count, number}} point',
  points_other: '{{count, number}} points',
  placing_ordinal_one: '{{count}}re place',
  placing_ordinal_two: '{{count}}e place',
  placing_ordinal_few: '{{count}}e place',
  placing_ordinal_other: '{{count}}e place',
};
