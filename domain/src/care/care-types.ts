export const CARE_TYPES = [
  'deworm',
  'antiparasitic',
  'vaccine',
  'vet',
  'disinfection',
  'food',
] as const;

export type CareType = (typeof CARE_TYPES)[number];
