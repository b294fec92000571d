import { normalizeSearchText } from '../text.ts';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sts', 'saints'],
  ['stes', 'saintes'],
]);
const ARTICLES = new Set(['l', 'la', 'le', 'les']);
const LINKING_WORDS = new Set([
  ...ARTICLES,
  'd',
  'de',
  'des',
  'du',
  'en',
  'et',
  'sous',
  'sur',
  'au',
  'aux',
]);

interface PlaceKey {
  searchKey: string;
  /** True for the whole name, with or without its article. */
  isNameStart: boolean;
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** Has no separators, so that `l'isle-adam`, `l isle adam` and `lisle adam` are equal. */
export function toSearchKey(text: string): string {
  return splitWords(text).join('');
}

/** A query matches `name` when its search key is a prefix of one of these. */
export function listPlaceKeys(name: string): PlaceKey[] {
  const words = splitWords(name);
  const firstMainIndex = ARTICLES.has(words[0] ?? '') ? 1 : 0;
  return words.flatMap((word, index) =>
    index > 0 && LINKING_WORDS.has(word)
      ? []
      : [{ searchKey: words.slice(index).join(''), isNameStart: index <= firstMainIndex }],
  );
}

export function matchesPlaceName(name: string, query: string): boolean {
  const queryKey = toSearchKey(query);
  return listPlaceKeys(name).some(({ searchKey }) => searchKey.startsWith(queryKey));
}
