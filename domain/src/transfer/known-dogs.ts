import { addToGroup } from '../collections.ts';
import type { Sex } from '../dogs/schemas.ts';
import { normalizeSearchText } from '../text.ts';
import type { ImportedDog } from './views.ts';

type Identifier = 'birthDate' | 'studbookNo' | 'chip' | 'tattoo';

/** A dog of the file, or a dog or plain ancestor of the account. */
export interface KnownDog extends Pick<ImportedDog, Identifier> {
  id: string;
  name: string;
  sex: Sex;
  reference?: string | null;
}

/** Names are compared without case, accents or punctuation, unless nothing else is left. */
export function getNameKey(name: string): string {
  return normalizeSearchText(name) || name;
}

function getQualifiedKey(name: string, qualifier: string): string {
  return JSON.stringify([getNameKey(name), getNameKey(qualifier).replaceAll(' ', '')]);
}

export class DogIndex<Dog extends KnownDog> {
  private readonly dogsByName = new Map<string, Dog[]>();
  private readonly dogsByQualifiedName = new Map<string, Dog[]>();
  private readonly dogsByChip = new Map<string, Dog>();

  constructor(dogs: Dog[] = []) {
    dogs.forEach((dog) => this.addDog(dog));
  }

  addDog(dog: Dog): void {
    addToGroup(this.dogsByName, getNameKey(dog.name), dog);
    for (const qualifier of [dog.birthDate?.slice(0, 4), dog.studbookNo, dog.chip, dog.tattoo]) {
      if (qualifier)
        addToGroup(this.dogsByQualifiedName, getQualifiedKey(dog.name, qualifier), dog);
    }
    if (dog.chip) this.dogsByChip.set(dog.chip, dog);
  }

  listNamesakes(name: string): Dog[] {
    return this.dogsByName.get(getNameKey(name)) ?? [];
  }

  /** `qualifier` is a birth year, a studbook number, a chip or a tattoo. */
  listQualifiedNamesakes(name: string, qualifier: string): Dog[] {
    return this.dogsByQualifiedName.get(getQualifiedKey(name, qualifier)) ?? [];
  }

  /** Matches the chip, else name, sex and birth date. Two chips or two references mean two dogs. */
  findSameDog(dog: KnownDog): Dog | undefined {
    const isSameDog = (other: Dog): boolean =>
      other.sex === dog.sex &&
      other.birthDate === dog.birthDate &&
      !(other.chip && dog.chip) &&
      !(other.reference && dog.reference && other.reference !== dog.reference);
    return this.dogsByChip.get(dog.chip ?? '') ?? this.listNamesakes(dog.name).find(isSameDog);
  }
}
