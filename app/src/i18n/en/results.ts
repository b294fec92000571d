import { RESULT_LABELS } from '@kennel/domain/results/labels';

export const results = {
  ...RESULT_LABELS.en,
  add: 'Add a result',
  newTitle: 'New result',
  editTitle: 'Edit the result',
  deleteTitle: 'Delete this result?',
  sameEvent: 'Same event as last time',
  privateNote: 'Results are always private: only you see them.',
  emptyTitle: 'No result yet',
  emptyMessage: 'Keep the points, placings and judges’ notes of each trial and competition.',
  points_one: '{{count, number}} point',
  points_other: '{{count, number}} points',
  placing_ordinal_one: '{{count}}st place',
  placing_ordinal_two: '{{count}}nd place',
  placing_ordinal_few: '{{count}}rd place',
  placing_ordinal_other: '{{count}}th place',
};
