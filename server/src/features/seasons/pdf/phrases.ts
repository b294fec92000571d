const en = {
  colon: ': ',
  dogSheet: 'Dog’s sheet',
  total: 'Total',
  by: 'by',
  in: 'in',
  printedOn: 'printed on',
  generationsKnown: 'Generations known',
  commonAncestors: 'On both sides',
  nothingRecorded: 'Nothing recorded under',
  photoUnavailable: 'Photo unavailable',
};

const fr: typeof en = {
  colon: '\u00a0: ',
  dogSheet: 'Fiche du chien',
  total: 'Total',
  by: 'par',
  in: 'en',
  printedOn: 'édition du',
  generationsKnown: 'Générations connues',
  commonAncestors: 'Des deux côtés',
  nothingRecorded: 'Rubriques non renseignées',
  photoUnavailable: 'Photo indisponible',
};

/** The words that only the PDFs use. */
export const PRINT_PHRASES = { en, fr };
