import { DOG_LABELS } from '../dogs/labels.ts';
import type { Sex } from '../dogs/schemas.ts';
import { DOG_STATUSES, type DogStatus } from '../dogs/status.ts';
import { normalizeSearchText } from '../text.ts';

const SEX_WORDS: Record<Sex, string[]> = {
  m: ['m', 'male', 'masculin', 'chien', 'etalon', 'dog', 'doghound', 'd'],
  f: ['f', 'femelle', 'fem', 'feminin', 'chienne', 'lice', 'female', 'bitch', 'b'],
};
const NEUTERING_WORD = /^(castre|entiere?|sterilisee?|neutered|spayed|entire|intact)$/;

const STATUS_SYNONYMS: Record<DogStatus, RegExp> = {
  hunting: /^(actif|active|chasse|en service|vivante?)$/,
  resting: /^(repos|blessee?|injured)$/,
  retired: /^(retraitee?|en retraite|reformee?)$/,
  rehomed: /^(vendue?|donnee?|placee?|sold|drafted)$/,
  dead: /^(decedee?|dcd|deceased|died)$/,
};

const UNKNOWN_PARENT = /^(x+|[pm]ere inconnue?|unknown (sire|dam))$/;

const statusesByLabel = new Map(
  Object.values(DOG_LABELS)
    .flatMap(({ statuses }) => [statuses.m, statuses.f])
    .flatMap((labels) =>
      DOG_STATUSES.map((status) => [normalizeSearchText(labels[status]), status] as const),
    ),
);

export function parseSex(text: string): Sex | null {
  const words = normalizeSearchText(text.replace('♂', ' m ').replace('♀', ' f '))
    .split(' ')
    .filter((word, index) => index === 0 || !NEUTERING_WORD.test(word));
  const isSex = (sex: Sex): boolean => words.every((word) => SEX_WORDS[sex].includes(word));
  return (['m', 'f'] as const).find(isSex) ?? null;
}

export function parseStatus(text: string): DogStatus | null {
  const key = normalizeSearchText(text);
  const isSynonym = (status: DogStatus): boolean => STATUS_SYNONYMS[status].test(key);
  return statusesByLabel.get(key) ?? DOG_STATUSES.find(isSynonym) ?? null;
}

/** As an ancestor, `X` would make siblings of all the dogs of unknown parentage. */
export function parseParent(text: string | null): string | null {
  return text === null || UNKNOWN_PARENT.test(normalizeSearchText(text)) ? null : text;
}

/** Removes digit grouping, zero decimals, and an exponent that has kept all 15 digits. */
export function removeChipFormatting(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^(\d)[.,](\d{14})0*E\+?14$/i, '$1$2')
    .replace(/[.,]00?$/, '')
    .replace(/[ -]|[.,](?=\d\d)/g, '');
}
