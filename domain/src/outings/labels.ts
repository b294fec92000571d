const en = {
  bestDog: 'Best dog',
  fields: {
    date: 'Date',
    kind: 'Kind of outing',
    huntName: 'Name of the hunt',
    place: 'Place',
    game: 'Game',
    bag: 'Bag',
    animalsStarted: 'Animals started',
    dogs: 'Dogs',
    story: 'Story',
    privateNotes: 'Private notes',
  },
  kinds: {
    hunt: 'Hunt',
    formal_hunt: 'Formal hunt',
    training: 'Training',
    followed_hunt: 'Followed a hunt',
  },
};

const fr: typeof en = {
  bestDog: 'Meilleur chien',
  fields: {
    date: 'Date',
    kind: 'Type de sortie',
    huntName: 'Nom de l’équipage',
    place: 'Lieu',
    game: 'Gibier',
    bag: 'Tableau',
    animalsStarted: 'Animaux lancés',
    dogs: 'Chiens',
    story: 'Récit',
    privateNotes: 'Notes privées',
  },
  kinds: {
    hunt: 'Chasse',
    formal_hunt: 'Vènerie',
    training: 'Entraînement',
    followed_hunt: 'Chasse suivie',
  },
};

/** Shared by the screens and by the files that the server writes. */
export const OUTING_LABELS = { en, fr };
