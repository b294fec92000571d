import { type RawBuilder, sql } from 'kysely';

/** `LIKE` patterns for `key` with one character removed, replaced, inserted or swapped. */
function listEditPatterns(key: string): string[] {
  const characters = [...key];
  return characters.flatMap((character, index) => {
    const before = characters.slice(0, index).join('');
    const next = characters[index + 1] ?? '';
    const rest = characters.slice(index + 2).join('');
    return [next, `_${next}`, `_${character}${next}`, `${next}${character}`].map(
      (edit) => `${before}${edit}${rest}`,
    );
  });
}

/** Four index ranges that hold every key within one edit of `key`. */
function hasPossibleStart(key: string): RawBuilder<boolean> {
  const [first, second, third] = key;
  return sql`(search_key like ${`${first}%`} or search_key like ${`${second}%`}
    or substr(search_key, 2) like ${`${first}${second}%`}
    or substr(search_key, 2) like ${`${second}${third}%`})`;
}

interface TypoFilter {
  matchesPrefix: RawBuilder<boolean>;
  matchesWhole: RawBuilder<boolean>;
}

/** Conditions on `search_key` that allow one typo. `key` is three or more letters and digits. */
export function createTypoFilter(key: string): TypoFilter {
  const patterns = listEditPatterns(key);
  const middleIndex = Math.floor(key.length / 2);
  // One edit leaves one half intact. Testing that first spares most rows the list of patterns.
  const hasIntactHalf = sql`(search_key like ${`${key.slice(0, middleIndex)}%`}
    or search_key like ${`%${key.slice(middleIndex + 1)}%`})`;
  return {
    matchesPrefix: sql`${hasPossibleStart(key)} and ${hasIntactHalf}
      and search_key like any(${patterns.map((pattern) => `${pattern}%`)})`,
    matchesWhole: sql`search_key like any(${patterns})`,
  };
}
