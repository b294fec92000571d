import type { Sex } from '../dogs/schemas.ts';
import type { DogIndex, KnownDog } from './known-dogs.ts';
import type { RowErrorCode } from './row-errors.ts';

interface ParentQuery {
  /** The sire or dam cell: `Tambour`, `Tambour (2017)` or `Tambour #2`. */
  text: string;
  sex: Sex;
  child: KnownDog;
  /** Whether the file has a reference column, without which `#2` is part of a name. */
  hasReferences: boolean;
}

type ParentMatch =
  | { kind: 'known'; id: string }
  | { kind: 'new'; name: string; reference: string | null }
  | { kind: 'error'; code: RowErrorCode };

export const NAME_WITH_REFERENCE = /^(.+) #(\w+)$/s;
const NAME_WITH_QUALIFIER = /^(.+)\(([^()]+)\)$/;

export function isBornAfter(
  { birthDate }: Pick<KnownDog, 'birthDate'>,
  other: Pick<KnownDog, 'birthDate'>,
): boolean {
  return birthDate !== null && other.birthDate !== null && birthDate > other.birthDate;
}

function listCandidates(dogs: DogIndex<KnownDog>, text: string): KnownDog[] {
  const namesakes = dogs.listNamesakes(text);
  const [, name, qualifier] = NAME_WITH_QUALIFIER.exec(text) ?? [];
  if (namesakes.length > 0 || !name || !qualifier) return namesakes;
  return dogs.listQualifiedNamesakes(name.trim(), qualifier);
}

export function matchParent(
  dogs: DogIndex<KnownDog>,
  { text, sex, child, hasReferences }: ParentQuery,
): ParentMatch {
  const [, name, reference] = NAME_WITH_REFERENCE.exec(text) ?? [];
  if (hasReferences && name && reference) {
    const isReferenced = (dog: KnownDog): boolean => dog.reference === reference && dog.sex === sex;
    const id = dogs.listNamesakes(name).find(isReferenced)?.id;
    return id ? { kind: 'known', id } : { kind: 'new', name, reference };
  }

  const candidates = listCandidates(dogs, text);
  if (candidates.length === 0) return { kind: 'new', name: text, reference: null };
  const candidatesOfSex = candidates.filter((dog) => dog.sex === sex);
  if (candidatesOfSex.length === 0) return { kind: 'error', code: 'parent_wrong_sex' };
  const [parent, ...otherMatches] = candidatesOfSex.filter(({ id }) => id !== child.id);
  if (!parent) return { kind: 'error', code: 'pedigree_loop' };
  if (otherMatches.some(({ id }) => id !== parent.id))
    return { kind: 'error', code: 'ambiguous_parent' };
  // Packs reuse names, so a younger namesake is probably not the parent.
  if (isBornAfter(parent, child)) return { kind: 'error', code: 'parent_younger' };
  return { kind: 'known', id: parent.id };
}
