import type { Language } from '../language.ts';

export const CARE_TYPES = [
  'deworm',
  'antiparasitic',
  'vaccine',
  'vet',
  'disinfection',
  'food',
] as const;

export type CareType = (typeof CARE_TYPES)[number];

/** Shared by the screens and by the texts that the server writes. */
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
