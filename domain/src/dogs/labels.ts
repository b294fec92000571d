const englishStatuses = {
  hunting: 'Hunting',
  resting: 'Resting',
  retired: 'Retired',
  rehomed: 'Rehomed',
  dead: 'Dead',
};

const ungenderedFrenchStatuses = {
  hunting: 'En activité',
  resting: 'Au repos',
  retired: 'À la retraite',
};

const en = {
  dog: 'Dog',
  sexes: { m: 'Male', f: 'Female' },
  statuses: { m: englishStatuses, f: englishStatuses },
  fields: {
    name: 'Name',
    sex: 'Sex',
    breed: 'Breed',
    birthDate: 'Birth date',
    specialty: 'Specialty',
    studbookNo: 'Studbook number',
    chip: 'Chip',
    tattoo: 'Tattoo',
    status: 'Status',
    restingUntil: 'End of the rest',
    owner: 'Owner',
  },
  aptitudes: {
    speed: 'Speed',
    closeWork: 'Close work',
    bay: 'Bay holding',
    trailing: 'Trailing',
    starter: 'Starting game',
    stamina: 'Stamina',
  },
  tabs: {
    details: 'Details',
    outings: 'Outings',
    aptitudes: 'Aptitudes',
    pedigree: 'Pedigree',
    results: 'Results',
    care: 'Care',
    breeding: 'Breeding',
  },
};

const fr: typeof en = {
  dog: 'Chien',
  sexes: { m: 'Mâle', f: 'Femelle' },
  statuses: {
    m: { ...ungenderedFrenchStatuses, rehomed: 'Cédé', dead: 'Mort' },
    f: { ...ungenderedFrenchStatuses, rehomed: 'Cédée', dead: 'Morte' },
  },
  fields: {
    name: 'Nom',
    sex: 'Sexe',
    breed: 'Race',
    birthDate: 'Date de naissance',
    specialty: 'Spécialité',
    studbookNo: 'N° LOF',
    chip: 'Puce',
    tattoo: 'Tatouage',
    status: 'Statut',
    restingUntil: 'Fin du repos',
    owner: 'Propriétaire',
  },
  aptitudes: {
    speed: 'Vitesse',
    closeWork: 'Rapproché',
    bay: 'Tenue au ferme',
    trailing: 'Menée',
    starter: 'Lancer',
    stamina: 'Endurance',
  },
  tabs: {
    details: 'Fiche',
    outings: 'Sorties',
    aptitudes: 'Aptitudes',
    pedigree: 'Pedigree',
    results: 'Résultats',
    care: 'Soins',
    breeding: 'Élevage',
  },
};

/** Shared by the screens and by the files that the server writes. */
export const DOG_LABELS = { en, fr };
