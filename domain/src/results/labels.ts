const en = {
  kinds: {
    hunt_trial: 'Hunting trial',
    conformation: 'Conformation trial',
    competition: 'Competition',
  },
  fields: {
    kind: 'Kind',
    date: 'Date',
    event: 'Event name',
    points: 'Points',
    placing: 'Placing',
    grade: 'Grade',
    judgeNotes: 'Judge’s notes',
  },
};

const fr: typeof en = {
  kinds: {
    hunt_trial: 'Brevet de chasse',
    conformation: 'Exposition',
    competition: 'Concours',
  },
  fields: {
    kind: 'Type',
    date: 'Date',
    event: 'Nom de l’épreuve',
    points: 'Points',
    placing: 'Classement',
    grade: 'Qualificatif',
    judgeNotes: 'Appréciation du juge',
  },
};

/** Shared by the screens and by the files that the server writes. */
export const RESULT_LABELS = { en, fr };
