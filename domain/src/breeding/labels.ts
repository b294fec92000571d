/** Shared by the screens and by the files that the server writes. */
export const BREEDING_KIND_LABELS = {
  en: { heat: 'Heat', mating: 'Mating', whelping: 'Whelping' },
  fr: { heat: 'Chaleurs', mating: 'Saillie', whelping: 'Mise bas' },
};
