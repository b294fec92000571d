import { PEDIGREE_LABELS } from '@kennel/domain/pedigree/labels';

export const pedigree = {
  ...PEDIGREE_LABELS.en,
  add: 'Add an ancestor',
  unknown: 'unknown',
  repeated: 'repeated ancestor',
  emptyHint:
    'Tap any box to start. A dog or an ancestor that you have already entered brings its own ancestors along.',
  sharedEmptyTitle: 'No pedigree yet',
  sharedEmptyMessage: 'It appears here once the owner has entered it.',
  generationsKnown_one: '{{count}} generation known',
  generationsKnown_other: '{{count}} generations known',
  generationsComplete_zero: 'none complete',
  generationsComplete_one: '{{count}}\u00a0complete',
  generationsComplete_other: '{{count}}\u00a0complete',
  commonAncestors: 'On both sides:',
  actions: {
    openDog: 'Open the profile',
    openPedigree: 'Open its own pedigree',
    edit: 'Correct the name or number',
    replace: 'Replace with another dog',
    remove: 'Remove from this box',
    removeTitle: 'Remove {{name}} from this box?',
    removeMessage: 'The dog and its ancestors are kept, and you can choose it again.',
  },
  picker: {
    search: 'Name or studbook number',
    newName: 'New name',
    addName: 'Add “{{name}}”',
    ownDog: 'My dog',
    parentOf: { m: 'Sire of {{name}}', f: 'Dam of {{name}}' },
    noneKnown: { m: 'No male to choose yet', f: 'No female to choose yet' },
    noMatch: 'Not entered yet',
    emptyMessage: 'Add the name below. It will then be offered in every pedigree.',
  },
  others: {
    title_one: 'Change another pedigree too?',
    title_other: 'Change {{count, number}} other pedigrees too?',
    message: 'These ancestors are shared, so the change also applies to: {{names}}.',
    confirm: 'Change all',
  },
  ancestor: {
    delete: 'Delete {{name}}',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage: 'This dog is removed from every pedigree and every mating that names it.',
  },
};
