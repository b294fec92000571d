import { DOG_LABELS } from '@kennel/domain/dogs/labels';

export const dogs = {
  ...DOG_LABELS.en,
  dogCount_one: '{{count, number}} dog',
  dogCount_other: '{{count, number}} dogs',
  addDog: 'Add a dog',
  searchByName: 'Search by name',
  identification: 'Identification',
  available: 'Available',
  unavailable: 'Unavailable',
  restingUntil: 'Resting until {{day}}',
  pack: {
    readyCount_one: '{{count, number}} ready to hunt',
    readyCount_other: '{{count, number}} ready to hunt',
    filterLabel: 'Dogs shown',
    filters: { mine: 'Mine', team: 'Team', resting: 'Resting', retired: 'Retired' },
  },
  empty: {
    first: {
      title: 'Add your first dog',
      message: 'A name and a sex are enough to start. The rest can wait.',
    },
    mine: { title: 'No dog in your pack', message: 'Add a dog, or look under Team or Retired.' },
    team: { title: 'No shared dog', message: 'The dogs that your teammates share appear here.' },
    resting: {
      title: 'No dog is resting',
      message: 'To rest a dog, open its profile and change its status.',
    },
    retired: {
      title: 'No retired dog',
      message: 'Dogs that are retired, rehomed or dead are kept here with their history.',
    },
    search: { title: 'No dog by that name', message: 'Check the spelling, or type fewer letters.' },
    groups: {
      title: 'Tick many dogs in one tap',
      message:
        'Name the dogs that hunt together, then pick the group in an outing, a care entry or a meet.',
    },
  },
  editor: {
    newTitle: 'New dog',
    editTitle: 'Edit the dog',
    initialHint: 'In France, dogs born in {{year}} take the initial {{initial}}.',
    chipHint: '15 digits. Only you can see it.',
    tattooHint: 'Only you can see it.',
    restingHint: 'The dog is ready to hunt again the day after.',
    goneHint: 'The dog keeps its history, leaves the checklists and gets no more reminders.',
    crossbreed: 'Crossbreed',
    specialties: [
      'Wild boar',
      'Roe deer',
      'Hare',
      'Red deer',
      'Fox',
      'Rabbit',
      'Cold trailer',
      'Lead hound',
      'Blood tracking',
    ],
  },
  profile: {
    change: 'Change',
    changeStatus: 'Change the status',
    privateNote: 'Only you can see the chip and the tattoo.',
    delete: 'Delete this dog',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'Its ratings, results, care and breeding records are erased, and past outings show “deleted dog”. To keep the history of a dog that has left, change its status instead.',
  },
  ratings: {
    season: 'Season',
    unrated: 'not rated',
    clear: 'Clear this season’s ratings',
    clearTitle: 'Clear the ratings of {{season}}?',
  },
  picker: {
    all: 'All {{count, number}} dogs',
    choose: 'Choose dogs',
    selectedCount_one: '{{count, number}} dog ticked',
    selectedCount_other: '{{count, number}} dogs ticked',
    empty: 'You have no dog to tick. Add your dogs from the Pack tab.',
  },
  groups: {
    title: 'Groups',
    add: 'Add a group',
    newTitle: 'New group',
    editTitle: 'Edit the group',
    nameExample: 'Boar pack',
    dogs: 'Dogs',
    deleteTitle: 'Delete the group “{{name}}”?',
    deleteMessage: 'Its dogs stay in your pack.',
  },
};
