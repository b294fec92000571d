import type { Language } from '../language.ts';
import type { CareType } from './care-types.ts';

const en = {
  fields: {
    type: 'Type of care',
    target: 'For',
    dogs: 'Dogs',
    dogIds: 'Which dogs',
    doneOn: 'Done on',
    nextOn: 'Next reminder',
    restingUntil: 'Rest until',
    product: 'Product',
    reason: 'Reason',
    batch: 'Batch number',
    cost: 'Total cost (€)',
    quantityKg: 'Quantity (kg)',
    notes: 'Notes',
  },
};

const fr: typeof en = {
  fields: {
    type: 'Type de soin',
    target: 'Pour',
    dogs: 'Chiens',
    dogIds: 'Chiens soignés',
    doneOn: 'Fait le',
    nextOn: 'Prochain rappel',
    restingUntil: 'Repos jusqu’au',
    product: 'Produit',
    reason: 'Motif',
    batch: 'N° de lot',
    cost: 'Coût total (€)',
    quantityKg: 'Quantité (kg)',
    notes: 'Remarques',
  },
};

/** Shared by the screens and by the files that the server writes. */
export const CARE_LABELS = { en, fr };

export const CARE_TYPE_LABELS: Record<Language, Record<CareType, string>> = {
  en: {
    deworm: 'Dewormer',
    antiparasitic: 'Antiparasitic',
    vaccine: 'Vaccine',
    vet: 'Vet visit',
    disinfection: 'Disinfection',
    food: 'Food',
  },
  fr: {
    deworm: 'Vermifuge',
    antiparasitic: 'Antiparasitaire',
    vaccine: 'Vaccin',
    vet: 'Visite vétérinaire',
    disinfection: 'Désinfection',
    food: 'Alimentation',
  },
};
