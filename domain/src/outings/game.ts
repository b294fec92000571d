/** Stored as these keys and translated for display. Any other species is stored as typed. */
export const KNOWN_SPECIES = [
  'wild_boar',
  'roe_deer',
  'hare',
  'fox',
  'red_deer',
  'rabbit',
  'fallow_deer',
  'badger',
  'mouflon',
] as const;

export type KnownSpecies = (typeof KNOWN_SPECIES)[number];

export function isKnownSpecies(species: string): species is KnownSpecies {
  return KNOWN_SPECIES.some((knownSpecies) => knownSpecies === species);
}
