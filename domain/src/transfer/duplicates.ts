import { IMPORT_FIELDS } from './fields.ts';
import { DogIndex, getNameKey, type KnownDog } from './known-dogs.ts';
import type { RowError } from './row-errors.ts';
import type { DogRow, ImportedDog, PreviewRow } from './views.ts';

export type PlannedRow = DogRow & Pick<PreviewRow, 'duplicateOf' | 'newAncestors'>;

/** A dog that the import creates. */
export type NewDog = ImportedDog & KnownDog & { row: PlannedRow };

interface FileDogs {
  newDogs: NewDog[];
  /** The pack's dogs under the name and reference that the file gives them. */
  aliases: KnownDog[];
}

function hasSameValues(dog: ImportedDog, other: ImportedDog): boolean {
  return IMPORT_FIELDS.every(
    (field) => getNameKey(dog[field] ?? '') === getNameKey(other[field] ?? ''),
  );
}

function createConflictError(dog: NewDog, earlierDog: NewDog): RowError {
  const otherLine = earlierDog.row.line;
  return dog.chip && dog.chip === earlierDog.chip
    ? { code: 'duplicate_chip', field: 'chip', value: dog.chip, otherLine }
    : { code: 'duplicate_dog', field: 'name', value: dog.name, otherLine };
}

/** Sets `duplicateOf` or adds an error on each row that repeats a dog of the pack or of the file. */
export function markDuplicates(
  rows: PlannedRow[],
  pack: KnownDog[],
  createId: () => string,
): FileDogs {
  const packIndex = new DogIndex(pack);
  const fileIndex = new DogIndex<NewDog>();
  const newDogs: NewDog[] = [];
  const aliases: KnownDog[] = [];

  for (const row of rows) {
    const { name, sex } = row.dog;
    if (!name || !sex) continue;
    // Rounded chips are all alike, so an invalid one identifies nothing.
    const chip = row.errors.some(({ field }) => field === 'chip') ? null : row.dog.chip;
    const dog = { ...row.dog, id: createId(), name, sex, chip, row };
    const isValid = row.errors.length === 0;
    const storedDog = isValid && packIndex.findSameDog(dog);
    const earlierDog = isValid && fileIndex.findSameDog(dog);

    if (storedDog) {
      row.duplicateOf = { name: storedDog.name, line: null };
      aliases.push({ ...storedDog, name, reference: dog.reference });
    } else if (earlierDog && hasSameValues(dog, earlierDog)) {
      row.duplicateOf = { name: earlierDog.name, line: earlierDog.row.line };
    } else if (earlierDog) {
      row.errors.push(createConflictError(dog, earlierDog));
    } else {
      fileIndex.addDog(dog);
      newDogs.push(dog);
    }
  }
  return { newDogs, aliases };
}
